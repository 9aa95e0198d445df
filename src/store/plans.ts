import {
  and,
  between,
  eq,
  getTableColumns,
  gte,
  isNull,
  ne,
  notExists,
} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import type {Day, DayRange} from '../training/days';
import type {Plan} from '../training/records/plan';
import {closestFirst, linkWindow} from '../training/schedule/matching';
import type {LinkedPlan} from '../training/schedule/planState';
import {plans, sessions} from './schema/records';
import {findSessions, ofHorseIn} from './sessions';
import type {StoredSession} from './sessions';
import type {Db} from './Store';

const findPlans = (
  db: Db,
  where: SQL | undefined,
  limit: number = -1,
): Promise<LinkedPlan[]> =>
  db
    .select({
      ...getTableColumns(plans),
      session: {
        id: sessions.id,
        day: sessions.day,
        durationSec: sessions.durationSec,
      },
    })
    .from(plans)
    .leftJoin(
      sessions,
      and(
        eq(sessions.id, plans.sessionId),
        eq(sessions.horseId, plans.horseId),
      ),
    )
    .where(where)
    .orderBy(plans.day, plans.id)
    .limit(limit);

const plannedIn = (horseId: string, {from, to}: DayRange): SQL | undefined =>
  and(eq(plans.horseId, horseId), between(plans.day, from, to));

const isOpen = and(isNull(sessions.id), ne(plans.status, 'skipped'));

export const getPlan = async (
  db: Db,
  planId: string,
): Promise<LinkedPlan | null> =>
  (await findPlans(db, eq(plans.id, planId)))[0] ?? null;

export const getPlans = (
  db: Db,
  horseId: string,
  range: DayRange,
): Promise<LinkedPlan[]> => findPlans(db, plannedIn(horseId, range));

/** The planned training that is neither done nor skipped. */
export const getOpenPlans = (
  db: Db,
  horseId: string,
  range: DayRange,
): Promise<LinkedPlan[]> =>
  findPlans(
    db,
    and(plannedIn(horseId, range), eq(plans.kind, 'training'), isOpen),
  );

/** What is still to come, rest, farrier and vet days included. */
export const getNextPlans = (
  db: Db,
  horseId: string,
  today: Day,
  limit: number,
): Promise<LinkedPlan[]> =>
  findPlans(
    db,
    and(eq(plans.horseId, horseId), gte(plans.day, today), isOpen),
    limit,
  );

/** The sessions near a plan that fulfil no other, the likeliest first. */
export const getLinkableSessions = async (
  db: Db,
  plan: Plan,
): Promise<StoredSession[]> => {
  const itsPlan = db
    .select({id: plans.id})
    .from(plans)
    .where(eq(plans.sessionId, sessions.id));
  const near = ofHorseIn(plan.horseId, linkWindow(plan));
  return closestFirst(
    await findSessions(db, and(near, notExists(itsPlan))),
    plan,
  );
};
