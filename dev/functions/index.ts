import {purchaseFunction} from '../../functions/src/premium/purchaseFunction';
import type {Verifier} from '../../functions/src/premium/Verifier';
import {refusal} from '../../functions/src/refusal';
import type {FakeClaims} from '../standIns/fakeReceipts';

const believe: Verifier = async ({token}, callerToken) => {
  const {accountToken = callerToken, ...times}: FakeClaims = JSON.parse(token);
  if (accountToken !== callerToken) {
    throw refusal('other-account');
  }
  return {id: accountToken, ...times};
};

export * from '../../functions/src/endpoints';
export const verifyPurchase = purchaseFunction(believe);
