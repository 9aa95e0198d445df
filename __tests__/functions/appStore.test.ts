import {configuredVerifier} from '../../functions/src/stores/configuredVerifier';
import {accountTokenOf} from '../../src/training/accountToken';
import {newChain} from './support/appStoreChain';

const NOW = Date.parse('2026-09-14T10:00:00Z');
const EXPIRY = Date.parse('2026-10-14T09:00:00Z');
const TOKEN = accountTokenOf('rider');
const TRANSACTION = {
  transactionId: '2000000002',
  originalTransactionId: '2000000001',
  bundleId: 'app.canterline',
  productId: 'app.canterline.premium.monthly',
  environment: 'Production',
  appAccountToken: TOKEN,
  signedDate: NOW - 1000,
  expiresDate: EXPIRY,
};

let chain;
beforeAll(async () => {
  chain = await newChain();
});
afterEach(() => jest.restoreAllMocks());

const verify = (token, settings) => {
  jest.replaceProperty(process, 'env', {
    APP_STORE_BUNDLE_ID: 'app.canterline',
    APP_STORE_ROOT_CERTIFICATE: chain.rootCertificate,
    ...settings,
  });
  return configuredVerifier({store: 'appStore', token}, TOKEN, NOW);
};
const signed = changes => chain.sign({...TRANSACTION, ...changes});
const refused = reason => ({details: {reason}});
const encoded = value =>
  Buffer.from(JSON.stringify(value)).toString('base64url');

test('an account always has the same token', () => {
  expect(TOKEN).toBe('38b8600a-0904-579b-b7c0-994c5bf274e3');
});

test('a genuine transaction runs until its expiry', async () => {
  expect(await verify(await signed())).toMatchObject({
    id: '2000000002',
    expiresAt: EXPIRY,
    signedAt: NOW - 1000,
  });
});

test.each([
  ['an expired one has ended', {expiresDate: NOW - 5000}, NOW - 5000],
  [
    'a refunded one ends at the refund',
    {revocationDate: NOW - 2000},
    NOW - 2000,
  ],
  [
    'the token may be in capitals',
    {appAccountToken: TOKEN.toUpperCase()},
    EXPIRY,
  ],
])('%s', async (_, changes, expiresAt) => {
  expect(await verify(await signed(changes))).toMatchObject({expiresAt});
});

test.each([
  ['another app', {bundleId: 'app.other'}, 'bad-receipt'],
  ['another product', {productId: 'app.canterline.tip'}, 'bad-receipt'],
  ['the sandbox', {environment: 'Sandbox'}, 'bad-receipt'],
  ['something that never expires', {expiresDate: undefined}, 'bad-receipt'],
  [
    'another account',
    {appAccountToken: accountTokenOf('other')},
    'other-account',
  ],
  ['no account', {appAccountToken: undefined}, 'other-account'],
])('a transaction of %s is refused', async (_, changes, reason) => {
  await expect(verify(await signed(changes))).rejects.toMatchObject(
    refused(reason),
  );
});

test('the sandbox counts only where it is configured to', async () => {
  const settings = {ACCEPT_SANDBOX_PURCHASES: 'true'};
  expect(
    await verify(await signed({environment: 'Sandbox'}), settings),
  ).toMatchObject({expiresAt: EXPIRY});
  await expect(
    verify(await signed({environment: 'Xcode'}), settings),
  ).rejects.toMatchObject(refused('bad-receipt'));
});

const withCertificates = pick => async () => {
  const forger = await newChain();
  return forger.sign(TRANSACTION, {x5c: pick(forger.x5c, chain.x5c)});
};

test.each([
  ['text that is no transaction', async () => '{"expiresAt":9999999999999}'],
  [
    'changed claims',
    async () =>
      (await signed()).replace(
        /\..*\./,
        `.${encoded({...TRANSACTION, expiresDate: EXPIRY * 2})}.`,
      ),
  ],
  [
    'no signature',
    async () =>
      `${encoded({alg: 'none', x5c: chain.x5c})}.${encoded(TRANSACTION)}.`,
  ],
  ['another root of the same name', withCertificates(own => own)],
  ['another key under the real chain', withCertificates((_, real) => real)],
  [
    'a leaf that the intermediate did not issue',
    withCertificates((own, real) => [own[0], real[1], real[2]]),
  ],
  [
    'an intermediate that the root did not issue',
    withCertificates((own, real) => [own[0], own[1], real[2]]),
  ],
  [
    'a chain of two',
    () => chain.sign(TRANSACTION, {x5c: chain.x5c.slice(0, 2)}),
  ],
])('a forgery is refused: %s', async (_, forge) => {
  await expect(verify(await forge())).rejects.toMatchObject(
    refused('bad-receipt'),
  );
});

const verifyUnder = async changes => {
  const {sign, rootCertificate} = await newChain(changes);
  return verify(await sign(TRANSACTION), {
    APP_STORE_ROOT_CERTIFICATE: rootCertificate,
  });
};

test.each([
  ['a leaf that is not for receipts', {leaf: {mark: undefined}}],
  ['an intermediate without its mark', {intermediate: {mark: undefined}}],
  ['an intermediate that may not issue', {intermediate: {ca: false}}],
  ['an expired leaf', {leaf: {until: '2026-09-13'}}],
  ['a leaf that is not valid yet', {leaf: {from: '2026-09-15'}}],
  ['an expired intermediate', {intermediate: {until: '2026-09-13'}}],
  ['an expired root', {root: {until: '2026-09-13'}}],
])(
  'a chain up to the configured root is refused with %s',
  async (_, changes) => {
    await expect(verifyUnder(changes)).rejects.toMatchObject(
      refused('bad-receipt'),
    );
  },
);

test('a leaf counts if it was valid at the signing', async () => {
  expect(await verifyUnder({leaf: {until: '2026-09-15'}})).toMatchObject({
    expiresAt: EXPIRY,
  });
});

test.each(['APP_STORE_BUNDLE_ID', 'APP_STORE_ROOT_CERTIFICATE'])(
  'without %s a genuine transaction is refused',
  async setting => {
    await expect(verify(await signed(), {[setting]: ''})).rejects.toMatchObject(
      refused('not-configured'),
    );
  },
);
