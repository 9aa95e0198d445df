import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import Chip from './Chip';
import type {ChoiceProps} from './options';

const Chips = <T,>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T>): ReactElement => (
  <View role="radiogroup" aria-label={label} style={styles.chips}>
    {options.map(option => (
      <Chip
        key={String(option.value)}
        label={option.label}
        selected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
});

export default Chips;
