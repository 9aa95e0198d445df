import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import Button from '../../components/Button';
import {useChosenHorse} from '../../contexts/StableContext';
import {useToday} from '../../contexts/TodayContext';
import {useLiveQuery} from '../../contexts/useLiveQuery';
import type {Navigation} from '../../routes';
import {getRunningGoals} from '../../store/goals';
import type {Discipline} from '../../training/disciplines';
import {nextScoreTarget} from '../../training/goals/progress';
import type {AspectSummary} from '../../training/insights/aspects';
import AspectRow from './AspectRow';

type Props = {points: AspectSummary[]; discipline: Discipline | null};

/** Each point leads to its goal: the one that runs already, or a new one filled in. */
const DevelopmentPoints = ({points, discipline}: Props): ReactNode => {
  const navigation = useNavigation<Navigation>();
  const horse = useChosenHorse();
  const goals = useLiveQuery(getRunningGoals, horse.id, useToday());

  return points.map(point => {
    const {aspect, mean} = point;
    const goal = goals?.find(
      other => other.aspect === aspect && other.discipline === discipline,
    );
    const params = goal
      ? {goalId: goal.id}
      : {aspect, discipline, target: nextScoreTarget(mean)};
    return (
      <AspectRow
        key={aspect}
        summary={point}
        side="developmentPoint"
        action={
          horse.access === 'write' && (
            <Button
              label={goal ? 'Edit goal' : 'Set a goal'}
              look="link"
              onPress={() => navigation.navigate('GoalForm', params)}
            />
          )
        }
      />
    );
  });
};

export default DevelopmentPoints;
