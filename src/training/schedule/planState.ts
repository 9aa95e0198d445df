import type {Day} from '../days';
import type {Plan} from '../records/plan';
import type {Session} from '../records/session';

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
