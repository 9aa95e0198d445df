import {index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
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
  },
  table => [index('importedSessions_by_import').on(table.importId)],
);
