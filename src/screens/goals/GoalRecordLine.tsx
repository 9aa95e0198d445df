import type {ReactNode} from 'react';
import AppText from '../../components/AppText';
import {useToday} from '../../contexts/TodayContext';
import {useLiveQuery} from '../../contexts/useLiveQuery';
import {getGoalRecord} from '../../store/goals';
import {showRecord} from '../../training/goals/words';
import type {Goal} from '../../training/records/goal';

/** Read apart from the goal's progress, so that years of it never hold up the list. */
const GoalRecordLine = ({goal}: {goal: Goal}): ReactNode => {
  const record = useLiveQuery(getGoalRecord, goal, useToday());
  return (
    record && <AppText variant="small">{showRecord(goal, record)}</AppText>
  );
};

export default GoalRecordLine;
