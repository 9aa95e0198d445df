import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import {chartColors, colors, disc, space, spread} from '../../theme';
import {wholeSpanOf} from '../../training/analysis/spans';
import {
  NO_FIGURE,
  showBriefDuration,
  showFineDuration,
  showPulse,
} from '../../training/readouts';
import type {Figures} from '../../training/records/session';
import {secondsToTarget} from '../../training/ride/recovery';
import type {Samples} from '../../training/samples';

type Props = {session: Figures; samples: Samples | null; targetHr: number};

const targetSentence = (samples: Samples, targetHr: number): string => {
  const span = {...wholeSpanOf(samples), fromT: samples.finishT};
  const seconds = secondsToTarget(samples.heart, span, targetHr);
  const target = `the target of ${showPulse(targetHr)}`;
  if (seconds === null) {
    return `The pulse did not settle at ${target} in the ${showBriefDuration(span.toT - span.fromT)} recorded.`;
  }
  return seconds === 0
    ? `At Finish the pulse was already down to ${target}.`
    : `The pulse was down to ${target} after ${showFineDuration(seconds)}.`;
};

const RecoveryCard = ({session, samples, targetHr}: Props): ReactNode => {
  const {recovery, recoveryHr, avgHr} = session;
  if (!recovery) {
    return (
      avgHr !== null && (
        <Card title="Recovery">
          <AppText variant="small">
            No heart rate was recorded after Finish.
          </AppText>
        </Card>
      )
    );
  }
  const pulses = [
    {label: 'Finish', bpm: recovery.atFinish},
    {label: '1 min', bpm: recovery.after1},
    {label: '2 min', bpm: recovery.after2},
    {label: '5 min', bpm: recovery.after5},
    {label: '10 min', bpm: recoveryHr},
  ];
  return (
    <Card title="Recovery (bpm)" style={styles.card}>
      <View style={styles.pulses}>
        {pulses.map(({label, bpm}, index) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${index === 0 ? 'At' : 'After'} ${label}: ${bpm === null ? 'not measured' : showPulse(bpm)}`}
            style={styles.pulse}>
            <View style={[styles.disc, bpm === null && styles.unmeasured]}>
              <AppText variant="strong" maxFontSizeMultiplier={1.3}>
                {bpm ?? NO_FIGURE}
              </AppText>
            </View>
            <AppText variant="caption" centred maxFontSizeMultiplier={1.2}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
      {samples && (
        <AppText variant="small">{targetSentence(samples, targetHr)}</AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: space.m},
  pulses: {...spread, gap: space.xs},
  pulse: {alignItems: 'center', gap: space.xs},
  disc: {...disc(46), backgroundColor: chartColors.recovery},
  unmeasured: {backgroundColor: colors.tealTint},
});

export default RecoveryCard;
