import type {ReactElement} from 'react';

type Props<T extends string> = {
  label: string;
  /** The words for each value. */
  options: Record<T, string>;
  value: T;
  onChange: (value: T) => void;
};

const Choice = <T extends string>({
  label,
  options,
  value,
  onChange,
}: Props<T>): ReactElement => (
  <label>
    {label}
    <select value={value} onChange={({target}) => onChange(target.value as T)}>
      {Object.entries<string>(options).map(([option, words]) => (
        <option key={option} value={option}>
          {words}
        </option>
      ))}
    </select>
  </label>
);

export default Choice;
