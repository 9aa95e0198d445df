import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Ring from '../../components/figures/Ring';
import StatTiles from '../../components/figures/StatTiles';
import {colors} from '../../theme';
import {showDistance, showHours} from '../../training/readouts';
import type {Units} from '../../training/records/profile';
import type {WeekTarget} from '../../training/schedule/weekTarget';
import type {RangeTotals} from '../../training/totals';

const TARGET_WORDS: Record<WeekTarget['basis'], string> = {
  goal: 'Goal',
  plan: 'Planned',
  lastWeek: 'Last week',
};

/** The ring does not grow with the system's text size, so its words grow little. */
const TEXT_GROWTH = 1.2;

type Props = {totals: RangeTotals; target: WeekTarget | null; units: Units};

const WeekSummary = ({totals, target, units}: Props): ReactElement => {
  const {sessions, durationSec, distanceM, trainingDays} = totals;
  const hours = showHours(durationSec);
  const against = target
    ? `${TARGET_WORDS[target.basis]} ${showHours(target.seconds)}`
    : `${trainingDays} of 7 days`;
  return (
    <>
      <View style={styles.ring}>
        <Ring
          size={200}
          label={`${hours} this week. ${against}.`}
          share={target ? durationSec / target.seconds : trainingDays / 7}>
          <AppText variant="label" maxFontSizeMultiplier={TEXT_GROWTH}>
            This week
          </AppText>
          <AppText variant="hero" color={colors.navy} maxFontSizeMultiplier={1}>
            {hours}
          </AppText>
          <AppText variant="small" maxFontSizeMultiplier={TEXT_GROWTH}>
            {against}
          </AppText>
        </Ring>
      </View>
      <StatTiles
        stats={[
          {icon: 'horseshoe', label: 'Sessions', value: String(sessions)},
          distanceM > 0
            ? {
                icon: 'map-marker-distance',
                label: 'Distance',
                value: showDistance(distanceM, units),
              }
            : {
                icon: 'calendar-check',
                label: 'Training days',
                value: String(trainingDays),
              },
        ]}
      />
    </>
  );
};

const styles = StyleSheet.create({ring: {alignItems: 'center'}});

export default WeekSummary;
