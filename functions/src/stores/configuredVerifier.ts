import {defineBoolean, defineString} from 'firebase-functions/params';
import {GoogleAuth} from 'google-auth-library';
import {premiumProductId} from '../../../app.json';
import type {Verifier} from '../premium/Verifier';
import {appStore} from './appStore';
import type {AskStore} from './AskStore';
import {googlePlay} from './googlePlay';
import {storeVerifier} from './storeVerifier';

const BUNDLE_ID = defineString('APP_STORE_BUNDLE_ID', {
  description: "The iOS app's bundle id. Empty refuses App Store receipts.",
  default: '',
});
const ROOT_CERTIFICATE = defineString('APP_STORE_ROOT_CERTIFICATE', {
  description: 'The file AppleRootCA-G3.cer, in base64.',
  default: '',
});
const PACKAGE_NAME = defineString('PLAY_PACKAGE_NAME', {
  description: "The Android app's id. Empty refuses Google Play receipts.",
  default: '',
});
const ACCEPT_SANDBOX = defineBoolean('ACCEPT_SANDBOX_PURCHASES', {
  description: "Whether test purchases, such as App Review's, give Premium.",
  default: false,
});

const googleAuth = new GoogleAuth({
  scopes: 'https://www.googleapis.com/auth/androidpublisher',
});

const configuredAppStore = (): AskStore | null => {
  const bundleId = BUNDLE_ID.value();
  const rootCertificate = ROOT_CERTIFICATE.value();
  return bundleId && rootCertificate
    ? appStore({bundleId, rootCertificate})
    : null;
};

const configuredGooglePlay = (): AskStore | null => {
  const packageName = PACKAGE_NAME.value();
  return packageName
    ? googlePlay({
        packageName,
        origin: 'https://androidpublisher.googleapis.com',
        getAccessToken: () => googleAuth.getAccessToken(),
      })
    : null;
};

/** Parameters have no value while the code is being deployed, so each call reads them. */
export const configuredVerifier: Verifier = (receipt, accountToken, now) =>
  storeVerifier({
    appStore: configuredAppStore(),
    googlePlay: configuredGooglePlay(),
    productId: premiumProductId,
    environments: [
      'Production',
      ...(ACCEPT_SANDBOX.value() ? ['Sandbox'] : []),
    ],
  })(receipt, accountToken, now);
