import {memo} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {disc, space} from '../../theme';
import AppText from '../AppText';

export type KeyEntry = {label: string; color: string};

/** Says what the colours of a map or a chart mean. */
const ColorKey = ({entries}: {entries: KeyEntry[]}): ReactElement => (
  <View style={styles.entries}>
    {entries.map(({label, color}) => (
      <View key={label} style={styles.entry}>
        <View style={[styles.swatch, {backgroundColor: color}]} />
        <AppText variant="caption">{label}</AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  entries: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 10,
  },
  entry: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  swatch: disc(11),
});

export default memo(ColorKey);
