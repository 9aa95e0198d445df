import type {ReactElement} from 'react';
import type {MomentInputProps} from '../../device/Views';
import {useViews} from '../ViewsContext';
import Field from './Field';
import type {FieldProps} from './Field';

/** A date or a time, chosen in the system's picker. */
const MomentField = ({
  hint,
  error,
  ...input
}: FieldProps & MomentInputProps): ReactElement => {
  const {MomentInput} = useViews();
  return (
    <Field label={input.label} hint={hint} error={error} boxed>
      <MomentInput {...input} />
    </Field>
  );
};

export default MomentField;
