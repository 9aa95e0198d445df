import type {Purchase} from '../premium/Verifier';

/** A genuine purchase in this app, not yet known to be the caller's or the right kind. */
type StorePurchase = Purchase & {
  productId: string;
  accountToken: string | undefined;
  environment: string;
};

/** Rejects with a refusal if the store does not stand behind the token. */
export type AskStore = (token: string, now: number) => Promise<StorePurchase>;
