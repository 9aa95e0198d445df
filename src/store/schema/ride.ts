import {integer, real, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import type {RidePhase} from '../../training/ride/ride';
import type {Span} from '../../training/ride/ridingTime';
import type {Pause} from '../../training/samples';

/** The one unsaved ride. It is no record: nothing counts or uploads it, and it outlives its horse. */
export const unsavedRide = sqliteTable('unsavedRide', {
  id: text().primaryKey(),
  horseId: text().notNull(),
  indoor: integer({mode: 'boolean'}).notNull(),
  startAt: integer().notNull(),
  utcOffsetMin: integer().notNull(),
  phase: text().$type<RidePhase>().notNull(),
  pauses: text({mode: 'json'}).$type<Pause[]>().notNull(),
  stoppedT: integer().notNull(),
  trim: text({mode: 'json'}).$type<Span>(),
  /** The last second at which the recorder is known to have run. */
  aliveT: integer().notNull(),
});

/** Its fixes before the filter, which holds some back until it has seen what follows. */
export const unsavedFixes = sqliteTable('unsavedFixes', {
  t: real().notNull(),
  lat: real().notNull(),
  lon: real().notNull(),
  accuracyM: real(),
});

export const unsavedPulses = sqliteTable('unsavedPulses', {
  t: integer().primaryKey(),
  bpm: integer().notNull(),
});
