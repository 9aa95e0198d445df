import type {ReactElement} from 'react';
import type {Control} from 'react-hook-form';
import {optionsOf} from '../../../components/choices/options';
import Columns from '../../../components/Columns';
import BoundTextField from '../../../components/form/BoundTextField';
import DurationField from '../../../components/form/DurationField';
import MomentField from '../../../components/form/MomentField';
import PickerField from '../../../components/form/PickerField';
import TileField from '../../../components/form/TileField';
import {useBound} from '../../../components/form/useBound';
import {DISCIPLINES} from '../../../training/disciplines';
import type {CheckedPlan, PlanEntry} from '../../../training/entries/planEntry';
import {PLAN_KINDS} from '../../../training/records/plan';
import {KIND_ICONS} from '../planLooks';

type Props = {control: Control<PlanEntry, unknown, CheckedPlan>};

const PlanFields = ({control}: Props): ReactElement => {
  const kind = useBound(control, 'kind');
  const discipline = useBound(control, 'discipline');
  const duration = useBound(control, 'plannedMin');
  return (
    <>
      <TileField
        label="Type"
        options={optionsOf(PLAN_KINDS)}
        icons={KIND_ICONS}
        {...kind}
      />
      <MomentField mode="date" label="Date" {...useBound(control, 'day')} />
      {kind.value === 'training' && (
        <Columns minWidth={150}>
          <PickerField
            label="Discipline"
            options={optionsOf(DISCIPLINES)}
            {...discipline}
          />
          <DurationField {...duration} />
        </Columns>
      )}
      <BoundTextField
        control={control}
        name="note"
        label="Note"
        placeholder="Optional"
        multiline
      />
    </>
  );
};

export default PlanFields;
