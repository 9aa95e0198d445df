import type {ReactElement, Ref} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import type {TextInputProps} from 'react-native';
import {colors, radius, space, typeScale} from '../../theme';
import Field from './Field';
import type {FieldProps} from './Field';

export type TextFieldProps = FieldProps &
  TextInputProps & {ref?: Ref<TextInput>};

const TextField = ({
  label,
  hint,
  error,
  ...input
}: TextFieldProps): ReactElement => (
  <Field label={label} hint={hint} error={error} boxed>
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.placeholder}
      maxFontSizeMultiplier={2}
      style={[styles.input, input.multiline && styles.multiline]}
      {...input}
    />
  </Field>
);

const styles = StyleSheet.create({
  input: {
    ...typeScale.body,
    minHeight: 50,
    paddingHorizontal: space.card,
    borderRadius: radius.input,
    color: colors.text,
  },
  multiline: {minHeight: 96, paddingVertical: space.m, verticalAlign: 'top'},
});

export default TextField;
