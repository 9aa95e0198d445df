import type {Receipt} from '../../src/device/Billing';

/** What the fake store writes into a receipt, in plain JSON, and the fake verifier believes. */
export type FakeClaims = {
  /** Left out, the receipt is for whichever account sends it. */
  accountToken?: string;
  expiresAt: number;
  signedAt: number;
};

let lastSignedAt = 0;

export const fakeReceipt = (
  expiresAt: number,
  accountToken?: string,
): Receipt => {
  lastSignedAt = Math.max(Date.now(), lastSignedAt + 1);
  const claims: FakeClaims = {accountToken, expiresAt, signedAt: lastSignedAt};
  return {store: 'appStore', token: JSON.stringify(claims)};
};
