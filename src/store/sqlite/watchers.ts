import type {Limit} from 'p-limit';

type Watcher = {
  /** Those that its query has read so far. */
  tables: Set<string>;
  /** Runs the query, and gives the function that hands its result over. */
  read: () => Promise<() => void>;
  onError: (error: unknown) => void;
};

type Watchers = {
  /** Reads it a first time, and gives the function that ends it. */
  add(watcher: Watcher): () => void;
  /** Resolves once the watchers of these tables have their new results. */
  refresh(written: Set<string>): Promise<void>;
  clear(): void;
};

/** Results are handed over together, so that no screen shows a write in one part and not in another. */
export const createWatchers = (queue: Limit): Watchers => {
  const live = new Set<Watcher>();
  const stale = new Set<Watcher>();
  let waiting: Promise<void> | null = null;

  const readStale = async (): Promise<void> => {
    const due = [...stale];
    stale.clear();
    waiting = null;
    const outcomes = new Map<Watcher, () => void>();
    for (const watcher of due) {
      if (live.has(watcher)) {
        await watcher
          .read()
          .then(handOver => outcomes.set(watcher, handOver), watcher.onError);
      }
    }
    for (const [watcher, handOver] of outcomes) {
      try {
        if (live.has(watcher)) {
          handOver();
        }
      } catch (error) {
        watcher.onError(error);
      }
    }
  };

  const reread = async (due: Watcher[]): Promise<void> => {
    if (due.length > 0) {
      due.forEach(watcher => stale.add(watcher));
      await (waiting ??= queue(readStale));
    }
  };

  return {
    add: watcher => {
      live.add(watcher);
      reread([watcher]);
      return () => {
        live.delete(watcher);
      };
    },
    refresh: written =>
      reread(
        [...live].filter(({tables}) =>
          [...written].some(table => tables.has(table)),
        ),
      ),
    clear: () => live.clear(),
  };
};
