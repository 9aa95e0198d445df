import {PlainError} from '../../training/PlainError';
import type {Billing, Receipt} from '../Billing';
import type {Spec as AppStore} from './specs/NativeAppStore';

const receiptOf = (token: string): Receipt => ({store: 'appStore', token});

const storeFailed = (error: unknown): never => {
  throw new PlainError(
    'The App Store could not complete this. Check your signal and try again.',
    error,
  );
};

export const appStoreBilling = (
  store: AppStore,
  productId: string,
): Billing => {
  const latestReceipt = async (): Promise<Receipt | null> => {
    const transaction = await store.latestTransaction(productId);
    return transaction ? receiptOf(transaction) : null;
  };
  return {
    getStatus: async () => {
      const offer = await store.offer(productId).catch(storeFailed);
      const receipt = await latestReceipt();
      if (!offer) {
        return {offer: null, receipt};
      }
      const {price, periodUnit, periodCount} = offer;
      const period =
        periodCount === 1 ? periodUnit : `${periodCount} ${periodUnit}s`;
      return {offer: {price, period}, receipt};
    },
    purchase: async accountToken => {
      const {transaction, pending} = await store
        .purchase(productId, accountToken)
        .catch(storeFailed);
      return transaction
        ? {outcome: 'bought', receipt: receiptOf(transaction)}
        : {outcome: pending ? 'pending' : 'cancelled'};
    },
    restore: () => store.refresh().then(latestReceipt, storeFailed),
    watchStatus: onReceipt => {
      const events = store.onTransaction(token => onReceipt(receiptOf(token)));
      store.watchTransactions();
      return () => events.remove();
    },
  };
};

/** Google Play sells only through its billing library, which the app does not include. */
export const noBilling: Billing = {
  getStatus: async () => ({offer: null, receipt: null}),
  purchase: async () => {
    throw new PlainError('Buying is not offered on this device.');
  },
  restore: async () => null,
  watchStatus: () => () => undefined,
};
