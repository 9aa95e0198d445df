import {addMonths} from 'date-fns';
import type {Billing, Receipt} from '../../src/device/Billing';
import {fakeReceipt} from './fakeReceipts';

export type BillingOutcome = 'succeed' | 'cancel' | 'pend' | 'fail' | 'hang';

type FakeBilling = Billing & {
  /** How purchases and restores end from now on. */
  setOutcome(outcome: BillingOutcome): void;
  /** False is a device that cannot buy, as on Android. */
  setOffered(offered: boolean): void;
  /** Reports a month of Premium for the signed-in account. */
  renew(): void;
  /** Reports that its Premium has just ended. The app passes that on, and the server lapses it. */
  expire(): void;
};

const inAMonth = (): number => addMonths(Date.now(), 1).getTime();

/** An app store that takes no money. Only the verifier in dev/functions accepts its receipts. */
export const fakeBilling = (): FakeBilling => {
  let outcome: BillingOutcome = 'succeed';
  let offered = true;
  let held: Receipt | null = null;
  const watchers = new Set<(receipt: Receipt) => void>();

  const reachStore = async (): Promise<void> => {
    if (outcome === 'fail') {
      throw new Error('The fake store was set to fail.');
    }
    if (outcome === 'hang') {
      await new Promise(() => undefined);
    }
  };

  const report = (expiresAt: number): void => {
    held = null;
    const receipt = fakeReceipt(expiresAt);
    watchers.forEach(watcher => watcher(receipt));
  };

  return {
    getStatus: async () => ({
      offer: offered ? {price: '€4.99', period: 'month'} : null,
      receipt: held,
    }),
    purchase: async accountToken => {
      await reachStore();
      if (outcome !== 'succeed') {
        return {outcome: outcome === 'pend' ? 'pending' : 'cancelled'};
      }
      held = fakeReceipt(inAMonth(), accountToken);
      return {outcome: 'bought', receipt: held};
    },
    restore: () => reachStore().then(() => held),
    watchStatus: watcher => {
      watchers.add(watcher);
      return () => {
        watchers.delete(watcher);
      };
    },
    setOutcome: next => {
      outcome = next;
    },
    setOffered: next => {
      offered = next;
    },
    renew: () => report(inAMonth()),
    expire: () => report(Date.now() - 1000),
  };
};
