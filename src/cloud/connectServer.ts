import type {Auth, User} from 'firebase/auth';
import {getFirestore, setLogLevel} from 'firebase/firestore/lite';
import pTimeout from 'p-timeout';
import {PlainError} from '../training/PlainError';
import {NO_CONNECTION, PATIENCE_MS} from './failures';
import {listenersOf} from './listeners';
import {
  readChanges,
  readDocument,
  readLatestChange,
  readSessionCount,
  readSessions,
  readWhole,
} from './queries';
import {DeniedError, SignedOutError} from './Server';
import type {Server} from './Server';
import {bytesIn, writeAccount, writeUploads} from './writes';

const DOWNLOAD_PATIENCE_MS = 60_000;
const SLOWEST_BYTES_PER_MS = 4;

/** Sending the same request again would get the same answer. */
const REFUSALS: unknown[] = [
  'permission-denied',
  'invalid-argument',
  'not-found',
];

const explained = (error: Error & {code?: string}): PlainError => {
  if (error instanceof PlainError) {
    return error;
  }
  return REFUSALS.includes(error.code)
    ? new DeniedError(error)
    : new PlainError(NO_CONNECTION, error);
};

export const connectServer = (auth: Auth, userId: string): Server => {
  // Each failure reaches its caller, so the SDK need not log it too.
  setLogLevel('silent');
  const firestore = getFirestore(auth.app);
  let calls = new AbortController();

  const asUser = async <T>(
    call: (user: User) => Promise<T>,
    milliseconds: number = PATIENCE_MS,
  ): Promise<T> => {
    const limits = {milliseconds, signal: calls.signal};
    try {
      await pTimeout(auth.authStateReady(), limits);
      if (auth.currentUser?.uid !== userId) {
        throw new SignedOutError();
      }
      return await pTimeout(call(auth.currentUser), limits);
    } catch (error) {
      throw explained(error as Error);
    }
  };
  const patiently = <T>(call: () => Promise<T>): Promise<T> =>
    asUser(call, DOWNLOAD_PATIENCE_MS);

  return {
    ...listenersOf(auth.app),
    get: path => asUser(() => readDocument(firestore, path)),
    download: path => patiently(() => readDocument(firestore, path)),
    listWhole: selection => asUser(() => readWhole(firestore, selection)),
    listChanges: (...page) => patiently(() => readChanges(firestore, ...page)),
    latestChange: selection =>
      asUser(() => readLatestChange(firestore, selection)),
    listSessions: (...page) =>
      patiently(() => readSessions(firestore, ...page)),
    countSessions: selection =>
      asUser(() => readSessionCount(firestore, selection)),
    createAccount: profile =>
      asUser(user => writeAccount(firestore, user, profile)),
    commit: uploads =>
      asUser(
        user => writeUploads(firestore, user, uploads),
        PATIENCE_MS + bytesIn(uploads) / SLOWEST_BYTES_PER_MS,
      ),
    abandonCalls: () => {
      calls.abort();
      calls = new AbortController();
    },
    close: () => calls.abort(),
  };
};
