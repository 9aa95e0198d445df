import type {ReactElement} from 'react';
import {deletePlans} from '../../../store/planChanges';
import type {PlanInSeries} from '../../../store/planChanges';
import {showCount} from '../../../training/readouts';
import DeleteButton from '../../frame/DeleteButton';

type Props = PlanInSeries & {onDeleted: () => void};

const PlanRemoval = ({plan, later, onDeleted}: Props): ReactElement => (
  <>
    <DeleteButton
      label="Delete plan"
      title="Delete this plan?"
      message="Your sessions and other plans stay."
      deletion={db => deletePlans(db, [plan])}
      onDeleted={onDeleted}
    />
    {later.length > 0 && (
      <DeleteButton
        label="End the series"
        title="End this series?"
        message={`This plan and ${showCount(later.length, 'later one')} are deleted. Earlier plans and your sessions stay.`}
        deletion={db => deletePlans(db, [plan, ...later])}
        onDeleted={onDeleted}
      />
    )}
  </>
);

export default PlanRemoval;
