import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import {chartColors, colors, radius, space, spread} from '../../../theme';
import type {Split} from '../../../training/analysis/splits';
import {usesMetresAMinute} from '../../../training/disciplines';
import {
  showMetresAMinute,
  showPulse,
  showSpeed,
  showStopwatch,
} from '../../../training/readouts';
import type {Shown} from '../Shown';

type Props = Shown & {
  name: string;
  split: Split;
  /** The speed that fills the row's bar. */
  fastestKmh: number;
  onPress: () => void;
};

const SplitRow = ({
  name,
  split: {durationSec, speedKmh, avgHr},
  fastestKmh,
  session,
  units,
  onPress,
}: Props): ReactElement => {
  const time = showStopwatch(durationSec);
  const figures = [
    speedKmh !== null && showSpeed(speedKmh, units),
    speedKmh !== null &&
      usesMetresAMinute(session.discipline) &&
      showMetresAMinute(speedKmh),
    avgHr !== null && showPulse(avgHr),
  ].filter(Boolean);
  const percent = speedKmh ? (speedKmh / fastestKmh) * 100 : 0;
  return (
    <Touchable
      aria-label={`${name}: ${[time, ...figures].join(', ')}`}
      accessibilityHint="Shows it on the map and the chart"
      onPress={onPress}
      style={styles.row}>
      <View style={[styles.bar, {width: `${percent}%`}]} />
      <View style={styles.words}>
        <View style={styles.head}>
          <AppText variant="label">{name}</AppText>
          <AppText variant="strong" color={colors.navy}>
            {time}
          </AppText>
        </View>
        <AppText variant="caption" color={colors.text}>
          {figures.join(' · ')}
        </AppText>
      </View>
      <Icon name="chevron-right" color={colors.edge} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.segment,
    backgroundColor: colors.tint,
  },
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    opacity: 0.5,
    backgroundColor: chartColors.speedArea,
  },
  words: {flex: 1, paddingLeft: 10, paddingVertical: space.xs},
  head: {...spread, alignItems: 'center'},
});

export default SplitRow;
