import {
  appStoreBilling,
  noBilling,
} from '../../../src/device/native/nativeBilling';

const RECEIPT = {store: 'appStore', token: 'signed'};
const billingOn = store => appStoreBilling(store, 'premium');

test.each([
  [1, 'month'],
  [3, '3 months'],
])(
  "the offer has the store's price for %d month(s)",
  async (periodCount, period) => {
    const billing = billingOn({
      offer: async () => ({price: '4,99 €', periodUnit: 'month', periodCount}),
      latestTransaction: async () => 'signed',
    });
    expect(await billing.getStatus()).toEqual({
      offer: {price: '4,99 €', period},
      receipt: RECEIPT,
    });
  },
);

test("Swift's nil, which arrives as undefined, is no offer and no receipt", async () => {
  const nil = async () => undefined;
  expect(
    await billingOn({offer: nil, latestTransaction: nil}).getStatus(),
  ).toEqual({offer: null, receipt: null});
});

test.each([
  [
    {transaction: 'signed', pending: false},
    {outcome: 'bought', receipt: RECEIPT},
  ],
  [{pending: true}, {outcome: 'pending'}],
  [{pending: false}, {outcome: 'cancelled'}],
])('a purchase that ends in %j', async (answer, result) => {
  const purchase = jest.fn().mockResolvedValue(answer);
  expect(await billingOn({purchase}).purchase('account')).toEqual(result);
  expect(purchase).toHaveBeenCalledWith('premium', 'account');
});

test('a failure is put in plain words', async () => {
  const purchase = () => Promise.reject(new Error('StoreKitError 0'));
  await expect(billingOn({purchase}).purchase('account')).rejects.toThrow(
    'The App Store could not complete this.',
  );
});

test('restoring reads the receipt after the store has fetched it', async () => {
  let held = null;
  const billing = billingOn({
    refresh: async () => (held = 'signed'),
    latestTransaction: async () => held,
  });
  expect(await billing.restore()).toEqual(RECEIPT);
});

test('a renewal that waited for the launch is heard', () => {
  const [listeners, heard] = [new Set(), []];
  const stop = billingOn({
    onTransaction: listener =>
      listeners.add(listener) && {remove: () => listeners.delete(listener)},
    watchTransactions: () => listeners.forEach(listener => listener('signed')),
  }).watchStatus(receipt => heard.push(receipt));
  stop();
  expect([heard, listeners.size]).toEqual([[RECEIPT], 0]);
});

test('Android offers nothing', async () => {
  expect(await noBilling.getStatus()).toEqual({offer: null, receipt: null});
  await expect(noBilling.purchase('account')).rejects.toThrow(
    'Buying is not offered on this device.',
  );
});
