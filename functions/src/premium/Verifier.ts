import {z} from 'zod';

export const receiptSchema = z.object({
  store: z.enum(['appStore', 'googlePlay']),
  token: z.string().min(1).max(20_000),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** What a store vouches for. */
export type Purchase = {
  /** The store's id of the transaction. */
  id: string;
  /** When access ends or ended. A refund moves it back. */
  expiresAt: number;
  /** When the store said so. */
  signedAt: number;
  /** The id of an earlier purchase that this one takes the place of. */
  replaces?: string;
  /** Tells a store that waits for it that the purchase has been granted. */
  acknowledge?: () => Promise<void>;
};

/** Rejects with a refusal unless the receipt is for this app's Premium and this account. */
export type Verifier = (
  receipt: Receipt,
  accountToken: string,
  now: number,
) => Promise<Purchase>;
