import {useState} from 'react';
import type {ReactElement} from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/feedback/EmptyState';
import Loading from '../../components/feedback/Loading';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import {useChosenHorse, useStable} from '../../contexts/StableContext';
import {useToday} from '../../contexts/TodayContext';
import {useLiveQuery} from '../../contexts/useLiveQuery';
import type {ScreenProps} from '../../routes';
import {getTrackedGoals} from '../../store/goals';
import type {GoalStatus} from '../../training/goals/progress';
import OnceDownloaded from '../account/OnceDownloaded';
import TabActions from '../frame/TabActions';
import LapsedBanner from '../horses/LapsedBanner';
import GoalRow from './GoalRow';

const GROUPS: [GoalStatus, string][] = [
  ['active', 'In progress'],
  ['achieved', 'Achieved'],
  ['upcoming', 'Starting later'],
  ['expired', 'Expired'],
  ['archived', 'Archived'],
];

const Goals = ({navigation}: ScreenProps<'Goals'>): ReactElement => {
  const horse = useChosenHorse();
  const {units} = useStable().profile;
  const today = useToday();
  const goals = useLiveQuery(getTrackedGoals, horse.id, today);
  const [withArchived, setWithArchived] = useState(false);
  const writable = horse.access === 'write';
  const archived = goals?.filter(({goal}) => goal.archived).length ?? 0;
  const shown = goals?.filter(({goal}) => withArchived || !goal.archived);

  const edit = (goalId: string): (() => void) | undefined =>
    writable ? () => navigation.navigate('GoalForm', {goalId}) : undefined;

  return (
    <Screen
      title="Goals"
      subtitle={horse.name}
      actions={<TabActions />}
      footer={
        writable && (
          <Button
            label="Add a goal"
            icon="plus"
            onPress={() => navigation.navigate('GoalForm')}
          />
        )
      }>
      <LapsedBanner horse={horse} />
      {!shown && <Loading />}
      {shown?.length === 0 && (
        <OnceDownloaded>
          <EmptyState
            icon="bullseye-arrow"
            title={archived > 0 ? 'No current goals' : 'No goals yet'}
            hint={
              writable
                ? 'Aim for sessions or hours a week, a distance, or a better score.'
                : undefined
            }
          />
        </OnceDownloaded>
      )}
      {GROUPS.map(([status, title]) => {
        const group = shown?.filter(({progress}) => progress.status === status);
        return group?.length ? (
          <Section key={status} title={title}>
            {group.map(tracked => (
              <GoalRow
                key={tracked.goal.id}
                {...tracked}
                today={today}
                units={units}
                onPress={edit(tracked.goal.id)}
              />
            ))}
          </Section>
        ) : null;
      })}
      {archived > 0 && (
        <Button
          label={withArchived ? 'Hide archived' : `Show archived (${archived})`}
          look="link"
          onPress={() => setWithArchived(!withArchived)}
        />
      )}
    </Screen>
  );
};

export default Goals;
