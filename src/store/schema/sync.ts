import {
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import type {RecordType} from './records';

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
    /** Why the server refused it, if it did. */
    refusal: text(),
  },
  table => [uniqueIndex('outbox_by_record').on(table.type, table.id)],
);

/** Deleted records. A delete is final, so none of these is ever stored again. */
export const tombstones = sqliteTable(
  'tombstones',
  {type: text().$type<RecordType>().notNull(), id: text().notNull()},
  table => [primaryKey({columns: [table.type, table.id]})],
);
