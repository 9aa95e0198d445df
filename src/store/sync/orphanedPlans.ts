import {and, eq, getTableColumns, not} from 'drizzle-orm';
import {OPEN} from '../../training/records/plan';
import type {Plan} from '../../training/records/plan';
import {putRecords} from '../records';
import {plans} from '../schema/records';
import {tombstones} from '../schema/sync';
import {inSlices} from '../sqlite/slices';
import type {Db} from '../Store';
import {queueEdits} from './outbox';
import {isUnsynced} from './unsynced';

/**
 * Reopens the plans that one phone linked to a session that another deleted, and tells whether
 * there were any. The stamp is the lowest that wins, so any edit by the rider wins over it.
 */
export const reopenOrphanedPlans = async (db: Db): Promise<boolean> => {
  const orphaned = await db
    .select(getTableColumns(plans))
    .from(plans)
    .innerJoin(tombstones, eq(tombstones.id, plans.sessionId))
    .where(
      and(
        eq(tombstones.type, 'session'),
        eq(plans.ownerId, db.userId),
        not(isUnsynced(db, 'plan')),
      ),
    );
  await inSlices(orphaned, async slice => {
    const reopened = slice.map((plan): Plan => ({
      ...plan,
      ...OPEN,
      updatedAt: plan.updatedAt + 1,
    }));
    await putRecords(db, 'plan', reopened);
    const replaced = new Map(slice.map(plan => [plan.id, plan]));
    await queueEdits(db, 'plan', reopened, replaced, null);
  });
  return orphaned.length > 0;
};
