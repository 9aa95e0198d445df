import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import type {Control, FieldPath, FieldValues} from 'react-hook-form';
import TextField from './TextField';
import type {TextFieldProps} from './TextField';

type Props<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A `TextField` whose value and error belong to a react-hook-form form. */
const BoundTextField = <Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Props<Values, Output>): ReactElement => {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
};

export default BoundTextField;
