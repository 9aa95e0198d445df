import {memo} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, shades} from '../../theme';
import type {Day} from '../../training/days';
import AppText from '../AppText';

export const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** The middle shade is left out, since neither ink is legible on it. */
export const DAY_SHADES = [
  {fromMin: 1, ground: shades[0], ink: colors.text},
  {fromMin: 45, ground: shades[1], ink: colors.text},
  {fromMin: 75, ground: shades[3], ink: colors.white},
  {fromMin: 120, ground: shades[4], ink: colors.white},
];
const NO_TRAINING = {ground: colors.tint, ink: colors.muted};

type Props = {day: Day; trainedSec: number; isToday: boolean};

/** A day's number, darker the longer the horse worked. */
const DaySquare = ({day, trainedSec, isToday}: Props): ReactElement => {
  const {ground, ink} =
    DAY_SHADES.filter(({fromMin}) => trainedSec >= fromMin * 60).at(-1) ??
    NO_TRAINING;
  return (
    <View
      style={[
        styles.square,
        {backgroundColor: ground},
        isToday && styles.today,
      ]}>
      <AppText
        variant={trainedSec > 0 || isToday ? 'label' : 'small'}
        color={ink}
        maxFontSizeMultiplier={1.4}
        style={isToday && styles.underlined}>
        {Number(day.slice(8))}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  square: {
    flex: 1,
    minHeight: 40,
    margin: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.segment,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  today: {borderColor: colors.navy},
  underlined: {textDecorationLine: 'underline'},
});

export default memo(DaySquare);
