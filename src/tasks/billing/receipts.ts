import pLimit from 'p-limit';
import {RefusedCallError} from '../../cloud/callables';
import type {Receipt} from '../../device/Billing';
import type {Preferences} from '../../device/Preferences';
import {observed} from '../Observed';
import type {Observed} from '../Observed';

const STORED_RECEIPTS = 'unverifiedReceipts';

/** Resolves to the end of the account's Premium. */
export type Verify = (receipt: Receipt) => Promise<number>;

export type ReceiptQueue = {
  /** The receipts that the server has yet to answer. They outlast the app. */
  kept: Observed<Receipt[]>;
  send: Verify;
  /** Tries every kept receipt, and rejects if one fails. */
  resend: () => Promise<void>;
};

const isFinal = (error: unknown): boolean =>
  error instanceof RefusedCallError &&
  (error.reason === 'bad-receipt' || error.reason === 'other-account');

export const receiptQueue = (
  preferences: Preferences,
  verify: Verify,
): ReceiptQueue => {
  const kept = observed<Receipt[]>([]);
  const inTurn = pLimit(1);

  const update = (
    change: (receipts: Receipt[]) => Receipt[],
  ): Promise<Receipt[]> =>
    inTurn(async () => {
      const stored = (await preferences.getItem(STORED_RECEIPTS)) ?? '[]';
      const receipts = change(JSON.parse(stored));
      if (JSON.stringify(receipts) !== stored) {
        await preferences.setItem(STORED_RECEIPTS, JSON.stringify(receipts));
      }
      kept.set(receipts);
      return receipts;
    });

  const send: Verify = async receipt => {
    const others = (receipts: Receipt[]): Receipt[] =>
      receipts.filter(({token}) => token !== receipt.token);
    await update(receipts => [...others(receipts), receipt]);
    try {
      const premiumUntil = await verify(receipt);
      await update(others);
      return premiumUntil;
    } catch (error) {
      if (isFinal(error)) {
        await update(others);
      }
      throw error;
    }
  };

  const resend = async (): Promise<void> => {
    const receipts = await update(unchanged => unchanged);
    await Promise.all(receipts.map(send));
  };

  return {kept, send, resend};
};
