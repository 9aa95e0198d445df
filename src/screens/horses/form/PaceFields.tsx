import type {ReactElement} from 'react';
import {optionsOf} from '../../../components/choices/options';
import Segments from '../../../components/choices/Segments';
import NumberRow from '../../../components/form/NumberRow';
import type {Bound} from '../../../components/form/useBound';
import Section from '../../../components/Section';
import {showPaceLimits} from '../../../training/entries/horseEntry';
import {PACE_PRESETS} from '../../../training/records/horse';
import type {Units} from '../../../training/records/profile';
import {SPEED_UNIT} from '../../../training/units';

type Props = Bound<string[]> & {units: Units};

const PaceFields = ({units, ...limits}: Props): ReactElement => (
  <Section title="Paces">
    <Segments
      label="Usual limits"
      options={optionsOf(['horse', 'pony']).map(({label, value}) => ({
        label,
        value: showPaceLimits(PACE_PRESETS[value], units).join(' '),
      }))}
      value={limits.value.join(' ')}
      onChange={preset => limits.onChange(preset.split(' '))}
    />
    <NumberRow
      label={`The top speed of each pace (${SPEED_UNIT[units]})`}
      parts={['Walk', 'Trot', 'Canter']}
      hint="Rides are split into paces by speed. Above canter is gallop."
      {...limits}
    />
  </Section>
);

export default PaceFields;
