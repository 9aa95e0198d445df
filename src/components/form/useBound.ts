import {useController} from 'react-hook-form';
import type {
  Control,
  FieldPath,
  FieldPathValue,
  FieldValues,
} from 'react-hook-form';

export type Bound<T> = {value: T; onChange: (value: T) => void; error?: string};

/** The props that tie a control other than a text field to one value of a form. */
export const useBound = <
  Entry extends FieldValues,
  Checked,
  Name extends FieldPath<Entry>,
>(
  control: Control<Entry, unknown, Checked>,
  name: Name,
): Bound<FieldPathValue<Entry, Name>> => {
  const {field, fieldState} = useController({control, name});
  return {
    value: field.value,
    onChange: field.onChange,
    // A list of values has a list of errors, with a hole for each good value.
    error: [fieldState.error].flat().find(Boolean)?.message,
  };
};
