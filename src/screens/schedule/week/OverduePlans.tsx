import type {ReactNode} from 'react';
import Button from '../../../components/Button';
import Section from '../../../components/Section';
import {useStore} from '../../../contexts/StoreContext';
import {useLiveQuery} from '../../../contexts/useLiveQuery';
import {skipPlans} from '../../../store/planChanges';
import {getOpenPlans} from '../../../store/plans';
import {shiftDay, weekOf} from '../../../training/days';
import type {Day} from '../../../training/days';
import type {StabledHorse} from '../../../training/premium';
import {overdueWindow} from '../../../training/schedule/planState';
import PlanItem from '../plan/PlanItem';

type Props = {horse: StabledHorse; today: Day};

/** What was left open in the weeks before this one. */
const OverduePlans = ({horse, today}: Props): ReactNode => {
  const store = useStore();
  const plans =
    useLiveQuery(getOpenPlans, horse.id, {
      from: overdueWindow(today).from,
      to: shiftDay(weekOf(today).from, -1),
    }) ?? [];
  const ids = plans.map(({id}) => id);
  return (
    plans.length > 0 && (
      <Section
        title="From earlier weeks"
        action={
          horse.access === 'write' && (
            <Button
              label="Skip all"
              look="link"
              onPress={() => store.write(db => skipPlans(db, ids))}
            />
          )
        }>
        {plans.map(plan => (
          <PlanItem key={plan.id} plan={plan} dated />
        ))}
      </Section>
    )
  );
};

export default OverduePlans;
