import {useState} from 'react';
import type {ReactElement} from 'react';
import type {MomentInputProps} from '../../src/device/Views';
import {colors} from '../../src/theme';

const INK = {color: colors.text};

/** Like a phone's picker it never reports an empty value, so a half-typed one stays in here. */
const BrowserMomentInput = ({
  mode,
  label,
  value,
  onChange,
}: MomentInputProps): ReactElement => {
  const [halfTyped, setHalfTyped] = useState(false);
  return (
    <input
      className="moment-input"
      style={INK}
      type={mode}
      max={mode === 'date' ? '9999-12-31' : undefined}
      aria-label={label}
      value={halfTyped ? '' : value}
      onBlur={() => setHalfTyped(false)}
      onChange={({target}) => {
        setHalfTyped(target.value === '');
        if (target.value !== '') {
          onChange(target.value);
        }
      }}
    />
  );
};

export default BrowserMomentInput;
