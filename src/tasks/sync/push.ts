import {unlessDenied} from '../../cloud/Server';
import type {Change} from '../../store/sync/outbox';
import {hasUnstampedChanges, stampChanges} from '../../store/sync/stamps';
import {
  confirmChanges,
  isStillReady,
  refuseChange,
} from '../../store/sync/uploads';
import {PlainError} from '../../training/PlainError';
import {measureClock} from './account';
import {accountFeeds, profileFeed} from './feeds';
import {createImportTurns} from './importTurns';
import type {Link} from './Link';
import type {Puller} from './puller';
import {receive} from './receive';
import {knownRefusal, REFUSAL_NOTICES} from './refusals';
import {inBatches, readWave} from './waves';
import type {Parcel} from './waves';

/** Uploads the next changes, and tells whether there were any. */
type Push = () => Promise<boolean>;

const holdsImports = (parcels: Parcel[]): boolean =>
  parcels.some(({imported}) => imported);

export const createPush = (link: Link, puller: Puller): Push => {
  const {store, server, report} = link;
  const refusedOnce = new Set<number>();
  const turns = createImportTurns(link, puller);

  const nextWave = async (): Promise<Parcel[]> => {
    const stamped = await store.read(async db =>
      (await hasUnstampedChanges(db)) ? null : readWave(db),
    );
    if (stamped) {
      return stamped;
    }
    const offsetMs = await measureClock(link);
    return store.write(async db => {
      await stampChanges(db, offsetMs);
      return readWave(db);
    });
  };

  /** The rules give no reason, so the account and the record are read back to find one. */
  const explain = async ({change, path}: Parcel): Promise<void> => {
    const feeds = accountFeeds(store.userId);
    puller.doubt(feeds);
    await puller.pullDue(feeds);
    const found = await server.get(path).catch(unlessDenied);
    await receive(link, change.type, found ? [found] : []);

    const refusal = await store.write(async db => {
      if (change.deleted && found === null) {
        await confirmChanges(db, [change]);
      }
      if (!(await isStillReady(db, change))) {
        return null;
      }
      // What was just read may have mended the record, so it gets a second try.
      const reason =
        (await knownRefusal(db, change.type, change.horseId ?? change.id)) ??
        (refusedOnce.delete(change.change) ? 'denied' : null);
      if (reason) {
        await refuseChange(db, change, reason);
      } else {
        refusedOnce.add(change.change);
      }
      return reason;
    });
    if (refusal) {
      report(new PlainError(REFUSAL_NOTICES[refusal]));
    }
  };

  /** Whether another phone's imports have just arrived, which may have taken these parcels' place. */
  const isOvertaken = async (parcels: Parcel[]): Promise<boolean> =>
    holdsImports(parcels) && turns.catchUp();

  /**
   * Notes in `sent` what the server took, and tells whether the wave can go on.
   * A refused batch is sent again one change at a time.
   */
  const send = async (batch: Parcel[], sent: Change[]): Promise<boolean> => {
    const taken = await (holdsImports(batch) ? turns : server)
      .commit(batch.map(({upload}) => upload))
      .then(() => true, unlessDenied);
    if (taken) {
      sent.push(...batch.map(({change}) => change));
    } else if (await isOvertaken(batch)) {
      return false;
    } else if (batch.length === 1) {
      await explain(batch[0]);
    } else {
      for (const parcel of batch) {
        const ready = await store.read(db => isStillReady(db, parcel.change));
        if (ready && !(await send([parcel], sent))) {
          return false;
        }
      }
    }
    return true;
  };

  return async () => {
    const wave = await nextWave();
    if (wave.length === 0) {
      return false;
    }
    if (await isOvertaken(wave)) {
      return true;
    }
    const sent: Change[] = [];
    try {
      for (const batch of inBatches(wave)) {
        if (!(await send(batch, sent))) {
          break;
        }
      }
    } finally {
      await store.write(db => confirmChanges(db, sent));
    }
    if (wave[0].change.type === 'horse') {
      puller.doubt([profileFeed(store.userId)]);
    }
    return true;
  };
};
