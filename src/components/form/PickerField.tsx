import {Picker} from '@react-native-picker/picker';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radius, space, typeScale} from '../../theme';
import type {ChoiceProps} from '../choices/options';
import Field from './Field';
import type {FieldProps} from './Field';

const PickerField = <T,>({
  options,
  value,
  onChange,
  ...field
}: ChoiceProps<T> & FieldProps): ReactElement => (
  <Field {...field} boxed>
    <Picker
      accessibilityLabel={field.label}
      selectedValue={String(value)}
      onValueChange={(_, index) => onChange(options[index].value)}
      dropdownIconColor={colors.navy}
      style={styles.picker}
      itemStyle={styles.wheel}>
      {options.map(option => (
        <Picker.Item
          key={String(option.value)}
          value={String(option.value)}
          label={option.label}
        />
      ))}
    </Picker>
  </Field>
);

const styles = StyleSheet.create({
  picker: {
    ...typeScale.body,
    minHeight: 50,
    marginHorizontal: space.m,
    borderWidth: 0,
    borderRadius: radius.input,
    color: colors.text,
    backgroundColor: colors.white,
  },
  wheel: {...typeScale.body, height: 120, color: colors.text},
});

export default PickerField;
