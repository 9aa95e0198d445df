import {useState} from 'react';
import type {ReactElement} from 'react';
import {v4 as uuid} from 'uuid';
import {useEntryForm} from '../../components/form/useEntryForm';
import {useChosenHorse} from '../../contexts/StableContext';
import {useStore} from '../../contexts/StoreContext';
import {useToday} from '../../contexts/TodayContext';
import {useLiveQuery} from '../../contexts/useLiveQuery';
import type {ScreenProps} from '../../routes';
import {getPlanInSeries, savePlan} from '../../store/planChanges';
import type {Day} from '../../training/days';
import {
  blankPlan,
  planEntryOf,
  planEntrySchema,
} from '../../training/entries/planEntry';
import type {CheckedPlan} from '../../training/entries/planEntry';
import FormScreen from '../frame/FormScreen';
import {openTab} from '../frame/moves';
import NotEditable from '../frame/NotEditable';
import {useLeaveGuard} from '../frame/useLeaveGuard';
import PlanFields from './form/PlanFields';
import PlanRemoval from './form/PlanRemoval';
import SeriesFields from './form/SeriesFields';

const PlanForm = ({
  navigation,
  route: {params},
}: ScreenProps<'PlanForm'>): ReactElement => {
  const store = useStore();
  const horse = useChosenHorse();
  const today = useToday();
  const editing = 'planId' in params;
  const [seriesId] = useState(() => uuid());
  const [blank] = useState(() =>
    blankPlan({
      id: editing ? params.planId : uuid(),
      day: editing ? today : params.day,
      horseId: horse.id,
      ownerId: horse.ownerId,
      discipline: horse.mainDiscipline,
    }),
  );
  const found = useLiveQuery(getPlanInSeries, blank.id);
  const stored = editing ? found : null;
  const form = useEntryForm(
    planEntryOf(stored?.plan ?? blank, horse.mainDiscipline),
    planEntrySchema(stored?.plan ?? blank, seriesId),
  );
  const release = useLeaveGuard(form.edited);
  const title = editing ? 'Edit plan' : 'New plan';

  const leaveFor = (day: Day): void => {
    release();
    openTab(navigation, 'Schedule', {day});
  };
  const save = async ({plan, series}: CheckedPlan): Promise<void> => {
    await store.write(db => savePlan(db, plan, series));
    leaveFor(plan.day);
  };

  return horse.access !== 'write' || (editing && !stored) ? (
    <NotEditable title={title} horse={horse} noun="plan" record={stored} />
  ) : (
    <FormScreen title={title} subtitle={horse.name} form={form} onSave={save}>
      <PlanFields control={form.control} />
      <SeriesFields
        control={form.control}
        laterPlans={stored?.later.length ?? 0}
      />
      {stored && (
        <PlanRemoval {...stored} onDeleted={() => leaveFor(stored.plan.day)} />
      )}
    </FormScreen>
  );
};

export default PlanForm;
