import Slider from '@react-native-community/slider';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, target} from '../../theme';

type Props = {
  label: string;
  min: number;
  max: number;
  value: number;
  /** The value in words, for a screen reader. */
  valueText: string;
  onChange: (value: number) => void;
};

/** A slider over whole numbers, which takes the free width of its line. */
const RangeSlider = ({
  label,
  min,
  max,
  value,
  valueText,
  onChange,
}: Props): ReactElement => (
  <View style={styles.fill}>
    <Slider
      aria-label={label}
      accessibilityLabel={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      minimumValue={min}
      maximumValue={max}
      step={1}
      tapToSeek
      value={value}
      onValueChange={onChange}
      thumbSize={28}
      thumbTintColor={colors.navy}
      minimumTrackTintColor={colors.navy}
      maximumTrackTintColor={colors.edge}
      style={styles.slider}
    />
  </View>
);

const styles = StyleSheet.create({
  fill: {flex: 1},
  slider: {height: target.thumb},
});

export default RangeSlider;
