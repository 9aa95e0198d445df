import {memo} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {chartColors, space} from '../../../theme';
import type {Traces} from '../../../training/analysis/traces';
import type {Units} from '../../../training/records/profile';
import {SPEED_UNIT} from '../../../training/units';
import AppText from '../../AppText';

type Props = {traces: Traces; units: Units};

/** Names each axis above it, beside a sample of its line. */
const AxisTitles = ({traces: {heart, speed}, units}: Props): ReactElement => (
  <View style={styles.titles}>
    {heart.length > 0 && (
      <View style={styles.title}>
        <View style={styles.heartKey} />
        <AppText variant="caption" color={chartColors.heart}>
          Heart rate (bpm)
        </AppText>
      </View>
    )}
    {speed.length > 0 && (
      <View style={[styles.title, styles.right]}>
        <AppText variant="caption" color={chartColors.speed}>
          {`Speed (${SPEED_UNIT[units]})`}
        </AppText>
        <View style={styles.speedKey} />
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  titles: {flexDirection: 'row', flexWrap: 'wrap'},
  title: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  right: {marginLeft: 'auto'},
  heartKey: {width: 14, height: 2.5, backgroundColor: chartColors.heart},
  speedKey: {
    width: 14,
    height: 10,
    borderTopWidth: 1.5,
    borderColor: chartColors.speed,
    backgroundColor: chartColors.speedArea,
  },
});

export default memo(AxisTitles);
