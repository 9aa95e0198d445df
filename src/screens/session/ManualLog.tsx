import {useState, type ReactElement} from 'react';
import {v4 as uuid} from 'uuid';
import Loading from '../../components/feedback/Loading';
import {useStable} from '../../contexts/StableContext';
import {useStore} from '../../contexts/StoreContext';
import {useLiveQuery} from '../../contexts/useLiveQuery';
import type {ScreenProps} from '../../routes';
import {linkPlan} from '../../store/planChanges';
import {getPrecedent, type Precedent} from '../../store/reports/precedent';
import {saveSession} from '../../store/sessions';
import {blankSession} from '../../training/entries/sessionEntry';
import {PlainError} from '../../training/PlainError';
import type {Horse} from '../../training/records/horse';
import type {Session} from '../../training/records/session';
import {usePlanOffer} from '../schedule/usePlanOffer';
import SessionForm from './SessionForm';
import {useHorsePick} from './useHorsePick';

const USUAL_DURATION_SEC = 45 * 60;

const firstDraft = (horse: Horse, {plan, last}: Precedent): Session =>
  blankSession(
    {
      id: uuid(),
      horseId: horse.id,
      ownerId: horse.ownerId,
      discipline: (plan ?? last)?.discipline ?? horse.mainDiscipline,
      durationSec: plan
        ? plan.plannedMin * 60
        : (last?.durationSec ?? USUAL_DURATION_SEC),
    },
    Date.now(),
    plan?.day,
  );

const ManualLog = ({
  navigation,
  route,
}: ScreenProps<'ManualLog'>): ReactElement => {
  const store = useStore();
  const [firstId] = useState(useStable().chosen?.id);
  const {horse, orphaned, field} = useHorsePick(firstId);
  const offerPlan = usePlanOffer();
  const planId = route.params?.planId;
  const precedent = useLiveQuery(getPrecedent, firstId ?? '', planId ?? null);
  const [draft, setDraft] = useState<Session>();
  if (horse && precedent && !draft) {
    setDraft(firstDraft(horse, precedent));
  }

  const save = (session: Session): Promise<void> =>
    store.write(async db => {
      if (!horse) {
        throw new PlainError('There is no horse to save this session for.');
      }
      await saveSession(db, {...session, horseId: horse.id});
      if (planId && !orphaned) {
        await linkPlan(db, planId, session.id);
      }
    });

  return draft ? (
    <SessionForm
      title="Log a session"
      horseName={horse?.name}
      session={draft}
      above={orphaned && field}
      onSave={save}
      onSaved={session => {
        navigation.replace('SessionDetail', {sessionId: session.id});
        if (!planId) {
          offerPlan(session);
        }
      }}
    />
  ) : (
    <Loading />
  );
};

export default ManualLog;
