import {showProblem} from '../../components/notices';
import {useConfirm} from '../../contexts/DialogContext';
import {useStore} from '../../contexts/StoreContext';
import {linkPlan} from '../../store/planChanges';
import {getOpenPlans} from '../../store/plans';
import {showDuration} from '../../training/readouts';
import type {Session} from '../../training/records/session';
import {closestPlan} from '../../training/schedule/matching';
import type {Ridden} from '../../training/schedule/matching';

type Saved = Ridden & Pick<Session, 'id' | 'horseId'>;
type PlanLink = (session: Saved, planId?: string) => Promise<void>;

/**
 * For a session that was just saved: links the plan that it came from, or
 * offers to link one of its day. It never rejects, and outlives its screen.
 */
export const usePlanLink = (): PlanLink => {
  const store = useStore();
  const confirm = useConfirm();

  const offer = async (session: Saved): Promise<string | null> => {
    const itsDay = {from: session.day, to: session.day};
    const plan = closestPlan(
      await store.read(db => getOpenPlans(db, session.horseId, itsDay)),
      session,
    );
    const agreed =
      plan &&
      (await confirm({
        title: 'Was this the planned session?',
        message: `You planned ${showDuration(plan.plannedMin * 60)} of ${plan.discipline} for this day.`,
        yes: 'Mark plan done',
        no: 'Leave it open',
      }));
    return agreed ? plan.id : null;
  };

  return async (session, planId) => {
    try {
      const linked = planId ?? (await offer(session));
      if (linked) {
        await store.write(db => linkPlan(db, linked, session.id));
      }
    } catch (error) {
      showProblem(error);
    }
  };
};
