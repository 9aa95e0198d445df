import {once} from 'node:events';
import {createServer} from 'node:http';
import {googlePlay} from '../../functions/src/stores/googlePlay';
import {storeVerifier} from '../../functions/src/stores/storeVerifier';

const NOW = Date.parse('2026-09-14T10:00:00Z');
const EXPIRY = Date.parse('2026-10-14T09:00:00.123Z');
const PURCHASES = '/androidpublisher/v3/applications/app.canterline/purchases';
const SUBSCRIPTION = {
  kind: 'androidpublisher#subscriptionPurchaseV2',
  subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
  acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
  externalAccountIdentifiers: {obfuscatedExternalAccountId: 'account'},
  lineItems: [{productId: 'premium', expiryTime: '2026-10-14T09:00:00.123Z'}],
};

let requests;
let answer;
const play = createServer((request, response) => {
  requests.push(
    `${request.method} ${request.url} ${request.headers.authorization}`,
  );
  const status = answer[request.method] ?? 200;
  if (status === 'hang up') {
    request.socket.destroy();
  } else {
    response.writeHead(status).end(JSON.stringify(answer.body));
  }
});
beforeAll(() => once(play.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => {
  play.close().closeAllConnections();
});

const verify = (changes, statuses, settings) => {
  requests = [];
  answer = {body: {...SUBSCRIPTION, ...changes}, ...statuses};
  return storeVerifier({
    productId: 'premium',
    environments: ['Production'],
    appStore: null,
    googlePlay: googlePlay({
      packageName: 'app.canterline',
      origin: `http://127.0.0.1:${play.address().port}`,
      getAccessToken: async () => 'handed-in',
    }),
    ...settings,
  })({store: 'googlePlay', token: 'a/b?c'}, 'account', NOW);
};
const refused = reason => ({details: {reason}});
const UNACKNOWLEDGED = {acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING'};

test.each([
  ['ACTIVE', EXPIRY],
  ['IN_GRACE_PERIOD', EXPIRY],
  ['CANCELED', EXPIRY],
  ['ON_HOLD', NOW],
  ['PAUSED', NOW],
  ['EXPIRED', NOW],
])('a subscription that is %s ends at %d', async (state, expiresAt) => {
  expect(
    await verify({subscriptionState: `SUBSCRIPTION_STATE_${state}`}),
  ).toMatchObject({id: 'a/b?c', expiresAt, signedAt: NOW});
});

test('a purchase is acknowledged when asked to, and only once', async () => {
  const purchase = await verify(UNACKNOWLEDGED);
  expect(requests).toEqual([
    `GET ${PURCHASES}/subscriptionsv2/tokens/a%2Fb%3Fc Bearer handed-in`,
  ]);
  await purchase.acknowledge();
  expect(requests[1]).toBe(
    `POST ${PURCHASES}/subscriptions/premium/tokens/a%2Fb%3Fc:acknowledge Bearer handed-in`,
  );

  await (await verify()).acknowledge();
  expect(requests).toHaveLength(1);
});

test('a failed acknowledgement asks the phone to send the receipt again', async () => {
  const purchase = await verify(UNACKNOWLEDGED, {POST: 400});
  await expect(purchase.acknowledge()).rejects.toMatchObject(
    refused('store-unreachable'),
  );
});

test('only a paid purchase replaces the one that it is linked to', async () => {
  const linked = {...UNACKNOWLEDGED, linkedPurchaseToken: 'earlier'};
  expect((await verify(linked)).replaces).toBe('earlier');

  const {expiresAt, replaces, acknowledge} = await verify({
    ...linked,
    subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
    lineItems: [{productId: 'premium'}],
  });
  expect([expiresAt, replaces, acknowledge]).toEqual([0, undefined, undefined]);
});

test.each([
  ['another product', {lineItems: [{productId: 'tip'}]}, 'bad-receipt'],
  ['a tester', {testPurchase: {}}, 'bad-receipt'],
  [
    'another account',
    {externalAccountIdentifiers: {obfuscatedExternalAccountId: 'other'}},
    'other-account',
  ],
  ['no account', {externalAccountIdentifiers: undefined}, 'other-account'],
])('a purchase of %s is refused', async (_, changes, reason) => {
  await expect(verify(changes)).rejects.toMatchObject(refused(reason));
});

test.each([
  [400, 'bad-receipt'],
  [404, 'bad-receipt'],
  [410, 'bad-receipt'],
  [401, 'store-unreachable'],
  [429, 'store-unreachable'],
  [503, 'store-unreachable'],
  ['hang up', 'store-unreachable'],
])('the answer %s is a refusal: %s', async (status, reason) => {
  await expect(verify({}, {GET: status})).rejects.toMatchObject(
    refused(reason),
  );
});

test('a server that is not set up refuses without asking', async () => {
  await expect(verify({}, {}, {googlePlay: null})).rejects.toMatchObject(
    refused('not-configured'),
  );
  expect(requests).toEqual([]);
});
