import type {ReactElement} from 'react';
import type {Control} from 'react-hook-form';
import BoundTextField from '../../../components/form/BoundTextField';
import CheckField from '../../../components/form/CheckField';
import {useBound} from '../../../components/form/useBound';
import type {CheckedPlan, PlanEntry} from '../../../training/entries/planEntry';
import {showCount} from '../../../training/readouts';

type Props = {
  control: Control<PlanEntry, unknown, CheckedPlan>;
  /** How many plans follow this one in its series. The last of a series can begin a new one. */
  laterPlans: number;
};

const SeriesFields = ({control, laterPlans}: Props): ReactElement => {
  const repeats = useBound(control, 'repeats');
  const laterToo = useBound(control, 'laterToo');
  return laterPlans > 0 ? (
    <CheckField
      label="Change later weeks too"
      hint={`This series has ${showCount(laterPlans, 'more plan')}.`}
      {...laterToo}
    />
  ) : (
    <>
      <CheckField label="Repeat weekly" {...repeats} />
      {repeats.value && (
        <BoundTextField
          control={control}
          name="weeks"
          label="Number of weeks"
          hint="This one included."
          inputMode="numeric"
        />
      )}
    </>
  );
};

export default SeriesFields;
