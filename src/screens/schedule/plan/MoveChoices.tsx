import {useState} from 'react';
import type {ReactElement} from 'react';
import Button from '../../../components/Button';
import {showNotice} from '../../../components/feedback/notices';
import MomentField from '../../../components/form/MomentField';
import {useStore} from '../../../contexts/StoreContext';
import {useToday} from '../../../contexts/TodayContext';
import {movePlan} from '../../../store/planChanges';
import {shiftDay} from '../../../training/days';
import {showDate} from '../../../training/readouts';
import {faultOfDay} from '../../../training/records/fields';
import type {Plan} from '../../../training/records/plan';

type Props = {plan: Plan; onMoved: () => void};

/** Suggests today for a plan that is past, and the day after for any other. */
const MoveChoices = ({plan, onMoved}: Props): ReactElement => {
  const store = useStore();
  const today = useToday();
  const [day, setDay] = useState(
    plan.day < today ? today : shiftDay(plan.day, 1),
  );
  const error = faultOfDay(day);

  const move = async (): Promise<void> => {
    await store.write(db => movePlan(db, plan.id, day));
    onMoved();
    showNotice(`Moved to ${showDate(day)}`);
  };

  return (
    <>
      <MomentField
        mode="date"
        label="New date"
        value={day}
        error={error}
        onChange={setDay}
      />
      <Button label="Move plan" disabled={error !== undefined} onPress={move} />
    </>
  );
};

export default MoveChoices;
