import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import {disc, shades, space} from '../../theme';
import type {Horse} from '../../training/records/horse';
import {zoneFloors} from '../../training/zones';

/** The five ranges that four lower limits make. A range of pulses ends `gap` under the next. */
const rangesOf = (floors: number[], gap: number): string[] => [
  `under ${floors[0]}`,
  ...floors.slice(1).map((next, zone) => `${floors[zone]}–${next - gap}`),
  `from ${floors.at(-1)}`,
];

/** A horse's zones, in percent and in its own pulse. */
const ZoneRanges = ({horse}: {horse: Horse}): ReactElement => {
  const percents = rangesOf(horse.zoneLimits, 0);
  return (
    <Card title={`${horse.name}, maximum ${horse.maxHr} bpm`}>
      {rangesOf(zoneFloors(horse), 1).map((pulses, zone) => (
        <View key={zone} style={styles.zone}>
          <View style={[styles.dot, {backgroundColor: shades[zone]}]} />
          <AppText variant="strong">Z{zone + 1}</AppText>
          <AppText variant="small" style={styles.percent}>
            {percents[zone]}%
          </AppText>
          <AppText>{pulses} bpm</AppText>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  zone: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
  },
  dot: disc(14),
  percent: {flexGrow: 1},
});

export default ZoneRanges;
