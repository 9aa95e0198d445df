import {shiftDay, weekOf} from '../../training/days';
import type {Day} from '../../training/days';
import type {Ranking} from '../../training/insights/ranking';
import {overdueWindow, plannedSeconds} from '../../training/schedule/planState';
import type {LinkedPlan} from '../../training/schedule/planState';
import {weekTarget} from '../../training/schedule/weekTarget';
import type {WeekTarget} from '../../training/schedule/weekTarget';
import {totalsIn} from '../../training/totals';
import type {RangeTotals} from '../../training/totals';
import {getRunningGoals, trackGoals} from '../goals';
import type {TrackedGoal} from '../goals';
import {getNextPlans, getOpenPlans, getPlans} from '../plans';
import type {Db} from '../Store';
import {getRanking} from './insights';
import {getDayTotals, getLastTrainingDay} from './totals';

const NEXT_PLANS = 3;

export type Overview = {
  /** Null for a horse with no sessions. */
  lastDay: Day | null;
  /** This week's. */
  totals: RangeTotals;
  target: WeekTarget | null;
  nextPlans: LinkedPlan[];
  overduePlans: number;
  goals: TrackedGoal[];
  ranking: Ranking;
};

/** Horse Home's figures. Its list of sessions is read apart, since each upload refreshes that. */
export const getOverview = async (
  db: Db,
  horseId: string,
  today: Day,
): Promise<Overview> => {
  const week = weekOf(today);
  const lastWeek = weekOf(shiftDay(today, -7));
  const days = await getDayTotals(db, horseId, {
    from: lastWeek.from,
    to: week.to,
  });
  const goals = await getRunningGoals(db, horseId, today);
  return {
    lastDay: await getLastTrainingDay(db, horseId),
    totals: totalsIn(days, week),
    target: weekTarget(
      goals,
      plannedSeconds(await getPlans(db, horseId, week)),
      totalsIn(days, lastWeek).durationSec,
    ),
    nextPlans: await getNextPlans(db, horseId, today, NEXT_PLANS),
    overduePlans: (await getOpenPlans(db, horseId, overdueWindow(today)))
      .length,
    goals: await trackGoals(db, goals, today),
    ranking: await getRanking(db, horseId, null, today),
  };
};
