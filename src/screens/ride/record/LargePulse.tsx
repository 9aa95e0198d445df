import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {CircularProgress} from 'react-native-circular-progress';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import type {Live} from '../../../tasks/recorder/OpenRide';
import {colors, space} from '../../../theme';
import {showStopwatch} from '../../../training/readouts';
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
        <CircularProgress
          size={ring}
          width={space.m}
          rotation={0}
          lineCap="round"
          fill={(leftSec / RECOVERY_SEC) * 100}
          tintColor={colors.navy}
          backgroundColor={colors.track}>
          {() => pulse}
        </CircularProgress>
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
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  timer: {fontVariant: ['tabular-nums']},
});

export default LargePulse;
