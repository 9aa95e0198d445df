import pLimit from 'p-limit';
import type {Cloud} from '../../cloud/Cloud';
import type {Stop} from '../../device/Clock';
import type {Phone} from '../../device/Phone';
import type {Store} from '../../store/Store';
import {getArrivals} from '../../store/sync/arrivals';
import {getContact} from '../../store/sync/contact';
import {retryRefused} from '../../store/sync/refused';
import type {RefusedKey, RefusedWork} from '../../store/sync/refused';
import {differingFields} from '../../training/records/differences';
import type {PackedSamples} from '../../training/samples';
import {observed} from '../Observed';
import type {Observed} from '../Observed';
import {fetchSamples} from './downloads';
import type {SampledSession} from './downloads';
import {keepInSync} from './keepInSync';
import {createLap} from './lap';
import type {Link} from './Link';
import {createPuller} from './puller';
import {discardRefused, rereadSkipped} from './remedies';
import {downloadOf, FIRST_STATUS, statusAfter} from './status';
import type {SyncStatus} from './status';

/** Moves one account's records between its store and the server. Calls fail with a `PlainError`. */
export interface Sync {
  status: Observed<SyncStatus>;
  /** Resolves when all that can be uploaded has been, and all the server's news is stored. */
  syncNow(): Promise<void>;
  /** From the store, or else from the server, after which they stay. */
  fetchSamples(session: SampledSession): Promise<PackedSamples>;
  retry(refused: RefusedKey): Promise<void>;
  /** Goes back to what the server has. */
  discard(refused: RefusedWork): Promise<void>;
  rereadSkipped(): Promise<void>;
  /** From now on syncs by itself. Without this there are no timers or listeners. */
  start(phone: Pick<Phone, 'watchOnline' | 'onForeground'>): void;
  /** Final. Resolves when nothing more will be written to the store. */
  stop(): Promise<void>;
}

export const createSync = (
  store: Store,
  cloud: Pick<Cloud, 'serverFor'>,
  report: Link['report'] = () => undefined,
): Sync => {
  const link = {store, server: cloud.serverFor(store.userId), report};
  const status = observed(FIRST_STATUS);
  const show = (change: Partial<SyncStatus>): void => {
    const next = {...status.get(), ...change};
    if (differingFields(next, status.get()).length > 0) {
      status.set(next);
    }
  };
  const showFailure = (error: unknown): void => show(statusAfter(error));
  const puller = createPuller(link);
  const lap = createLap(link, puller, show);
  const inTurn = pLimit(1);
  let keeper: ReturnType<typeof keepInSync> | undefined;
  let stopWatching: Stop | undefined;
  let running: Promise<void> | null = null;
  let asked = false;
  let thorough = false;
  let stopped = false;

  const nextLap = async (): Promise<boolean> => {
    if (thorough) {
      puller.doubt();
    }
    asked = thorough = false;
    return !stopped && lap();
  };

  const runLaps = async (): Promise<void> => {
    let more = true;
    while (more || asked) {
      try {
        more = await inTurn(nextLap);
      } catch (error) {
        // A reconnect or a save during the failed lap earns another at once.
        thorough = true;
        if (!asked) {
          running = null;
          showFailure(error);
          keeper?.failed();
          throw error;
        }
      }
    }
    running = null;
    show({state: 'synced'});
    keeper?.succeeded();
  };

  const run = (): Promise<void> => {
    asked = true;
    return (running ??= runLaps());
  };
  const syncNow = (): Promise<void> => {
    thorough = true;
    return run();
  };

  return {
    status,
    syncNow,
    fetchSamples: session => fetchSamples(link, session),
    retry: refused =>
      store.write(db => retryRefused(db, refused)).then(syncNow),
    discard: refused => inTurn(() => discardRefused(link, refused)),
    rereadSkipped: () => inTurn(() => rereadSkipped(link)),
    start: phone => {
      store
        .read(getContact)
        .then(
          ({pulledAt}) => show({horsesKnown: pulledAt !== null}),
          showFailure,
        );
      stopWatching = store.watch(
        getArrivals,
        arrivals => show({download: downloadOf(arrivals, status.get())}),
        showFailure,
      );
      keeper = keepInSync(link, phone, puller, {run, syncNow});
    },
    stop: () => {
      stopped = true;
      stopWatching?.();
      keeper?.stop();
      keeper = undefined;
      link.server.close();
      return inTurn(() => undefined);
    },
  };
};
