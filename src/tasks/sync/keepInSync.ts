import type {Stop} from '../../device/Clock';
import type {Phone} from '../../device/Phone';
import {getServerNow} from '../../store/sync/contact';
import {getCursors} from '../../store/sync/cursors';
import {getLatestChange} from '../../store/sync/uploads';
import {accountFeeds, logFeeds, versionOf} from './feeds';
import type {Feed} from './feeds';
import {getOthersFeeds} from './lap';
import type {Link} from './Link';
import {settlesAt} from './pullChanges';
import type {Puller} from './puller';

const FIRST_WAIT_MS = 5000;
const LONGEST_WAIT_MS = 60_000;

type Runs = {
  /** Uploads, and pulls the feeds that have news. */
  run: () => Promise<void>;
  /** Uploads, and pulls every feed. */
  syncNow: () => Promise<void>;
};

type Keeper = {failed(): void; succeeded(): void; stop: Stop};

/** The status tells of a failure, and a retry follows. */
const ignore = (): void => undefined;

/** Decides when to sync: on a save, a reconnect, the foreground, a listener's news, or a timer. */
export const keepInSync = (
  {store, server}: Link,
  phone: Pick<Phone, 'watchOnline' | 'onForeground'>,
  puller: Puller,
  {run, syncNow}: Runs,
): Keeper => {
  const listeners = new Map<string, Stop>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wait = FIRST_WAIT_MS;
  let online = true;
  let latestChange: number | null = null;
  let stopped = false;

  const runIn = (milliseconds: number): void => {
    clearTimeout(timer);
    if (milliseconds < Infinity) {
      const capped = Math.min(milliseconds, LONGEST_WAIT_MS);
      timer = setTimeout(() => run().catch(ignore), capped);
    }
  };

  const listen = (feed: Feed): Stop =>
    server.listen(
      feed.source,
      documents => {
        if (puller.hear(feed, versionOf(feed, documents))) {
          run().catch(ignore);
        }
      },
      () => listeners.delete(feed.key),
    );

  const listenOnlyTo = (feeds: Feed[]): void => {
    for (const [key, stop] of listeners) {
      if (feeds.every(feed => feed.key !== key)) {
        stop();
        listeners.delete(key);
      }
    }
    for (const feed of feeds.filter(({key}) => !listeners.has(key))) {
      listeners.set(feed.key, listen(feed));
    }
  };

  const follow = (): Promise<void> =>
    store.read(async db => {
      const others = await getOthersFeeds(db);
      const cursors = await getCursors(db);
      const now = await getServerNow(db);
      const settling = [...logFeeds(db.userId), ...others].map(({key}) =>
        settlesAt(cursors.get(key)),
      );
      if (!stopped) {
        listenOnlyTo([...accountFeeds(db.userId), ...others]);
        runIn(Math.max(FIRST_WAIT_MS, Math.min(...settling) - now));
      }
    });

  const stops = [
    store.watch(
      getLatestChange,
      change => {
        if (latestChange !== null && change > latestChange) {
          run().catch(ignore);
        }
        latestChange = change;
      },
      ignore,
    ),
    phone.onForeground(() => syncNow().catch(ignore)),
    phone.watchOnline(isOnline => {
      if (isOnline && !online) {
        wait = FIRST_WAIT_MS;
        server.abandonCalls();
        server.wakeListeners().catch(ignore);
        syncNow().catch(ignore);
      }
      online = isOnline;
    }),
  ];
  syncNow().catch(ignore);

  return {
    failed: () => {
      runIn(wait);
      wait = Math.min(wait * 2, LONGEST_WAIT_MS);
    },
    succeeded: () => {
      wait = FIRST_WAIT_MS;
      follow().catch(ignore);
    },
    stop: () => {
      stopped = true;
      clearTimeout(timer);
      listenOnlyTo([]);
      stops.forEach(stop => stop());
    },
  };
};
