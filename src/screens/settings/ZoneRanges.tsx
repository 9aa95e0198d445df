import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import {disc, shades, space} from '../../theme';
import type {Horse} from '../../training/records/horse';
import {showZoneRanges, zoneFloors} from '../../training/zones';

/** A horse's zones, in percent and in its own pulse. */
const ZoneRanges = ({horse}: {horse: Horse}): ReactElement => {
  const percents = showZoneRanges(horse.zoneLimits, 0);
  return (
    <Card title={`${horse.name}, maximum ${horse.maxHr} bpm`}>
      {showZoneRanges(zoneFloors(horse), 1).map((pulses, zone) => (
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
