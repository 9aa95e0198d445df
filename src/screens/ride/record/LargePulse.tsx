import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Ring from '../../../components/figures/Ring';
import type {Live} from '../../../tasks/recorder/OpenRide';
import {colors, space} from '../../../theme';
import {showPulse, showStopwatch} from '../../../training/readouts';
import {RECOVERY_SEC} from '../../../training/ride/recovery';
import type {RidePhase} from '../../../training/ride/ride';
import LiveFigure from './LiveFigure';
import {saddleSizes} from './saddleSizes';
import TargetNote from './TargetNote';

type Props = {live: Live; phase: RidePhase; unit: string};

/** The pulse in place of the map: indoors, at a vet gate, and in the ring that counts down the recovery. */
const LargePulse = ({live, phase, unit}: Props): ReactElement => {
  const {figure, ring} = saddleSizes(useWindowDimensions());
  const leftSec = Math.max(0, RECOVERY_SEC - live.restedSec);
  const recovering = phase === 'recovery';
  const pulse = (
    <LiveFigure
      label="Heart rate"
      value={live.bpm}
      unit={unit}
      color={live.overCeiling ? colors.red : colors.navy}
      fontSize={figure * (recovering ? 1.7 : 2.5)}
    />
  );
  return (
    <Card style={styles.card}>
      {recovering ? (
        <Ring
          size={ring}
          share={leftSec / RECOVERY_SEC}
          label={`Heart rate: ${showPulse(live.bpm)}`}>
          {pulse}
        </Ring>
      ) : (
        pulse
      )}
      {phase !== 'riding' && (
        <>
          <AppText variant="heading" role="timer" centred style={styles.timer}>
            {recovering
              ? `${showStopwatch(leftSec)} left`
              : `Resting for ${showStopwatch(live.restedSec)}`}
          </AppText>
          <TargetNote targetHr={live.targetHr} targetSec={live.targetSec} />
        </>
      )}
      {recovering && (
        <AppText variant="small" centred>
          Leave the sensor on and stay close.
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: space.xs,
    paddingVertical: space.s,
    alignItems: 'center',
    justifyContent: 'center',
  },
  timer: {fontVariant: ['tabular-nums']},
});

export default LargePulse;
