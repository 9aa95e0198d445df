import {sum} from 'simple-statistics';
import {SignedOutError} from '../../cloud/Server';
import type {Arrival} from '../../store/sync/arrivals';
import {plainMessage} from '../../training/PlainError';
import {AccountDeletedError} from './account';

export type SyncStatus = {
  /** `offline` stands for any failure that trying again may mend. */
  state: 'syncing' | 'synced' | 'offline' | 'signedOut' | 'deleted';
  /** Why the last attempt failed, in plain words. */
  failure: string | null;
  /** Whether this phone has ever pulled the account's horses, shared ones too. */
  horsesKnown: boolean;
  /** The logs that are arriving for the first time, taken together. */
  download: Omit<Arrival, 'own'> | null;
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

export const downloadOf = (
  arrivals: Arrival[],
  {download}: SyncStatus,
): SyncStatus['download'] => {
  const counted = sum(arrivals.map(({total}) => total));
  const left = counted - sum(arrivals.map(({done}) => done));
  // A log that has arrived stays in the total until the others have too.
  const total = Math.max(download?.total ?? 0, counted);
  const horseIds = arrivals.flatMap(arrival => arrival.horseIds);
  return arrivals.length > 0 ? {horseIds, done: total - left, total} : null;
};

export const isArriving = ({download}: SyncStatus, horseId: string): boolean =>
  download?.horseIds.includes(horseId) ?? false;
