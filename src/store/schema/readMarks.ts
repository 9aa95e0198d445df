import {integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';

/** The recent sessions and comments that were read on this phone. They do not sync. */
export const readMarks = sqliteTable('readMarks', {
  id: text().primaryKey(),
  readAt: integer().notNull(),
});
