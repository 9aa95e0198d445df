import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import type {UseFormReturn} from 'react-hook-form';
import Columns from '../../../components/Columns';
import BoundTextField from '../../../components/form/BoundTextField';
import Field from '../../../components/form/Field';
import {optionsOf} from '../../../components/options';
import Section from '../../../components/Section';
import Segments from '../../../components/Segments';
import {showPaceLimits} from '../../../training/entries/horseEntry';
import type {HorseEntry} from '../../../training/entries/horseEntry';
import {PACE_PRESETS} from '../../../training/records/horse';
import type {Horse} from '../../../training/records/horse';
import type {Units} from '../../../training/records/profile';
import {SPEED_UNIT} from '../../../training/units';

type Props = {form: UseFormReturn<HorseEntry, unknown, Horse>; units: Units};

const PaceFields = ({form, units}: Props): ReactElement => {
  const typed = useWatch({control: form.control, name: 'paceLimits'});
  const presets = optionsOf(['horse', 'pony']).map(({label, value}) => ({
    label,
    value: showPaceLimits(PACE_PRESETS[value], units).join(' '),
  }));
  const fault = form.formState.errors.paceLimits;

  return (
    <Section title="Paces">
      <Segments
        label="Usual limits"
        options={presets}
        value={typed.join(' ')}
        onChange={preset =>
          form.setValue('paceLimits', preset.split(' '), {
            shouldDirty: true,
            shouldValidate: form.formState.isSubmitted,
          })
        }
      />
      <Field
        label={`The top speed of each pace (${SPEED_UNIT[units]})`}
        hint="Rides are split into paces by speed. Above canter is gallop."
        error={(fault?.root ?? fault)?.message}>
        <Columns minWidth={70}>
          {['Walk', 'Trot', 'Canter'].map((label, pace) => (
            <BoundTextField
              key={label}
              control={form.control}
              name={`paceLimits.${pace}`}
              label={label}
              inputMode="decimal"
            />
          ))}
        </Columns>
      </Field>
    </Section>
  );
};

export default PaceFields;
