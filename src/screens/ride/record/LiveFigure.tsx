import {memo} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import {colors} from '../../../theme';
import {NO_FIGURE} from '../../../training/readouts';

type Props = {
  label: string;
  value: string | number | null;
  unit?: string;
  fontSize: number;
  /** Its share of a line's width. */
  flex?: number;
  color?: string;
};

/** A figure to be read at arm's length in sunlight. */
const LiveFigure = ({
  label,
  value,
  unit,
  fontSize,
  flex,
  color = colors.navy,
}: Props): ReactElement => (
  <View
    accessible
    role="group"
    aria-label={`${label}: ${value === null ? 'none' : [value, unit].join(' ').trim()}`}
    style={[styles.figure, {flex}]}>
    <AppText
      variant="hero"
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={1}
      adjustsFontSizeToFit
      style={{fontSize}}>
      {value ?? NO_FIGURE}
    </AppText>
    <AppText variant="label" centred maxFontSizeMultiplier={1.3}>
      {unit ?? label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({figure: {alignItems: 'center'}});

export default memo(LiveFigure);
