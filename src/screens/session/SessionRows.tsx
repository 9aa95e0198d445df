import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import SessionRow from '../../components/SessionRow';
import {useStable} from '../../contexts/StableContext';
import {useToday} from '../../contexts/TodayContext';
import type {Navigation} from '../../routes';
import type {StoredSession} from '../../store/sessions';

/** A few sessions, each of which opens its detail. */
const SessionRows = ({sessions}: {sessions: StoredSession[]}): ReactNode => {
  const navigation = useNavigation<Navigation>();
  const {units} = useStable().profile;
  const today = useToday();
  return sessions.map(session => (
    <SessionRow
      key={session.id}
      session={session}
      today={today}
      units={units}
      onOpen={sessionId => navigation.navigate('SessionDetail', {sessionId})}
    />
  ));
};

export default SessionRows;
