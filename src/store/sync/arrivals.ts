import {readableHorseIds, stableOf} from '../../training/premium';
import {getStableRecords} from '../horses';
import type {Db} from '../Store';
import {getServerNow} from './contact';
import {feedKey, getCursors} from './cursors';

/** A log that this phone has only in part. Its sessions number 0 until the server has counted them. */
export type Arrival = {
  /** The account's own horses share one log. */
  own: boolean;
  horseIds: string[];
  done: number;
  total: number;
};

const UNCOUNTED = {done: 0, total: 0};

/** A first pull brings a log's older sessions last, so the log is whole once they have come. */
export const getArrivals = async (db: Db): Promise<Arrival[]> => {
  const {profile, horses, shares} = await getStableRecords(db);
  const stable = stableOf(horses, shares, profile, await getServerNow(db));
  const sharedIds = readableHorseIds(stable.filter(({share}) => share));
  const cursors = await getCursors(db);
  return [null, ...sharedIds].flatMap(sharedId => {
    const horseIds = sharedId ? [sharedId] : profile.horseIds;
    const cursor = cursors.get(feedKey('session', sharedId));
    const count = cursor ? cursor.backfill : UNCOUNTED;
    return count && horseIds.length > 0
      ? {own: !sharedId, horseIds, done: count.done, total: count.total}
      : [];
  });
};

export const isOwnLogArriving = async (db: Db): Promise<boolean> =>
  (await getArrivals(db)).some(({own}) => own);
