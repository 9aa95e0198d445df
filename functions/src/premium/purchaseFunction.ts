import {accountTokenOf} from '../../../src/training/accountToken';
import {callable} from '../callable';
import type {Callable} from '../callable';
import {applyPremium} from './lapse';
import {recordPurchase} from './purchases';
import {receiptSchema} from './Verifier';
import type {Verifier} from './Verifier';

/** `verifyPurchase`. A genuine receipt that has expired or was refunded answers with a time in the past. */
export const purchaseFunction = (
  verify: Verifier,
): Callable<{premiumUntil: number}> =>
  callable(receiptSchema, async (caller, receipt) => {
    const {db, userId, now} = caller;
    const purchase = await verify(receipt, accountTokenOf(userId), now);
    const premiumUntil = await recordPurchase(caller, receipt.store, purchase);
    await applyPremium(db, userId, now);
    await purchase.acknowledge?.();
    return {premiumUntil};
  });
