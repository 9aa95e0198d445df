import type {Selection, ServerDocument} from '../../cloud/Server';
import type {Backfill} from '../../store/schema/sync';
import {putCursor} from '../../store/sync/cursors';
import type {Cursor} from '../../store/sync/cursors';
import type {Feed} from './feeds';
import type {Link} from './Link';
import {receive} from './receive';

/** Small enough that reading one does not hold up the screens. */
const PAGE_SIZE = 200;

/** A write gets its time when it starts, and may show up this much later. */
const SLOWEST_WRITE_MS = 60_000;

const NO_SESSIONS: Backfill = {
  after: null,
  done: 0,
  total: 0,
  someUndated: false,
};

/** The server time from which the changes behind the cursor can be read again for good. */
export const settlesAt = (cursor: Cursor | undefined): number =>
  !cursor || cursor.doubtFrom === null
    ? Infinity
    : Math.ceil(cursor.syncedAt / 1000) + SLOWEST_WRITE_MS;

const advanced = (
  cursor: Cursor,
  {syncedAt, path}: ServerDocument,
  now: number,
): Cursor => {
  const certainUpTo = (now - SLOWEST_WRITE_MS) * 1000;
  const newDoubt =
    syncedAt > certainUpTo ? Math.max(cursor.syncedAt, certainUpTo) : null;
  return {...cursor, syncedAt, path, doubtFrom: cursor.doubtFrom ?? newDoubt};
};

/** Sessions start at the latest change, and those before it come by backfill, the newest first. */
const openCursor = async (
  link: Link,
  {key, type, horseId}: Feed,
  selection: Selection,
  now: number,
): Promise<Cursor> => {
  const {server} = link;
  const latest = type === 'session' && (await server.latestChange(selection));
  let cursor: Cursor = {
    feed: key,
    horseId,
    syncedAt: 0,
    path: null,
    doubtFrom: null,
    // Even an empty log has one, since its end tells that the goals and plans have come too.
    backfill: type === 'session' ? NO_SESSIONS : null,
  };
  if (latest) {
    const backfill = {
      ...NO_SESSIONS,
      ...(await server.countSessions(selection)),
    };
    cursor = {...advanced(cursor, latest, now), backfill};
  }
  await link.store.write(db => putCursor(db, cursor));
  return cursor;
};

/** Pulls what changed after the cursor, and gives the new one. `now` is server time. */
export const pullChanges = async (
  link: Link,
  feed: Feed,
  selection: Selection,
  stored: Cursor | undefined,
  now: number,
): Promise<Cursor> => {
  let cursor = stored ?? (await openCursor(link, feed, selection, now));
  const {doubtFrom} = cursor;
  if (doubtFrom !== null && settlesAt(cursor) <= now) {
    cursor = {...cursor, syncedAt: doubtFrom, path: null, doubtFrom: null};
    await link.store.write(db => putCursor(db, cursor));
  }
  for (;;) {
    const page = await link.server.listChanges(selection, cursor, PAGE_SIZE);
    const last = page.at(-1);
    if (last) {
      const next = advanced(cursor, last, now);
      await receive(link, feed.type, page, db => putCursor(db, next));
      cursor = next;
    }
    if (page.length < PAGE_SIZE) {
      return cursor;
    }
  }
};

/** Pulls one more page of the sessions that a log had before this phone first saw it. */
export const pullOlderSessions = async (
  link: Link,
  selection: Selection,
  cursor: Cursor,
  {after, done, total, someUndated}: Backfill,
): Promise<void> => {
  const page = await link.server.listSessions(selection, after, PAGE_SIZE);
  const last = page.at(PAGE_SIZE - 1);
  const backfill = last
    ? {
        after: {startAt: Number(last.fields.startAt), id: last.id},
        done: Math.min(total, done + page.length),
        total,
        someUndated,
      }
    : null;
  // Only reading every change finds the undated ones, which are then reported as skipped.
  const doubtFrom = someUndated && !last ? 0 : cursor.doubtFrom;
  await receive(link, 'session', page, db =>
    putCursor(db, {...cursor, backfill, doubtFrom}),
  );
};
