import type {ReactElement} from 'react';
import type {Control} from 'react-hook-form';
import Columns from '../../../components/Columns';
import BoundTextField from '../../../components/form/BoundTextField';
import Section from '../../../components/Section';
import type {HorseEntry} from '../../../training/entries/horseEntry';
import type {Horse} from '../../../training/records/horse';

type Props = {control: Control<HorseEntry, unknown, Horse>};

const FIELDS = [
  {name: 'restingHr', label: 'Resting (bpm)'},
  {name: 'maxHr', label: 'Maximum (bpm)', hint: 'Zones are shares of it.'},
  {
    name: 'targetHr',
    label: 'Recovery target (bpm)',
    hint: 'The pulse to come down to, as at a vet gate.',
  },
  {
    name: 'ceilingHr',
    label: 'Ceiling (bpm)',
    hint: 'The phone vibrates above it.',
    placeholder: 'Optional',
  },
] as const;

const HeartFields = ({control}: Props): ReactElement => (
  <Section title="Heart rate">
    <Columns minWidth={150}>
      {FIELDS.map(field => (
        <BoundTextField
          key={field.name}
          control={control}
          inputMode="numeric"
          {...field}
        />
      ))}
    </Columns>
  </Section>
);

export default HeartFields;
