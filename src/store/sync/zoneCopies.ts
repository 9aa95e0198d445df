import {and, eq, ne, not, sql} from 'drizzle-orm';
import type {Horse} from '../../training/records/horse';
import {horses, profiles} from '../schema/records';
import type {Db} from '../Store';
import {isUnsynced} from './unsynced';

/** The account's horses whose copy of its zone limits is out of date on the server. */
export const getWantedZoneCopies = (
  db: Db,
): Promise<Pick<Horse, 'id' | 'zoneLimits'>[]> =>
  db
    .select({id: horses.id, zoneLimits: profiles.zoneLimits})
    .from(horses)
    .innerJoin(profiles, eq(profiles.id, horses.ownerId))
    .where(
      and(
        ne(horses.zoneLimits, profiles.zoneLimits),
        not(isUnsynced(db, 'profile')),
        sql`${horses.id} in (select value from json_each(${profiles.horseIds}))`,
      ),
    );

export const putZoneCopy = async (
  db: Db,
  {id, zoneLimits}: Pick<Horse, 'id' | 'zoneLimits'>,
): Promise<void> => {
  await db.update(horses).set({zoneLimits}).where(eq(horses.id, id));
};
