import {eq} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import type {Plan} from '../training/records/plan';
import {saveRecords} from './records';
import {plans} from './schema/records';
import type {Db} from './Store';

const REOPENED = {status: 'planned', sessionId: null} as const;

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

/** Marks a plan done. A session fulfils one plan, so any other that held it reopens. */
export const linkPlan = async (
  db: Db,
  planId: string,
  sessionId: string,
): Promise<void> => {
  await changePlans(db, eq(plans.sessionId, sessionId), REOPENED);
  await changePlans(db, eq(plans.id, planId), {status: 'done', sessionId});
};
