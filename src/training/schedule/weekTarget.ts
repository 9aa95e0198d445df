import type {Goal} from '../records/goal';

/** The time that a week's training is held against. */
export type WeekTarget = {basis: 'goal' | 'plan' | 'lastWeek'; seconds: number};

/** The highest goal of hours in all disciplines, or else the time planned, or else last week's. */
export const weekTarget = (
  runningGoals: Goal[],
  plannedSec: number,
  lastWeekSec: number,
): WeekTarget | null => {
  const hours = runningGoals
    .filter(({type, discipline}) => type === 'hoursPerWeek' && !discipline)
    .map(({target}) => target);
  const targets: WeekTarget[] = [
    {basis: 'goal', seconds: Math.round(Math.max(0, ...hours) * 3600)},
    {basis: 'plan', seconds: plannedSec},
    {basis: 'lastWeek', seconds: lastWeekSec},
  ];
  return targets.find(({seconds}) => seconds > 0) ?? null;
};
