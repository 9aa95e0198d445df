import type {ReactElement} from 'react';
import Button from '../../../components/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import {agendaOn} from '../../../store/reports/agenda';
import type {Agenda} from '../../../store/reports/agenda';
import {daysIn} from '../../../training/days';
import type {Day, DayRange} from '../../../training/days';
import {showDay} from '../../../training/readouts';
import {plannedSeconds} from '../../../training/schedule/planState';
import {trainedSeconds} from '../../../training/totals';
import OnceDownloaded from '../../account/OnceDownloaded';
import DayAgenda from './DayAgenda';
import WeekBalance from './WeekBalance';
import WeekStrip from './WeekStrip';

type Props = {
  agenda: Agenda & {week: DayRange};
  today: Day;
  writable: boolean;
  /** The one day to list, in place of all seven. */
  chosen: Day | undefined;
  onChoose: (day: Day | undefined) => void;
};

const hasEntries = ({plans, sessions}: Agenda): boolean =>
  plans.length + sessions.length > 0;

const WeekAgenda = ({
  agenda,
  today,
  writable,
  chosen,
  onChoose,
}: Props): ReactElement => {
  const days = daysIn(agenda.week);
  const listed = (chosen ? [chosen] : days).filter(day =>
    hasEntries(agendaOn(day, agenda)),
  );
  return (
    <>
      <WeekStrip
        days={days}
        agenda={agenda}
        today={today}
        chosen={chosen}
        onPress={day => onChoose(day === chosen ? undefined : day)}
      />
      {hasEntries(agenda) && (
        <WeekBalance
          doneSec={trainedSeconds(agenda.sessions)}
          plannedSec={plannedSeconds(agenda.plans)}
        />
      )}
      {listed.map(day => (
        <DayAgenda
          key={day}
          title={showDay(day, today)}
          {...agendaOn(day, agenda)}
        />
      ))}
      {listed.length === 0 && (
        <OnceDownloaded>
          <EmptyState
            icon="calendar-blank-outline"
            title={`Nothing planned this ${chosen ? 'day' : 'week'}`}
            hint={
              writable
                ? 'Plan training, a rest day, the farrier or the vet.'
                : undefined
            }
          />
        </OnceDownloaded>
      )}
      {chosen && (
        <Button
          label="Show the whole week"
          look="link"
          onPress={() => onChoose(undefined)}
        />
      )}
    </>
  );
};

export default WeekAgenda;
