import pTimeout from 'p-timeout';
import type {Call} from '../cloud/callables';
import {getProfile} from '../store/profile';
import type {Store} from '../store/Store';
import type {Invite, Joined} from '../training/invites';
import type {Verify} from './billing/receipts';

const SYNC_PATIENCE_MS = 5000;

/** What only the server may change. Each request resolves once its effect has had time to reach the store. */
export type ServerRequests = {
  createInvite: (request: {
    horseId: string;
    inviteId: string;
    displayName: string;
  }) => Promise<Invite>;
  joinShare: (request: {code: string; displayName: string}) => Promise<Joined>;
  revokeShare: (id: string) => Promise<unknown>;
  verifyPurchase: Verify;
};

export const serverRequests = (
  call: Call,
  store: Store,
  syncNow: () => Promise<void>,
): ServerRequests => {
  // The request has succeeded, and a sync that is long or fails carries on by itself.
  const onceSynced = async <T>(answer: T): Promise<T> => {
    await pTimeout(syncNow(), {milliseconds: SYNC_PATIENCE_MS}).catch(
      () => undefined,
    );
    return answer;
  };
  return {
    createInvite: request =>
      call<Invite>('createInvite', request).then(onceSynced),
    joinShare: request => call<Joined>('joinShare', request).then(onceSynced),
    revokeShare: id => call('revokeShare', {id}).then(onceSynced),
    verifyPurchase: async receipt => {
      const {premiumUntil} = await call<{premiumUntil: number}>(
        'verifyPurchase',
        receipt,
      );
      const known = await store.read(getProfile);
      return premiumUntil === known.premiumUntil
        ? premiumUntil
        : onceSynced(premiumUntil);
    },
  };
};
