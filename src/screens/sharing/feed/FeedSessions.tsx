import type {ReactElement} from 'react';
import EmptyState from '../../../components/feedback/EmptyState';
import SessionRow from '../../../components/SessionRow';
import {useStable} from '../../../contexts/StableContext';
import {useToday} from '../../../contexts/TodayContext';
import {useLiveQuery} from '../../../contexts/useLiveQuery';
import {getFeedSessions} from '../../../store/sessions';
import {NEWS_WEEKS} from '../../../training/news';
import type {StabledHorse} from '../../../training/premium';
import FeedList from './FeedList';
import type {FeedTabProps} from './FeedTab';

const withRider = (horse: StabledHorse | undefined): string =>
  [horse?.name, horse?.share?.ownerName].filter(Boolean).join(' · ');

const FeedSessions = ({
  horseIds,
  horseOf,
  onOpen,
}: FeedTabProps): ReactElement => {
  const today = useToday();
  const {units} = useStable().profile;
  return (
    <FeedList
      horseIds={horseIds}
      items={useLiveQuery(getFeedSessions, horseIds)}
      renderRow={session => (
        <SessionRow
          session={session}
          today={today}
          units={units}
          title={withRider(horseOf(session.horseId))}
          onOpen={onOpen}
        />
      )}
      empty={
        <EmptyState
          icon="notebook-outline"
          title="No recent sessions"
          hint={`What riders log for the horses they share with you stays here for ${NEWS_WEEKS} weeks.`}
        />
      }
    />
  );
};

export default FeedSessions;
