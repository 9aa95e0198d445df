import {sum} from 'simple-statistics';
import {shiftDay} from '../days';
import type {Day, DayRange} from '../days';
import type {Plan} from '../records/plan';
import type {Session} from '../records/session';

const OVERDUE_DAYS = 28;

/** A plan with the session that fulfils it, if the horse's log still holds one. */
export type LinkedPlan = Plan & {
  session: Pick<Session, 'id' | 'day' | 'durationSec'> | null;
};

/** A rest, farrier or vet day is only `noted`. */
export type PlanState = 'planned' | 'overdue' | 'done' | 'skipped' | 'noted';

/** Done goes by the session, which another phone may have deleted without knowing of the link. */
export const planState = (plan: LinkedPlan, today: Day): PlanState => {
  if (plan.kind !== 'training') {
    return 'noted';
  }
  if (plan.session) {
    return 'done';
  }
  if (plan.status === 'skipped') {
    return 'skipped';
  }
  return plan.day < today ? 'overdue' : 'planned';
};

/** The earlier days whose open plans are still brought up. */
export const overdueWindow = (today: Day): DayRange => ({
  from: shiftDay(today, -OVERDUE_DAYS),
  to: shiftDay(today, -1),
});

/** The training time in some plans. Skipped ones are no longer planned. */
export const plannedSeconds = (plans: Plan[]): number =>
  sum(
    plans.map(plan => (plan.status === 'skipped' ? 0 : plan.plannedMin * 60)),
  );

/** Whether it is open training whose day has come. */
export const isDue = (plan: LinkedPlan, today: Day): boolean =>
  plan.day <= today && ['planned', 'overdue'].includes(planState(plan, today));
