import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useStable} from '../../contexts/StableContext';
import type {Navigation} from '../../routes';
import type {Overview} from '../../store/reports/overview';
import type {StoredSession} from '../../store/sessions';
import {openTab} from '../frame/moves';
import GoalRings from './GoalRings';
import NextPlans from './NextPlans';
import NoSessions from './NoSessions';
import TopAspects from './TopAspects';
import WeekSessions from './WeekSessions';
import WeekSummary from './WeekSummary';

type Props = {overview: Overview; sessions: StoredSession[]; writable: boolean};

const OverviewSections = ({
  overview,
  sessions,
  writable,
}: Props): ReactElement => {
  const navigation = useNavigation<Navigation>();
  const {units} = useStable().profile;
  const {lastDay, totals, target} = overview;
  return (
    <>
      {lastDay ? (
        <WeekSummary totals={totals} target={target} units={units} />
      ) : (
        <NoSessions writable={writable} />
      )}
      <NextPlans
        plans={overview.nextPlans}
        overdue={overview.overduePlans}
        writable={writable}
      />
      {lastDay && (
        <WeekSessions
          sessions={sessions}
          lastDay={lastDay}
          onOpenLog={() => openTab(navigation, 'Log')}
        />
      )}
      <GoalRings goals={overview.goals} units={units} writable={writable} />
      <TopAspects
        ranking={overview.ranking}
        onPress={() => openTab(navigation, 'Insights')}
      />
    </>
  );
};

export default OverviewSections;
