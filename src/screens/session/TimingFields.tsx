import type {ReactElement} from 'react';
import type {Control} from 'react-hook-form';
import Columns from '../../components/Columns';
import BoundTextField from '../../components/form/BoundTextField';
import DurationField from '../../components/form/DurationField';
import MomentField from '../../components/form/MomentField';
import {useBound} from '../../components/form/useBound';
import type {SessionEntry} from '../../training/entries/sessionEntry';
import type {Units} from '../../training/records/profile';
import type {Session} from '../../training/records/session';

type Props = {
  control: Control<SessionEntry, unknown, Session>;
  units: Units;
  measured: boolean;
};

/** When, how long and how far. */
const TimingFields = ({control, units, measured}: Props): ReactElement => (
  <>
    <Columns minWidth={130}>
      <MomentField mode="date" label="Date" {...useBound(control, 'day')} />
      <MomentField
        mode="time"
        label="Start time"
        {...useBound(control, 'time')}
      />
    </Columns>
    <Columns minWidth={130}>
      <DurationField
        measured={measured}
        {...useBound(control, 'durationSec')}
      />
      <BoundTextField
        control={control}
        name="distanceM"
        label={`Distance (${units})`}
        placeholder="Optional"
        inputMode="decimal"
      />
    </Columns>
  </>
);

export default TimingFields;
