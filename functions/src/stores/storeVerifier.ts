import type {Receipt, Verifier} from '../premium/Verifier';
import {refusal} from '../refusal';
import type {AskStore} from './AskStore';

/** A store that is null has not been set up, and its receipts are refused. */
type Settings = Record<Receipt['store'], AskStore | null> & {
  productId: string;
  /** "Production", and "Sandbox" where test purchases count. */
  environments: string[];
};

export const storeVerifier =
  (settings: Settings): Verifier =>
  async ({store, token}, accountToken, now) => {
    const askStore = settings[store];
    if (!askStore) {
      throw refusal('not-configured');
    }
    const purchase = await askStore(token, now);
    if (
      purchase.productId !== settings.productId ||
      !settings.environments.includes(purchase.environment)
    ) {
      throw refusal(
        'bad-receipt',
        `It is for ${purchase.productId} in ${purchase.environment}.`,
      );
    }
    if (purchase.accountToken?.toLowerCase() !== accountToken) {
      throw refusal('other-account');
    }
    return purchase;
  };
