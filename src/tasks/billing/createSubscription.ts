import pTimeout from 'p-timeout';
import type {BillingStatus, Receipt} from '../../device/Billing';
import type {Stop} from '../../device/Clock';
import {preferencesOf} from '../../device/Preferences';
import {accountTokenOf} from '../../training/accountToken';
import {asPlainError, PlainError} from '../../training/PlainError';
import type {Services} from '../Services';
import {receiptQueue} from './receipts';
import type {ReceiptQueue, Verify} from './receipts';

const STORE_PATIENCE_MS = 30_000;
const RESEND_EVERY_MS = 60_000;

/** How a purchase or a restore ended. Only `active` and `ended` came from the server. */
export type BillingOutcome =
  'active' | 'ended' | 'cancelled' | 'pending' | 'notFound';

export type Subscription = Pick<ReceiptQueue, 'kept' | 'resend'> & {
  getOffer: () => Promise<BillingStatus['offer']>;
  buy: () => Promise<BillingOutcome>;
  restore: () => Promise<BillingOutcome>;
  /** Keeps the server told of renewals, refunds and kept receipts, until stopped. */
  start: () => Stop;
};

/** The work goes on after the time is up, so a payment that completes late still counts. */
const inTime = <T>(work: Promise<T>): Promise<T> =>
  pTimeout(work, {
    milliseconds: STORE_PATIENCE_MS,
    message: new PlainError(
      'The store is taking too long to answer. If a payment goes through, Premium starts by itself.',
    ),
  }).catch((error: unknown) => {
    throw asPlainError(error, 'The store could not complete this.');
  });

/** Work that nobody waits for is tried again later, so its failure needs no message. */
const quietly = (work: Promise<unknown>): void => {
  work.catch(() => undefined);
};

export const createSubscription = (
  {
    billing,
    phone,
    preferences,
  }: Pick<Services, 'billing' | 'phone' | 'preferences'>,
  userId: string,
  verify: Verify,
): Subscription => {
  const {kept, send, resend} = receiptQueue(
    preferencesOf(preferences, userId),
    verify,
  );
  let verifiedToken: string | undefined;

  const redeem = async (receipt: Receipt): Promise<BillingOutcome> =>
    (await send(receipt)) > Date.now() ? 'active' : 'ended';

  // The store keeps this receipt itself, so it needs no place in the queue.
  const sendLatest = async (): Promise<void> => {
    const {receipt} = await billing.getStatus();
    if (receipt && receipt.token !== verifiedToken) {
      await verify(receipt);
      verifiedToken = receipt.token;
    }
  };

  const catchUp = (): void => [resend(), sendLatest()].forEach(quietly);

  const start = (): Stop => {
    const timer = setInterval(() => quietly(resend()), RESEND_EVERY_MS);
    const stops = [
      () => clearInterval(timer),
      billing.watchStatus(receipt => quietly(send(receipt))),
      phone.watchOnline(online => online && catchUp()),
      phone.onForeground(catchUp),
    ];
    return () => stops.forEach(stop => stop());
  };

  return {
    kept,
    resend,
    start,
    getOffer: async () => (await inTime(billing.getStatus())).offer,
    buy: () =>
      inTime(
        billing
          .purchase(accountTokenOf(userId))
          .then(result =>
            result.outcome === 'bought'
              ? redeem(result.receipt)
              : result.outcome,
          ),
      ),
    restore: () =>
      inTime(
        billing
          .restore()
          .then(receipt => (receipt ? redeem(receipt) : 'notFound')),
      ),
  };
};
