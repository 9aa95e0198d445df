import type {ReactElement} from 'react';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Row from '../../../components/Row';
import {useStore} from '../../../contexts/StoreContext';
import {useToday} from '../../../contexts/TodayContext';
import {linkPlan} from '../../../store/planChanges';
import {startTimeOf} from '../../../training/days';
import {capitalised, showDay, showDuration} from '../../../training/readouts';
import type {Session} from '../../../training/records/session';

type Props = {
  planId: string;
  sessions: Session[];
  onLinked: () => void;
  onLogNew: () => void;
};

const LinkChoices = ({
  planId,
  sessions,
  onLinked,
  onLogNew,
}: Props): ReactElement => {
  const store = useStore();
  const today = useToday();
  return (
    <>
      <Button label="Log a new session" icon="pencil" onPress={onLogNew} />
      <AppText centred>Or link one from the log:</AppText>
      {sessions.map(session => (
        <Row
          key={session.id}
          title={`${capitalised(session.discipline)} · ${showDuration(session.durationSec)}`}
          detail={`${showDay(session.day, today)}, ${startTimeOf(session)}`}
          onPress={() =>
            store.write(db => linkPlan(db, planId, session.id)).then(onLinked)
          }
        />
      ))}
    </>
  );
};

export default LinkChoices;
