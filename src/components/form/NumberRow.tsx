import type {ReactElement} from 'react';
import Columns from '../Columns';
import Field from './Field';
import type {FieldProps} from './Field';
import TextField from './TextField';

type Props = FieldProps & {
  /** The label of each number. */
  parts: string[];
  value: string[];
  onChange: (value: string[]) => void;
};

/** A few short numbers that are checked together. */
const NumberRow = ({parts, value, onChange, ...field}: Props): ReactElement => (
  <Field {...field}>
    <Columns minWidth={60}>
      {parts.map((label, part) => (
        <TextField
          key={label}
          label={label}
          inputMode="decimal"
          value={value[part]}
          onChangeText={typed =>
            onChange(value.map((old, index) => (index === part ? typed : old)))
          }
        />
      ))}
    </Columns>
  </Field>
);

export default NumberRow;
