import {and, between, count, eq, gte, isNull, lte, or, sql} from 'drizzle-orm';
import type {SQL, SQLWrapper} from 'drizzle-orm';
import type {Day, DayRange} from '../training/days';
import {countedDays} from '../training/goals/periods';
import {progressOf, recordOf} from '../training/goals/progress';
import type {GoalRecord, Progress, Tally} from '../training/goals/progress';
import type {Draft} from '../training/records/fields';
import type {Goal} from '../training/records/goal';
import {deleteRecords, saveRecords} from './records';
import {total} from './reports/totals';
import {goals, sessions} from './schema/records';
import type {Db} from './Store';

export type TrackedGoal = {goal: Goal; progress: Progress};

const measureOf = ({type, aspect}: Goal): SQLWrapper => {
  if (aspect !== null) {
    return sql`json_extract(${sessions.ratings}, ${`$."${aspect}"`})`;
  }
  return type === 'distanceKm' ? sessions.distanceM : sessions.durationSec;
};

/** One tally for each range of days, in their order. */
const getTallies = (db: Db, goal: Goal, ranges: DayRange[]): Promise<Tally[]> =>
  db
    .select({sum: total(measureOf(goal)), count: count(measureOf(goal))})
    .from(sql`json_each(${JSON.stringify(ranges)}) as days`)
    .leftJoin(
      sessions,
      and(
        eq(sessions.horseId, goal.horseId),
        between(
          sessions.day,
          sql`days.value ->> 'from'`,
          sql`days.value ->> 'to'`,
        ),
        // A unary plus keeps SQLite off `sessions_by_discipline`, which lacks the amounts.
        goal.discipline
          ? eq(sql`+${sessions.discipline}`, goal.discipline)
          : undefined,
      ),
    )
    .groupBy(sql`days.rowid`)
    .orderBy(sql`days.rowid`);

const findGoals = (db: Db, where: SQL | undefined): Promise<Goal[]> =>
  db
    .select()
    .from(goals)
    .where(where)
    .orderBy(goals.startDay, goals.type, goals.id);

export const trackGoals = (
  db: Db,
  found: Goal[],
  today: Day,
): Promise<TrackedGoal[]> =>
  Promise.all(
    found.map(async goal => {
      const [tally] = await getTallies(db, goal, countedDays(goal, today, 1));
      return {goal, progress: progressOf(goal, tally, today)};
    }),
  );

export const getGoal = async (db: Db, goalId: string): Promise<Goal | null> =>
  (await findGoals(db, eq(goals.id, goalId)))[0] ?? null;

export const getTrackedGoals = async (
  db: Db,
  horseId: string,
  today: Day,
): Promise<TrackedGoal[]> =>
  trackGoals(db, await findGoals(db, eq(goals.horseId, horseId)), today);

/** The goals that have begun, and are neither past their deadline nor archived. */
export const getRunningGoals = (
  db: Db,
  horseId: string,
  today: Day,
): Promise<Goal[]> =>
  findGoals(
    db,
    and(
      eq(goals.horseId, horseId),
      eq(goals.archived, false),
      lte(goals.startDay, today),
      or(isNull(goals.deadline), gte(goals.deadline, today)),
    ),
  );

/** Reads every period since the goal began, so only the Goals screen asks for it. */
export const getGoalRecord = async (
  db: Db,
  goal: Goal,
  today: Day,
): Promise<GoalRecord | null> =>
  recordOf(goal, await getTallies(db, goal, countedDays(goal, today)), today);

export const saveGoal = (db: Db, goal: Draft<Goal>): Promise<void> =>
  saveRecords(db, 'goal', [goal]);

export const deleteGoal = (db: Db, goal: Draft<Goal>): Promise<void> =>
  deleteRecords(db, 'goal', [goal]);
