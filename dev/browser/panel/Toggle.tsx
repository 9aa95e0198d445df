import type {ReactElement} from 'react';

type Props = {label: string; on: boolean; onChange: (on: boolean) => void};

const Toggle = ({label, on, onChange}: Props): ReactElement => (
  <label>
    {label}
    <input
      type="checkbox"
      checked={on}
      onChange={({target}) => onChange(target.checked)}
    />
  </label>
);

export default Toggle;
