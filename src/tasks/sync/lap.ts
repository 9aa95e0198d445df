import {getStableRecords} from '../../store/horses';
import type {Db} from '../../store/Store';
import {
  getContact,
  getServerNow,
  updateContact,
} from '../../store/sync/contact';
import {reopenOrphanedPlans} from '../../store/sync/orphanedPlans';
import {stampChanges} from '../../store/sync/stamps';
import {measureClock} from './account';
import {backfill} from './backfill';
import {fetchPhotos} from './downloads';
import {accountFeeds, logFeeds, othersFeeds} from './feeds';
import type {Feed} from './feeds';
import type {Link} from './Link';
import type {Puller} from './puller';
import {matchHorsesToShares} from './pullShares';
import {createPush} from './push';
import {reviewRefusals} from './refusals';
import type {SyncStatus} from './status';
import {copyZoneLimits} from './zoneCopies';

/** A short turn at each job of a sync, so that none starves another. Tells whether more is left. */
type Lap = () => Promise<boolean>;

export const getOthersFeeds = async (db: Db): Promise<Feed[]> =>
  othersFeeds(
    db.userId,
    (await getStableRecords(db)).shares,
    await getServerNow(db),
  );

export const createLap = (
  link: Link,
  puller: Puller,
  show: (status: Partial<SyncStatus>) => void,
): Lap => {
  const {store} = link;
  const push = createPush(link, puller);
  const ownLog = logFeeds(store.userId);
  let clockChecked = false;
  let followed: Feed[] = [];

  return async () => {
    if (!clockChecked) {
      const offsetMs = await measureClock(link);
      await store.write(db => stampChanges(db, offsetMs));
      clockChecked = true;
    }
    await puller.pullDue(accountFeeds(store.userId));
    show({state: 'syncing', failure: null});
    const others = await store.write(async db => {
      await matchHorsesToShares(db);
      await reviewRefusals(db);
      return getOthersFeeds(db);
    });
    // A log that has left the phone is due if it is shared again, though nothing in it changed.
    puller.doubt(
      followed.filter(({key}) => others.every(feed => feed.key !== key)),
    );
    followed = others;

    // Backfill brings no deletes, so nothing goes up until the cursors that will are in place.
    const {pulledAt} = await store.read(getContact);
    const pushed = pulledAt !== null && (await push());
    const feeds = [...ownLog, ...others];
    await puller.pullDue(pushed ? others : feeds);

    show({horsesKnown: true});
    const arrived = await backfill(link, feeds);
    if (pushed) {
      return true;
    }
    const reopened = await store.write(async db => {
      await updateContact(db, {pulledAt: db.now()});
      return reopenOrphanedPlans(db);
    });
    await copyZoneLimits(link);
    await fetchPhotos(link);
    return pulledAt === null || arrived || reopened;
  };
};
