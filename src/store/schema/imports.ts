import {index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import type {Session} from '../../training/records/session';
import {bytes} from './columns';
import {horses, sessions} from './records';

/** The imports made on this phone, kept so that each can be undone. They do not sync. */
export const imports = sqliteTable('imports', {
  id: text().primaryKey(),
  horseId: text()
    .notNull()
    .references(() => horses.id, {onDelete: 'cascade'}),
  importedAt: integer().notNull(),
  firstFileName: text().notNull(),
  fileCount: integer().notNull(),
});

export const importedSessions = sqliteTable(
  'importedSessions',
  {
    sessionId: text()
      .primaryKey()
      .references(() => sessions.id, {onDelete: 'cascade'}),
    importId: text()
      .notNull()
      .references(() => imports.id, {onDelete: 'cascade'}),
    fingerprint: text().notNull(),
  },
  table => [
    index('importedSessions_by_import').on(table.importId),
    index('importedSessions_by_fingerprint').on(table.fingerprint),
  ],
);

/**
 * Imported sessions that gave way to a twin, which another phone imported and uploaded first.
 * They are in no log, and are kept in case that phone undoes its import.
 */
export const spares = sqliteTable(
  'spares',
  {
    id: text().primaryKey(),
    twinId: text()
      .notNull()
      .unique()
      .references(() => sessions.id, {onDelete: 'cascade'}),
    importId: text()
      .notNull()
      .references(() => imports.id, {onDelete: 'cascade'}),
    session: text({mode: 'json'}).$type<Session>().notNull(),
    track: bytes(),
    heart: bytes(),
  },
  table => [index('spares_by_import').on(table.importId)],
);
