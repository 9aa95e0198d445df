import {inArray} from 'drizzle-orm';
import type {RecordType} from '../schema/records';
import {skipped} from '../schema/sync';
import type {Db} from '../Store';

type Skipped = typeof skipped.$inferSelect;

export const getSkipped = (db: Db): Promise<Skipped[]> =>
  db.select().from(skipped);

/** Notes which of the paths just pulled were unreadable, and tells whether any is news. */
export const noteSkipped = async (
  db: Db,
  type: RecordType,
  pulled: string[],
  unreadable: string[],
): Promise<boolean> => {
  const amongPulled = inArray(skipped.path, pulled);
  const known = await db.select().from(skipped).where(amongPulled);
  if (known.length > 0) {
    await db.delete(skipped).where(amongPulled);
  }
  if (unreadable.length > 0) {
    await db.insert(skipped).values(unreadable.map(path => ({path, type})));
  }
  return unreadable.some(path => known.every(row => row.path !== path));
};
