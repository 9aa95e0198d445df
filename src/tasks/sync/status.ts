import {SignedOutError} from '../../cloud/Server';
import {plainMessage} from '../../training/PlainError';
import {AccountDeletedError} from './account';

export type SyncStatus = {
  /** `offline` stands for any failure that trying again may mend. */
  state: 'syncing' | 'synced' | 'offline' | 'signedOut' | 'deleted';
  /** Why the last attempt failed, in plain words. */
  failure: string | null;
  /** Whether this phone has ever pulled the account's horses, shared ones too. */
  horsesKnown: boolean;
  /** Sessions, while a log is arriving for the first time. */
  download: {done: number; total: number} | null;
};

export const FIRST_STATUS: SyncStatus = {
  state: 'syncing',
  failure: null,
  horsesKnown: false,
  download: null,
};

export const statusAfter = (error: unknown): Partial<SyncStatus> => {
  const failure = plainMessage(error);
  if (error instanceof AccountDeletedError) {
    return {state: 'deleted', failure};
  }
  const signedOut = error instanceof SignedOutError;
  return {state: signedOut ? 'signedOut' : 'offline', failure};
};
