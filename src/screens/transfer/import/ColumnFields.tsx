import {useState} from 'react';
import type {ReactElement} from 'react';
import Button from '../../../components/Button';
import type {Option} from '../../../components/choices/options';
import PickerField from '../../../components/form/PickerField';
import Section from '../../../components/Section';
import {COLUMN_KEYS, COLUMNS} from '../../../formats/csv/columns';
import type {Column, Mapping} from '../../../formats/csv/columns';
import {quoted} from '../../../formats/csv/questions';
import {REQUIRED_COLUMNS} from '../../../formats/csv/readLog';
import type {Log} from '../../../formats/csv/readLog';

type Props = {log: Log; onChange: (mapping: Mapping) => void};

const EVERYDAY: Column[] = [
  'date',
  'time',
  'discipline',
  'duration',
  'distance',
  'effort',
  'notes',
];

/** One column of the file serves one purpose, so choosing it here frees it elsewhere. */
const withColumn = (
  mapping: Mapping,
  key: Column,
  index: number | undefined,
): Mapping => ({
  ...Object.fromEntries(
    Object.entries(mapping).filter(([, taken]) => taken !== index),
  ),
  [key]: index,
});

const ColumnFields = ({
  log: {table, mapping},
  onChange,
}: Props): ReactElement => {
  const [all, setAll] = useState(false);
  const options: Option<number | undefined>[] = [
    {value: undefined, label: 'None'},
    ...table.headings.map((heading, value) => ({
      value,
      label: heading || `Column ${value + 1}`,
    })),
  ];
  const exampleAt = (index: number = -1): string | undefined => {
    const row =
      index < 0
        ? undefined
        : table.rows.find(({cells}) => cells[index]?.trim());
    return row && `Such as ${quoted(row.cells[index])}`;
  };
  const shown = COLUMN_KEYS.filter(
    key => all || EVERYDAY.includes(key) || key in mapping,
  );
  return (
    <Section title="Columns">
      {shown.map(key => (
        <PickerField
          key={key}
          label={COLUMNS[key].heading}
          hint={exampleAt(mapping[key])}
          error={
            mapping[key] === undefined && REQUIRED_COLUMNS.includes(key)
              ? `Choose the column with the ${key}.`
              : undefined
          }
          options={options}
          value={mapping[key]}
          onChange={index => onChange(withColumn(mapping, key, index))}
        />
      ))}
      {shown.length < COLUMN_KEYS.length && (
        <Button label="More columns" look="link" onPress={() => setAll(true)} />
      )}
    </Section>
  );
};

export default ColumnFields;
