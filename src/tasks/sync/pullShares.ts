import type {Selection, ServerDocument} from '../../cloud/Server';
import {getStableRecords} from '../../store/horses';
import {putRecords} from '../../store/records';
import type {Db} from '../../store/Store';
import {getServerNow} from '../../store/sync/contact';
import {idsOf} from '../../store/sync/outbox';
import {getForeignHorseIds, removeRecords} from '../../store/sync/removals';
import {isSharePaused, isViewing} from '../../training/premium';
import {blankHorse} from '../../training/records/horse';
import type {Link} from './Link';
import {receive} from './receive';

/** The server deletes shares outright, so its answer is the whole set. */
export const pullShares = async (
  link: Link,
  selection: Selection,
): Promise<ServerDocument[]> => {
  const documents = await link.server.listWhole(selection);
  const {ownerId, viewerId} = selection.equal;
  await receive(link, 'share', documents, async db => {
    const gone = (await getStableRecords(db)).shares.filter(
      share =>
        (share.ownerId === ownerId || share.viewerId === viewerId) &&
        documents.every(({id}) => id !== share.id),
    );
    await removeRecords(db, 'share', idsOf(gone));
  });
  return documents;
};

/**
 * Removes the logs that are no longer shared. A paused horse that this phone has
 * never read gets a record with its name alone, so that it can be listed.
 */
export const matchHorsesToShares = async (db: Db): Promise<void> => {
  const {horses, shares} = await getStableRecords(db);
  const viewed = shares.filter(share => isViewing(share, db.userId));
  const ended = (await getForeignHorseIds(db)).filter(id =>
    viewed.every(({horseId}) => horseId !== id),
  );
  await removeRecords(db, 'horse', ended);

  const now = await getServerNow(db);
  const unread = viewed.filter(
    share =>
      isSharePaused(share, now) && horses.every(({id}) => id !== share.horseId),
  );
  await putRecords(
    db,
    'horse',
    unread.map(({horseId, horseName, ownerId}) => ({
      ...blankHorse(horseId, 0),
      name: horseName,
      ownerId,
      updatedAt: 0,
    })),
  );
};
