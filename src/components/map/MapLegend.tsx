import {memo} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../../theme';
import AppText from '../AppText';

type Props = {scaleLabel: string; scaleWidth: number; credit: string};

/** The scale bar and the tiles' credit. The bottom left is kept for the platform's own logo. */
const MapLegend = ({scaleLabel, scaleWidth, credit}: Props): ReactElement => (
  <View style={styles.legend}>
    <View style={[styles.plate, styles.scale]}>
      <AppText
        variant="caption"
        color={colors.teal}
        maxFontSizeMultiplier={1.3}>
        {scaleLabel}
      </AppText>
      <View style={[styles.bar, {width: scaleWidth}]} />
    </View>
    {credit !== '' && (
      <View style={[styles.plate, styles.credit]}>
        <AppText variant="caption" maxFontSizeMultiplier={1.3}>
          {credit}
        </AppText>
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    inset: space.s,
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  plate: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.segment,
    backgroundColor: `${colors.white}D9`,
  },
  scale: {alignSelf: 'flex-start', paddingBottom: 6},
  bar: {
    height: 5,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.teal,
  },
  credit: {alignSelf: 'flex-end', maxWidth: '70%'},
});

export default memo(MapLegend);
