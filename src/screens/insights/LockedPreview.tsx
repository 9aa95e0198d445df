import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Medallion from '../../components/badges/Medallion';
import Button from '../../components/Button';
import Card from '../../components/Card';
import {colors, space} from '../../theme';

/** A drawing of a chart. It is handed no sessions, so it can give none away. */
const BAR_HEIGHTS = [34, 46, 40, 58, 30, 52, 64, 70, 42, 66, 78, 88];

const LockedPreview = ({onUnlock}: {onUnlock: () => void}): ReactElement => (
  <Card title="Hours, zones and intensity">
    <View aria-hidden style={styles.drawing}>
      {BAR_HEIGHTS.map(height => (
        <View key={height} style={[styles.bar, {height}]} />
      ))}
      <View style={[StyleSheet.absoluteFill, styles.lock]}>
        <Medallion icon="lock" tone="teal" earned />
      </View>
    </View>
    <AppText>
      Premium charts your training hours over 12 weeks, the time in each heart
      rate zone, intensity, and fitness over the season.
    </AppText>
    <Button label="Unlock with Premium" tone="teal" onPress={onUnlock} />
  </Card>
);

const styles = StyleSheet.create({
  drawing: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.xs,
    marginVertical: space.xs,
  },
  bar: {flex: 1, borderRadius: 3, backgroundColor: colors.tealTint},
  lock: {alignItems: 'center', justifyContent: 'center'},
});

export default LockedPreview;
