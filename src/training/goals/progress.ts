import type {Day} from '../days';
import {meanScore} from '../insights/aspects';
import type {Goal, GoalType} from '../records/goal';
import {hasEnded} from './periods';

/** What a goal measures in some sessions (seconds, metres or scores): its sum, and how many had it. */
export type Tally = {sum: number; count: number};

export type GoalStatus =
  'upcoming' | 'active' | 'achieved' | 'expired' | 'archived';

export type Progress = {
  status: GoalStatus;
  /** In the unit of the target. Null for a score with too few ratings. */
  value: number | null;
  /** The sessions or ratings behind the value. */
  count: number;
  /** From 0 to 1, and 1 only when the target is met. */
  share: number;
};

/** How many of a weekly or monthly goal's periods met it. */
export type GoalRecord = {met: number; of: number};

/** Miles are stored as metres, and their sum can miss by a rounding error. */
const ROUNDING_ERROR = 1e-9;

const VALUE_OF: Record<GoalType, (tally: Tally) => number | null> = {
  hoursPerWeek: ({sum}) => sum / 3600,
  sessionsPerWeek: ({count}) => count,
  distanceKm: ({sum}) => sum / 1000,
  aspectScore: ({sum, count}) => meanScore(sum, count),
};

const shareOf = ({type, target}: Goal, tally: Tally): number => {
  const share = (VALUE_OF[type](tally) ?? 0) / target;
  return share >= 1 - ROUNDING_ERROR ? 1 : share;
};

const statusOf = (goal: Goal, met: boolean, today: Day): GoalStatus => {
  if (goal.archived) {
    return 'archived';
  }
  if (today < goal.startDay) {
    return 'upcoming';
  }
  if (met) {
    return 'achieved';
  }
  return hasEnded(goal, today) ? 'expired' : 'active';
};

/** `tally` covers the first of the goal's `countedDays`. */
export const progressOf = (goal: Goal, tally: Tally, today: Day): Progress => {
  const share = shareOf(goal, tally);
  return {
    status: statusOf(goal, share === 1, today),
    value: VALUE_OF[goal.type](tally),
    count: tally.count,
    share,
  };
};

/**
 * `tallies` cover the goal's `countedDays`. A period that still runs is no
 * miss, so it counts once it is met. Null while there is nothing to tell.
 */
export const recordOf = (
  goal: Goal,
  tallies: Tally[],
  today: Day,
): GoalRecord | null => {
  const outcomes = tallies.map(tally => shareOf(goal, tally) === 1);
  const undecided = !outcomes[0] && !hasEnded(goal, today);
  const of = outcomes.length - Number(undecided);
  return goal.period === 'total' || today < goal.startDay || of === 0
    ? null
    : {met: outcomes.filter(Boolean).length, of};
};

/** A score to work towards: the next half point that is at least half a point up. */
export const nextScoreTarget = (mean: number): number =>
  Math.min(5, Math.ceil(mean * 2) / 2 + 0.5);
