import {count, eq, max, sql} from 'drizzle-orm';
import type {SQL, SQLWrapper} from 'drizzle-orm';
import type {Day, DayRange} from '../../training/days';
import type {DayTotals} from '../../training/totals';
import {sessions} from '../schema/records';
import {ofHorseIn} from '../sessions';
import type {Db} from '../Store';

/** A sum that is 0, not null, when there is nothing to add. */
export const total = (amount: SQLWrapper): SQL<number> =>
  sql<number>`total(${amount})`;

export const getDayTotals = (
  db: Db,
  horseId: string,
  range: DayRange,
): Promise<DayTotals[]> =>
  db
    .select({
      day: sessions.day,
      sessions: count(),
      durationSec: total(sessions.durationSec),
      distanceM: total(sessions.distanceM),
    })
    .from(sessions)
    .where(ofHorseIn(horseId, range))
    .groupBy(sessions.day);

/** Null for a horse with no sessions. */
export const getLastTrainingDay = async (
  db: Db,
  horseId: string,
): Promise<Day | null> => {
  const [{day}] = await db
    .select({day: max(sessions.day)})
    .from(sessions)
    .where(eq(sessions.horseId, horseId));
  return day;
};
