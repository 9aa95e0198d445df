import type {Stop} from './Clock';

/** A store's proof of purchase, which only the server can turn into Premium. */
export type Receipt = {store: 'appStore' | 'googlePlay'; token: string};

export type BillingStatus = {
  /** The store's own wording, such as "€4.99" a "month". Null where this device cannot buy. */
  offer: {price: string; period: string} | null;
  /** The newest receipt that the store holds for this app. */
  receipt: Receipt | null;
};

type PurchaseResult =
  {outcome: 'bought'; receipt: Receipt} | {outcome: 'cancelled' | 'pending'};

/** The app store's billing. A failed call rejects. */
export interface Billing {
  getStatus(): Promise<BillingStatus>;
  /** `accountToken` is a UUID that ties the purchase to one Canterline account. */
  purchase(accountToken: string): Promise<PurchaseResult>;
  restore(): Promise<Receipt | null>;
  /** Reports renewals, refunds and purchases that complete later. */
  watchStatus(onReceipt: (receipt: Receipt) => void): Stop;
}
