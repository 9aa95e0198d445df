import {and, eq, gt, inArray, ne} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import type {Day} from '../training/days';
import type {Draft} from '../training/records/fields';
import {OPEN} from '../training/records/plan';
import type {Plan} from '../training/records/plan';
import {
  following,
  weeklySeries,
  withDetails,
} from '../training/schedule/series';
import type {SeriesChoice} from '../training/schedule/series';
import {deleteRecords, saveRecords} from './records';
import {plans} from './schema/records';
import type {Db} from './Store';

const changePlans = async (
  db: Db,
  where: SQL,
  changes: Partial<Plan>,
): Promise<void> => {
  const stored = await db.select().from(plans).where(where);
  await saveRecords(
    db,
    'plan',
    stored.map(plan => ({...plan, ...changes})),
  );
};

/** A plan, and those after it in its series that are not done. */
export type PlanInSeries = {plan: Plan; later: Plan[]};

export const getPlanInSeries = async (
  db: Db,
  planId: string,
): Promise<PlanInSeries | null> => {
  const plan = await db.select().from(plans).where(eq(plans.id, planId)).get();
  if (!plan?.seriesId) {
    return plan ? {plan, later: []} : null;
  }
  const follows = and(
    eq(plans.horseId, plan.horseId),
    gt(plans.day, plan.day),
    eq(plans.seriesId, plan.seriesId),
    ne(plans.status, 'done'),
  );
  return {plan, later: await db.select().from(plans).where(follows)};
};

/** Saves a plan's details. Whether it is done or skipped stays as stored. */
export const savePlan = async (
  db: Db,
  draft: Draft<Plan>,
  {repeat, laterToo}: SeriesChoice = {},
): Promise<void> => {
  const stored = await getPlanInSeries(db, draft.id);
  const plan = stored ? withDetails(stored.plan, draft) : draft;
  const later =
    stored && laterToo
      ? stored.later.map(next => following(next, stored.plan, plan))
      : [];
  await saveRecords(
    db,
    'plan',
    repeat ? weeklySeries(plan, repeat) : [plan, ...later],
  );
};

/** Marks a plan done. A session fulfils one plan, so any other that held it reopens. */
export const linkPlan = async (
  db: Db,
  planId: string,
  sessionId: string,
): Promise<void> => {
  await changePlans(db, eq(plans.sessionId, sessionId), OPEN);
  await changePlans(db, eq(plans.id, planId), {status: 'done', sessionId});
};

export const reopenPlan = (db: Db, planId: string): Promise<void> =>
  changePlans(db, eq(plans.id, planId), OPEN);

export const skipPlans = (db: Db, planIds: string[]): Promise<void> =>
  changePlans(db, inArray(plans.id, planIds), {
    status: 'skipped',
    sessionId: null,
  });

/** A skipped plan that gets a new day is planned again. */
export const movePlan = (db: Db, planId: string, day: Day): Promise<void> =>
  changePlans(db, eq(plans.id, planId), {...OPEN, day});

export const deletePlans = (db: Db, doomed: Plan[]): Promise<void> =>
  deleteRecords(db, 'plan', doomed);
