import {useState} from 'react';
import type {ReactElement} from 'react';
import {v4 as uuid} from 'uuid';
import {useEntryForm} from '../../components/form/useEntryForm';
import {useChosenHorse, useStable} from '../../contexts/StableContext';
import {useStore} from '../../contexts/StoreContext';
import {useToday} from '../../contexts/TodayContext';
import {useLiveQuery} from '../../contexts/useLiveQuery';
import type {Routes, ScreenProps} from '../../routes';
import {getGoal, saveGoal} from '../../store/goals';
import {
  BLANK_GOAL_ENTRY,
  goalChoicesOf,
  goalEntryOf,
  goalEntrySchema,
} from '../../training/entries/goalEntry';
import type {GoalEntry} from '../../training/entries/goalEntry';
import type {Goal} from '../../training/records/goal';
import FormScreen from '../frame/FormScreen';
import {openTab} from '../frame/moves';
import NotEditable from '../frame/NotEditable';
import {useLeaveGuard} from '../frame/useLeaveGuard';
import GoalDates from './GoalDates';
import GoalFields from './GoalFields';
import GoalRemoval from './GoalRemoval';

const newEntry = (params: Routes['GoalForm']): GoalEntry =>
  params && 'aspect' in params
    ? {
        ...BLANK_GOAL_ENTRY,
        ...params,
        type: 'aspectScore',
        target: String(params.target),
      }
    : BLANK_GOAL_ENTRY;

const GoalForm = ({
  navigation,
  route: {params},
}: ScreenProps<'GoalForm'>): ReactElement => {
  const store = useStore();
  const horse = useChosenHorse();
  const {units} = useStable().profile;
  const today = useToday();
  const editing = params !== undefined && 'goalId' in params;
  const [id] = useState(() => (editing ? params.goalId : uuid()));
  const stored = useLiveQuery(getGoal, id);
  const base = stored ?? {
    id,
    horseId: horse.id,
    ownerId: horse.ownerId,
    archived: false,
    updatedAt: 0,
  };
  const form = useEntryForm(
    stored ? goalEntryOf(stored, units) : newEntry(params),
    goalEntrySchema(base, units, today),
  );
  const choices = goalChoicesOf(form.watch(), today);
  const release = useLeaveGuard(form.edited);
  const title = editing ? 'Edit goal' : 'New goal';

  const leave = (): void => {
    release();
    openTab(navigation, 'Goals');
  };
  const save = (goal: Goal): Promise<void> =>
    store.write(db => saveGoal(db, goal)).then(leave);

  return horse.access !== 'write' || (editing && !stored) ? (
    <NotEditable title={title} horse={horse} noun="goal" record={stored} />
  ) : (
    <FormScreen title={title} subtitle={horse.name} form={form} onSave={save}>
      <GoalFields control={form.control} choices={choices} units={units} />
      <GoalDates control={form.control} choices={choices} today={today} />
      {editing && stored && (
        <GoalRemoval
          goal={stored}
          onArchive={form.handleSubmit(goal =>
            save({...goal, archived: !goal.archived}),
          )}
          onDeleted={leave}
        />
      )}
    </FormScreen>
  );
};

export default GoalForm;
