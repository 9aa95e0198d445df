import type {ReactElement} from 'react';
import NumberRow from '../../../components/form/NumberRow';
import type {Bound} from '../../../components/form/useBound';
import {optionsOf} from '../../../components/options';
import Section from '../../../components/Section';
import Segments from '../../../components/Segments';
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
