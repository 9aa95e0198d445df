import {purchaseFunction} from './premium/purchaseFunction';
import {configuredVerifier} from './stores/configuredVerifier';

export * from './endpoints';
export const verifyPurchase = purchaseFunction(configuredVerifier);
