import type {ReactElement} from 'react';
import Button from '../../../components/Button';
import type {PressHandler} from '../../../components/usePress';
import {useStore} from '../../../contexts/StoreContext';
import {reopenPlan, skipPlans} from '../../../store/planChanges';
import type {LinkedPlan} from '../../../training/schedule/planState';

type Props = {
  plan: LinkedPlan;
  /** Only for a plan that is done. */
  onOpenSession?: () => void;
  onMarkDone: PressHandler;
  onMove: () => void;
  onEdit: () => void;
  onChanged: () => void;
};

const PlanChoices = ({
  plan,
  onOpenSession,
  onMarkDone,
  onMove,
  onEdit,
  onChanged,
}: Props): ReactElement => {
  const store = useStore();
  const reopen = (): Promise<void> =>
    store.write(db => reopenPlan(db, plan.id)).then(onChanged);
  const skip = (): Promise<void> =>
    store.write(db => skipPlans(db, [plan.id])).then(onChanged);
  return (
    <>
      {onOpenSession ? (
        <Button
          label="Open session"
          icon="notebook-outline"
          onPress={onOpenSession}
        />
      ) : (
        <>
          <Button label="Mark done" icon="check" onPress={onMarkDone} />
          <Button
            label="Move"
            icon="calendar-arrow-right"
            look="outlined"
            onPress={onMove}
          />
        </>
      )}
      {plan.session || plan.status === 'skipped' ? (
        <Button
          label={plan.session ? 'Mark not done' : 'Plan it again'}
          icon="undo"
          look="outlined"
          onPress={reopen}
        />
      ) : (
        <Button
          label="Skip"
          icon="debug-step-over"
          look="outlined"
          onPress={skip}
        />
      )}
      <Button
        label="Edit or delete"
        icon="pencil-outline"
        look="outlined"
        onPress={onEdit}
      />
    </>
  );
};

export default PlanChoices;
