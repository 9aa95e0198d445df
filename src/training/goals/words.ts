import type {Day} from '../days';
import {MIN_RATINGS, showScore} from '../insights/aspects';
import {capitalised, showCount, showDate} from '../readouts';
import type {Goal, GoalPeriod} from '../records/goal';
import type {Units} from '../records/profile';
import {showNumber} from '../typedNumbers';
import {METRES_PER} from '../units';
import {hasEnded} from './periods';
import type {GoalRecord, Progress} from './progress';

const PERIOD_WORDS: Record<GoalPeriod, string> = {
  week: 'a week',
  month: 'a month',
  total: 'in total',
};

/** How much of the stored target one of the rider's units is: distances are stored in km. */
export const targetPerShown = (
  {type}: Pick<Goal, 'type'>,
  units: Units,
): number => (type === 'distanceKm' ? METRES_PER[units] / 1000 : 1);

/** "3 sessions", "4.5 h", "60 mi", "4.0". */
const showTarget = (goal: Goal, units: Units): string => {
  switch (goal.type) {
    case 'sessionsPerWeek':
      return showCount(goal.target, 'session');
    case 'hoursPerWeek':
      return `${showNumber(goal.target)} h`;
    case 'distanceKm':
      return `${showNumber(goal.target / targetPerShown(goal, units))} ${units}`;
    case 'aspectScore':
      return showScore(goal.target);
  }
};

/** "3 sessions a week", "500 km in total", "Take-off at 4.0". */
export const goalTitle = (goal: Goal, units: Units): string => {
  const target = showTarget(goal, units);
  if (goal.aspect === null) {
    return `${target} ${PERIOD_WORDS[goal.period]}`;
  }
  const each = goal.period === 'total' ? '' : ` each ${goal.period}`;
  return `${capitalised(goal.aspect)} at ${target}${each}`;
};

/** "Jumping · by 30 Jun 2027". */
export const goalTerms = (goal: Goal, today: Day): string => {
  const {discipline, startDay, deadline} = goal;
  const terms = [capitalised(discipline ?? 'all disciplines')];
  if (today < startDay || (goal.period === 'total' && goal.aspect === null)) {
    terms.push(`from ${showDate(startDay)}`);
  }
  if (deadline !== null) {
    const until = goal.period === 'total' ? 'by' : 'until';
    terms.push(
      `${hasEnded(goal, today) ? 'ended' : until} ${showDate(deadline)}`,
    );
  }
  return terms.join(' · ');
};

/** An amount that is short of its target is never rounded up to it. */
const showAmount = (goal: Goal, progress: Progress, units: Units): string => {
  const steps = goal.type === 'distanceKm' ? 10 : 100;
  const perShown = targetPerShown(goal, units);
  const amount = ((progress.value ?? 0) / perShown) * steps;
  const target = Number(showNumber(goal.target / perShown));
  const rounded = Math.round(amount) / steps;
  if (progress.share === 1) {
    return showNumber(Math.max(rounded, target));
  }
  return showNumber(rounded < target ? rounded : Math.floor(amount) / steps);
};

/** "2 / 3 sessions", "41.5 / 60 mi", "3.67 / 4.0", "Needs 2 more ratings". */
export const showProgress = (
  goal: Goal,
  progress: Progress,
  units: Units,
): string => {
  if (progress.value === null) {
    return `Needs ${showCount(MIN_RATINGS - progress.count, 'more rating')}`;
  }
  const value =
    goal.type === 'aspectScore'
      ? showScore(progress.value)
      : showAmount(goal, progress, units);
  return `${value} / ${showTarget(goal, units)}`;
};

/** "Met 5 of 8 weeks". */
export const showRecord = ({period}: Goal, {met, of}: GoalRecord): string =>
  `Met ${met} of ${showCount(of, period)}`;
