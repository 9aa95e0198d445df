import {z} from 'zod';
import {refusal} from '../refusal';
import type {AskStore} from './AskStore';

const PATIENCE_MS = 6000;

/** Google's answers for a token that is malformed, of another app, or long expired. */
const UNKNOWN_TOKEN = [400, 404, 410];

/** A cancelled subscription runs to the end of the period that was paid for. */
const PAID_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const lineItem = z.object({
  productId: z.string(),
  expiryTime: z.iso.datetime().transform(Date.parse).default(0),
});

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  lineItems: z.tuple([lineItem], lineItem),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: z
    .object({obfuscatedExternalAccountId: z.string().optional()})
    .optional(),
});

type GooglePlaySettings = {
  packageName: string;
  /** The origin of the Google Play Developer API. */
  origin: string;
  getAccessToken: () => Promise<string | null | undefined>;
};

const request = async (
  {origin, packageName, getAccessToken}: GooglePlaySettings,
  method: 'GET' | 'POST',
  path: string,
): Promise<Response> => {
  const url = `${origin}/androidpublisher/v3/applications/${packageName}/purchases/${path}`;
  const response = await getAccessToken()
    .then(accessToken =>
      fetch(url, {
        method,
        headers: {authorization: `Bearer ${accessToken}`},
        signal: AbortSignal.timeout(PATIENCE_MS),
      }),
    )
    .catch((error: unknown) => {
      throw refusal('store-unreachable', error);
    });
  if (response.ok) {
    return response;
  }
  throw refusal(
    method === 'GET' && UNKNOWN_TOKEN.includes(response.status)
      ? 'bad-receipt'
      : 'store-unreachable',
    `Google Play answered ${response.status}: ${await response.text()}`,
  );
};

/** Asks Google Play for the present state of a purchase token. */
export const googlePlay =
  (settings: GooglePlaySettings): AskStore =>
  async (token, now) => {
    const tokenPath = `tokens/${encodeURIComponent(token)}`;
    const answer = await request(
      settings,
      'GET',
      `subscriptionsv2/${tokenPath}`,
    );
    const subscription = subscriptionSchema.parse(await answer.json());
    const [{productId, expiryTime}] = subscription.lineItems;
    const purchase = {
      id: token,
      signedAt: now,
      productId,
      accountToken:
        subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId,
      environment: subscription.testPurchase ? 'Sandbox' : 'Production',
    };
    if (!PAID_STATES.includes(subscription.subscriptionState)) {
      return {...purchase, expiresAt: Math.min(expiryTime, now)};
    }
    return {
      ...purchase,
      expiresAt: expiryTime,
      replaces: subscription.linkedPurchaseToken,
      acknowledge: async () => {
        if (
          subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING'
        ) {
          const path = `subscriptions/${productId}/${tokenPath}:acknowledge`;
          await request(settings, 'POST', path);
        }
      },
    };
  };
