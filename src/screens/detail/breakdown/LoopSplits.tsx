import {useMemo} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import {space} from '../../../theme';
import {loopSplitsOf} from '../../../training/analysis/splits';
import type {Split} from '../../../training/analysis/splits';
import {
  showBriefDuration,
  showDistance,
  showFineDuration,
  showPulse,
} from '../../../training/readouts';
import {secondsToTarget} from '../../../training/ride/recovery';
import type {Span} from '../../../training/ride/ridingTime';
import type {HrSample} from '../../../training/samples';
import type {ShownRide} from '../Shown';
import SplitList from './SplitList';

type Props = ShownRide & {onOpen: (span: Span) => void};

const pauseLine = (
  heart: HrSample[],
  pause: Span,
  targetHr: number,
): string => {
  const length = `Pause of ${showBriefDuration(pause.toT - pause.fromT)}`;
  const seconds = secondsToTarget(heart, pause, targetHr);
  return seconds === null
    ? length
    : `${length} · down to ${showPulse(targetHr)} after ${showFineDuration(seconds)}`;
};

const LoopSplits = ({samples, ...props}: Props): ReactElement => {
  const {units, horse} = props;
  const loops = useMemo(() => loopSplitsOf(samples), [samples]);
  const nameOf = ({distanceM}: Split, index: number): string =>
    `Loop ${index + 1}${distanceM === null ? '' : ` · ${showDistance(distanceM, units)}`}`;
  const pauseAfter = (loop: Split, index: number): ReactNode =>
    index + 1 < loops.length && (
      <AppText variant="caption" style={styles.pause}>
        {pauseLine(
          samples.heart,
          {fromT: loop.toT, toT: loops[index + 1].fromT},
          horse.targetHr,
        )}
      </AppText>
    );
  return (
    <SplitList {...props} splits={loops} nameOf={nameOf} under={pauseAfter} />
  );
};

const styles = StyleSheet.create({
  pause: {paddingHorizontal: 10, paddingVertical: space.xs},
});

export default LoopSplits;
