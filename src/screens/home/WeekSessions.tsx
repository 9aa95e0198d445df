import {useState} from 'react';
import type {ReactElement} from 'react';
import Button from '../../components/Button';
import Row from '../../components/Row';
import Section from '../../components/Section';
import type {StoredSession} from '../../store/sessions';
import type {Day} from '../../training/days';
import {showDate} from '../../training/readouts';
import SessionRows from '../session/SessionRows';

const SHOWN_AT_FIRST = 4;

type Props = {sessions: StoredSession[]; lastDay: Day; onOpenLog: () => void};

const WeekSessions = ({sessions, lastDay, onOpenLog}: Props): ReactElement => {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? sessions : sessions.slice(0, SHOWN_AT_FIRST);
  return (
    <Section title="This week's sessions">
      <SessionRows sessions={shown} />
      {shown.length < sessions.length && (
        <Button
          label={`Show all ${sessions.length}`}
          look="link"
          onPress={() => setShowsAll(true)}
        />
      )}
      {sessions.length === 0 && (
        <Row
          icon="notebook-outline"
          title="None so far"
          detail={`The last was on ${showDate(lastDay)}`}
          onPress={onOpenLog}
        />
      )}
    </Section>
  );
};

export default WeekSessions;
