import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, shadow, space} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import type {IconName} from '../Icon';

export type Stat = {icon: IconName; value: string; label: string};

/** Half-width tiles, two to a line. */
const StatTiles = ({stats}: {stats: Stat[]}): ReactElement => (
  <View style={styles.tiles}>
    {stats.map(({icon, value, label}) => (
      <View
        key={label}
        accessible
        role="group"
        aria-label={`${label}: ${value}`}
        style={styles.tile}>
        <Icon name={icon} />
        <AppText variant="heading" centred>
          {value}
        </AppText>
        <AppText variant="small" centred>
          {label}
        </AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: space.m},
  tile: {
    ...shadow,
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.m,
    paddingHorizontal: space.s,
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
});

export default StatTiles;
