import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, disc, space} from '../../theme';
import type {Landmark} from '../../training/map/landmarks';
import AppText from '../AppText';
import Icon from '../Icon';

type Props = {sign: Landmark['sign'] | 'horse'};

const MapSign = ({sign}: Props): ReactElement => {
  if (typeof sign === 'number') {
    return (
      <View style={styles.distance}>
        <AppText
          variant="caption"
          allowFontScaling={false}
          style={styles.count}>
          {sign}
        </AppText>
      </View>
    );
  }
  return sign === 'horse' ? (
    <View style={styles.halo}>
      <View style={styles.horse} />
    </View>
  ) : (
    <View style={[styles.end, sign === 'finish' && styles.finish]}>
      <Icon
        name={sign === 'start' ? 'play' : 'flag-checkered'}
        size={15}
        color={colors.white}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  distance: {
    minWidth: 22,
    height: 22,
    paddingHorizontal: space.xs - 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
    borderWidth: 1.5,
    borderColor: colors.navy,
    backgroundColor: colors.white,
  },
  count: {color: colors.navy, fontWeight: '700'},
  end: {
    ...disc(26),
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: colors.green,
  },
  finish: {backgroundColor: colors.text},
  halo: {...disc(32), backgroundColor: `${colors.navy}33`},
  horse: {
    ...disc(20),
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.navy,
  },
});

export default MapSign;
