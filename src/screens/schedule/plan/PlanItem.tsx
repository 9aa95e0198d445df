import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {ReactElement} from 'react';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import IconButton from '../../../components/IconButton';
import {useChosenHorse} from '../../../contexts/StableContext';
import {useStore} from '../../../contexts/StoreContext';
import {useToday} from '../../../contexts/TodayContext';
import type {Navigation} from '../../../routes';
import {getLinkableSessions} from '../../../store/plans';
import type {StoredSession} from '../../../store/sessions';
import {showDay} from '../../../training/readouts';
import {isDue} from '../../../training/schedule/planState';
import type {LinkedPlan} from '../../../training/schedule/planState';
import {planTitle} from '../planLooks';
import LinkChoices from './LinkChoices';
import MoveChoices from './MoveChoices';
import PlanChoices from './PlanChoices';
import PlanRow from './PlanRow';

/** What the dialog offers: all that can be done, another day, or sessions to link. */
type Step = 'choose' | 'move' | StoredSession[];

type Props = {plan: LinkedPlan; dated?: boolean};

/** A plan's row, with all that this account may do to it. */
const PlanItem = ({plan, dated}: Props): ReactElement => {
  const navigation = useNavigation<Navigation>();
  const store = useStore();
  const today = useToday();
  const {access} = useChosenHorse();
  const [step, setStep] = useState<Step | null>(null);
  const row = {plan, today, dated};
  const {session} = plan;

  const close = (): void => setStep(null);
  const openForm = (name: 'PlanForm' | 'ManualLog'): void => {
    close();
    navigation.navigate(name, {planId: plan.id});
  };
  const openSession = session
    ? (): void => {
        close();
        navigation.navigate('SessionDetail', {sessionId: session.id});
      }
    : undefined;
  const markDone = async (): Promise<void> => {
    const linkable = await store.read(db => getLinkableSessions(db, plan));
    return linkable.length > 0 ? setStep(linkable) : openForm('ManualLog');
  };

  if (access !== 'write') {
    return <PlanRow {...row} onPress={openSession} />;
  }
  if (plan.kind !== 'training') {
    return <PlanRow {...row} onPress={() => openForm('PlanForm')} />;
  }
  return (
    <>
      <PlanRow
        {...row}
        onPress={() => setStep('choose')}
        action={
          isDue(plan, today) && (
            <IconButton
              icon="checkbox-marked-circle-plus-outline"
              label={`Mark ${plan.discipline} done`}
              filled
              onPress={markDone}
            />
          )
        }
      />
      {step && (
        <Dialog
          title={`${planTitle(plan)} · ${showDay(plan.day, today)}`}
          onClose={close}>
          {step === 'choose' && (
            <PlanChoices
              plan={plan}
              onOpenSession={openSession}
              onMarkDone={markDone}
              onMove={() => setStep('move')}
              onEdit={() => openForm('PlanForm')}
              onChanged={close}
            />
          )}
          {step === 'move' && <MoveChoices plan={plan} onMoved={close} />}
          {Array.isArray(step) && (
            <LinkChoices
              planId={plan.id}
              sessions={step}
              onLinked={close}
              onLogNew={() => openForm('ManualLog')}
            />
          )}
          <Button label="Cancel" look="link" onPress={close} />
        </Dialog>
      )}
    </>
  );
};

export default PlanItem;
