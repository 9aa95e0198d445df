import {fakeBilling} from '../../../dev/standIns/billing';
import {RefusedCallError} from '../../../src/cloud/callables';
import {createSubscription} from '../../../src/tasks/billing/createSubscription';
import {accountTokenOf} from '../../../src/training/accountToken';
import {PlainError} from '../../../src/training/PlainError';

const OUTAGE = new PlainError('The server could not be reached.');
const refusal = reason => new RefusedCallError({reason, message: reason});

let billing, stored, verified, failure, events;
beforeEach(() => {
  jest.useFakeTimers();
  billing = fakeBilling();
  stored = new Map();
  verified = [];
  failure = null;
  events = {};
});
afterEach(() => jest.useRealTimers());

const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

const on = name => listener => {
  events[name] = listener;
  return () => delete events[name];
};

const launch = async (userId = 'rider') => {
  const preferences = {
    getItem: async key => stored.get(key) ?? null,
    setItem: async (key, value) => stored.set(key, value),
  };
  const phone = {watchOnline: on('online'), onForeground: on('foreground')};
  const subscription = createSubscription(
    {billing, preferences, phone},
    userId,
    async ({token}) => {
      if (failure) {
        throw failure;
      }
      verified.push(JSON.parse(token));
      return JSON.parse(token).expiresAt;
    },
  );
  const stop = subscription.start();
  events.online(true);
  await settle();
  return {...subscription, stop};
};

test('a purchase is tied to the account and verified', async () => {
  const {buy, kept} = await launch();
  expect(await buy()).toBe('active');
  expect(verified).toMatchObject([{accountToken: accountTokenOf('rider')}]);
  expect(kept.get()).toEqual([]);
});

test('a restore tells a running subscription from one that has ended', async () => {
  const {restore, stop} = await launch();
  stop();
  await billing.purchase(accountTokenOf('rider'));
  expect(await restore()).toBe('active');
  await settle(32 * 86_400_000);
  expect(await restore()).toBe('ended');
});

test('a purchase that is cancelled, pending or failed sends nothing', async () => {
  const {buy, restore} = await launch();
  expect(await restore()).toBe('notFound');
  billing.setOutcome('cancel');
  expect(await buy()).toBe('cancelled');
  billing.setOutcome('pend');
  expect(await buy()).toBe('pending');
  billing.setOutcome('fail');
  await expect(buy()).rejects.toThrow('The store could not complete this.');
  expect(verified).toEqual([]);
});

test('a slow purchase times out, and still counts if it completes', async () => {
  const {purchase} = billing;
  billing.purchase = token =>
    new Promise(resolve => setTimeout(() => resolve(purchase(token)), 45_000));
  const outcome = (await launch()).buy().catch(({message}) => message);
  await settle(30_000);
  expect(await outcome).toMatch(/^The store is taking too long/);
  expect(verified).toEqual([]);
  await settle(15_000);
  expect(verified).toHaveLength(1);
});

test.each([
  ['after a minute', () => settle(60_000)],
  ['on reconnecting', () => events.online(true)],
  ['on coming to the front', () => events.foreground()],
])('a receipt that met an outage is sent again %s', async (_, prompt) => {
  const {kept} = await launch();
  failure = OUTAGE;
  billing.renew();
  billing.expire();
  await settle();
  expect(kept.get()).toHaveLength(2);

  failure = null;
  await prompt();
  await settle();
  expect(verified).toHaveLength(2);
  expect(kept.get()).toEqual([]);
});

test('a kept receipt outlasts the app, for its own account only', async () => {
  const first = await launch();
  failure = OUTAGE;
  await expect(first.buy()).rejects.toBe(OUTAGE);
  first.stop();

  failure = null;
  billing = fakeBilling();
  (await launch('another rider')).stop();
  expect(verified).toEqual([]);
  await launch();
  expect(verified).toHaveLength(1);
});

test.each([
  ['not-configured', 1],
  ['store-unreachable', 1],
  ['signed-out', 1],
  ['bad-receipt', 0],
  ['other-account', 0],
])('after the refusal %s, %d receipt is kept', async (reason, count) => {
  const {buy, kept} = await launch();
  failure = refusal(reason);
  await expect(buy()).rejects.toBe(failure);
  expect(kept.get()).toHaveLength(count);
});

test("the store's receipt is sent once for each launch", async () => {
  await billing.purchase(accountTokenOf('rider'));
  const {stop} = await launch();
  events.foreground();
  await settle(120_000);
  expect(verified).toHaveLength(1);
  stop();
  await launch();
  expect(verified).toHaveLength(2);
});
