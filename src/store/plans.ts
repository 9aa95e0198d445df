import {and, eq, getTableColumns, isNull, ne} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import type {Day} from '../training/days';
import type {LinkedPlan} from '../training/schedule/planState';
import {plans, sessions} from './schema/records';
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

const isOpen = and(isNull(sessions.id), ne(plans.status, 'skipped'));
const isTraining = eq(plans.kind, 'training');

/** The training planned for a day that is neither done nor skipped. */
export const getOpenPlans = (
  db: Db,
  horseId: string,
  day: Day,
): Promise<LinkedPlan[]> =>
  findPlans(
    db,
    and(eq(plans.horseId, horseId), eq(plans.day, day), isTraining, isOpen),
  );

export const getPlan = async (
  db: Db,
  planId: string,
): Promise<LinkedPlan | null> =>
  (await findPlans(db, eq(plans.id, planId)))[0] ?? null;
