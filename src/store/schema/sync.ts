import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import type {RecordType} from './records';

/**
 * Why the server refused a change: its horse is read-only since Premium `lapsed`,
 * the server has `noHorse` for it, a comment's writer has `noAccess` to the log,
 * or it was `denied` for no reason that the phone can tell.
 */
export type Refusal = 'lapsed' | 'noHorse' | 'noAccess' | 'denied';

/** A row for each record whose latest change the server has not confirmed. */
export const outbox = sqliteTable(
  'outbox',
  {
    /** New with each change, so that a push confirms only the change that it sent. */
    change: integer().primaryKey({autoIncrement: true}),
    type: text().$type<RecordType>().notNull(),
    id: text().notNull(),
    horseId: text(),
    deleted: integer({mode: 'boolean'}).notNull(),
    /** Whether a delete is that of an undone import. */
    undone: integer({mode: 'boolean'}).notNull().default(false),
    /** When it was made, on the phone's clock. Null once the record is stamped in server time. */
    changedAt: integer(),
    /** The stamp of the last version that the server may have. 0 if it can have none. */
    baseAt: integer().notNull().default(0),
    /** The fields changed since the server last confirmed the record. Null for a new record. */
    fields: text({mode: 'json'}).$type<string[]>(),
    refusal: text().$type<Refusal>(),
  },
  table => [
    uniqueIndex('outbox_by_record').on(table.type, table.id),
    index('outbox_by_turn').on(table.refusal, table.type),
    index('outbox_by_time').on(table.changedAt),
  ],
);

/** Deleted records. A delete is final, so none of these is ever stored again. */
export const tombstones = sqliteTable(
  'tombstones',
  {type: text().$type<RecordType>().notNull(), id: text().notNull()},
  table => [primaryKey({columns: [table.type, table.id]})],
);

/** How far the first pull of a log has come, from its newest session towards its oldest. */
export type Backfill = {
  after: {startAt: number; id: string} | null;
  done: number;
  total: number;
  someUndated: boolean;
};

/** How far each feed of changes has been pulled. Times are the server's, in microseconds. */
export const cursors = sqliteTable('cursors', {
  feed: text().primaryKey(),
  /** Set for the feeds of another rider's horse. */
  horseId: text(),
  syncedAt: integer().notNull(),
  path: text(),
  /** From here on, a slow write may have landed behind the cursor. */
  doubtFrom: integer(),
  backfill: text({mode: 'json'}).$type<Backfill>(),
});

/** The server's documents that this app could not read. */
export const skipped = sqliteTable('skipped', {
  path: text().primaryKey(),
  type: text().$type<RecordType>().notNull(),
});

/** One row: what this phone last learnt from the server. */
export const contact = sqliteTable('contact', {
  id: integer().primaryKey(),
  /** How far the server's clock is ahead of the phone's. */
  offsetMs: integer().notNull(),
  /** When that was measured, in server time. */
  measuredAt: integer().notNull(),
  /** When every feed was last pulled, on the phone's clock. */
  pulledAt: integer(),
});
