import {
  and,
  count,
  desc,
  eq,
  inArray,
  isNull,
  max,
  ne,
  notExists,
} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import {alias} from 'drizzle-orm/sqlite-core';
import {comments} from '../schema/records';
import type {RecordType} from '../schema/records';
import {outbox} from '../schema/sync';
import type {Refusal} from '../schema/sync';
import type {Db} from '../Store';
import type {Change} from './outbox';

const READY = isNull(outbox.refusal);

const itsSessionIsSynced = (db: Db): SQL => {
  const ofSession = alias(outbox, 'ofSession');
  return notExists(
    db
      .select({id: comments.id})
      .from(comments)
      .innerJoin(ofSession, eq(ofSession.id, comments.sessionId))
      .where(and(eq(comments.id, outbox.id), eq(ofSession.type, 'session'))),
  );
};

/** The newest first, so that a ride does not wait behind a long import. */
export const getReadyChanges = (
  db: Db,
  type: RecordType,
  limit: number,
): Promise<Change[]> =>
  db
    .select()
    .from(outbox)
    .where(
      and(
        READY,
        eq(outbox.type, type),
        type === 'comment' ? itsSessionIsSynced(db) : undefined,
      ),
    )
    .orderBy(desc(outbox.change))
    .limit(limit);

export const isStillReady = async (
  db: Db,
  {change}: Change,
): Promise<boolean> =>
  (await db.$count(outbox, and(READY, eq(outbox.change, change)))) > 0;

/** A record that was edited meanwhile has a new change, which stays. */
export const confirmChanges = async (db: Db, sent: Change[]): Promise<void> => {
  const numbers = sent.map(({change}) => change);
  await db.delete(outbox).where(inArray(outbox.change, numbers));
};

/** A reason that lies with the horse holds for all that waits under it, which need not be tried. */
export const refuseChange = async (
  db: Db,
  {change, id, horseId}: Change,
  refusal: Refusal,
): Promise<void> => {
  await db.update(outbox).set({refusal}).where(eq(outbox.change, change));
  if (refusal === 'lapsed' || refusal === 'noHorse') {
    await db
      .update(outbox)
      .set({refusal})
      .where(
        and(eq(outbox.horseId, horseId ?? id), ne(outbox.type, 'comment')),
      );
  }
};

/** Grows with each save or delete. */
export const getLatestChange = async (db: Db): Promise<number> =>
  (
    await db
      .select({latest: max(outbox.change)})
      .from(outbox)
      .get()
  )?.latest ?? 0;

export type TypeCount = {type: RecordType; count: number};

/** The changes that only wait for their turn or for a network. */
export const countWaiting = (db: Db): Promise<TypeCount[]> =>
  db
    .select({type: outbox.type, count: count()})
    .from(outbox)
    .where(READY)
    .groupBy(outbox.type);
