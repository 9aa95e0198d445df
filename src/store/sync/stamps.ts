import {and, eq, isNotNull, ne, sql} from 'drizzle-orm';
import {RECORD_TABLES} from '../schema/records';
import {outbox} from '../schema/sync';
import type {Db} from '../Store';
import {getContact, updateContact} from './contact';

const UNSTAMPED = isNotNull(outbox.changedAt);

export const hasUnstampedChanges = async (db: Db): Promise<boolean> =>
  (
    await db
      .select({at: outbox.changedAt})
      .from(outbox)
      .where(UNSTAMPED)
      .limit(1)
  ).length > 0;

/**
 * Gives the waiting edits their final `updatedAt`, in server time. Each was made between the
 * last measuring of the clock and this one. If the new offset puts it elsewhere, the clock was
 * set after the edit, and the old offset applies.
 */
export const stampChanges = async (db: Db, offsetMs: number): Promise<void> => {
  const last = await getContact(db);
  const now = db.now() + offsetMs;
  const {changedAt, baseAt} = outbox;
  const madeAt = sql`${changedAt} + iif(${changedAt} + ${offsetMs} between ${last.measuredAt} and ${now}, ${offsetMs}, ${last.offsetMs})`;
  const updatedAt = sql`max(min(${madeAt}, ${now}), ${last.measuredAt}, ${baseAt} + 1)`;

  const types = await db
    .selectDistinct({type: outbox.type})
    .from(outbox)
    .where(UNSTAMPED);
  for (const {type} of types) {
    const table = RECORD_TABLES[type];
    await db
      .update(table)
      .set({updatedAt, ...(type === 'comment' && {createdAt: updatedAt})})
      .from(outbox)
      .where(
        and(
          UNSTAMPED,
          eq(outbox.type, type),
          eq(outbox.id, table.id),
          ne(table.updatedAt, updatedAt),
        ),
      );
  }
  if (types.length > 0) {
    await db.update(outbox).set({changedAt: null}).where(UNSTAMPED);
  }
  await updateContact(db, {offsetMs, measuredAt: now});
};
