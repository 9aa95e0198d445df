import {openAsync} from '@op-engineering/op-sqlite';
import type {OpenSqlFile} from '../../src/store/sqlite/SqlFile';
import {PlainError} from '../../src/training/PlainError';

const KNOWN_FILES = 'dev/sqlFiles';

/** SQLite's pool in the browser starts with six slots, and its journals take up to three. */
const FILES_THAT_FIT = 3;

const forever = new Promise<never>(() => {});

let hasLock = false;
let poolIsOpen = false;

/** Only one tab can have the pool open. A page that is reloading gets a moment to let go of it. */
const takeLock = (): Promise<void> =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request(KNOWN_FILES, {signal: AbortSignal.timeout(3000)}, () => {
        resolve();
        return forever;
      })
      .catch((error: unknown) =>
        reject(
          new PlainError(
            'The log is open in another tab, and a browser lets only one tab have it. Close that tab, or use a private window as a second phone.',
            error,
          ),
        ),
      );
  });

/** op-sqlite offers no way to grow its pool, so a worker of ours does it before op-sqlite starts. */
const addSlot = async (): Promise<void> => {
  if (poolIsOpen) {
    window.location.reload();
    await forever;
  }
  const worker = new Worker(new URL('./addSlot.worker.ts', import.meta.url), {
    type: 'module',
  });
  await new Promise((resolve, reject) => {
    worker.onmessage = resolve;
    worker.onerror = reject;
  }).finally(() => worker.terminate());
};

export const openBrowserFile: OpenSqlFile = async name => {
  if (!hasLock) {
    await takeLock();
    hasLock = true;
  }
  const known: string[] = JSON.parse(localStorage.getItem(KNOWN_FILES) ?? '[]');
  if (!known.includes(name)) {
    if (known.length >= FILES_THAT_FIT) {
      await addSlot();
    }
    localStorage.setItem(KNOWN_FILES, JSON.stringify([...known, name]));
  }
  poolIsOpen = true;
  const {execute, executeRaw, closeAsync} = await openAsync({name});
  return {execute, executeRaw, close: closeAsync};
};
