import {showProblem} from '../../components/feedback/notices';
import {useConfirm} from '../../contexts/DialogContext';
import {useStore} from '../../contexts/StoreContext';
import {linkPlan} from '../../store/planChanges';
import {getOpenPlans} from '../../store/plans';
import {showDuration} from '../../training/readouts';
import type {Session} from '../../training/records/session';
import {closestPlan} from '../../training/schedule/matching';

/** Offers to link a newly saved session to a plan of its day. The question outlives the screen that asks it. */
export const usePlanOffer = (): ((session: Session) => void) => {
  const store = useStore();
  const confirm = useConfirm();

  const offer = async (session: Session): Promise<void> => {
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
    if (agreed) {
      await store.write(db => linkPlan(db, plan.id, session.id));
    }
  };

  return session => {
    offer(session).catch(showProblem);
  };
};
