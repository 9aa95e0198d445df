import {steadyRoute} from '../../dev/routes/routes';
import {shiftDay} from '../../src/training/days';
import {samplesOf} from '../../src/training/ride/samplesOf';
import {newRider} from '../support/riders';
import {admin, allOnServer} from '../support/server';
import {logSession, openSyncPage} from './support/journeys';
import {expect, test} from './support/test';

const sessionsOnServer = ({id}) => allOnServer('sessions', 'ownerId', id);

test('acceptance 8: a session saved offline shows "Not synced" until soon after reconnecting', async ({
  phone,
  context,
}) => {
  const rider = await newRider();
  await phone.openHorse(rider);
  await context.setOffline(true);
  await logSession(phone);
  await expect(phone.shown('Not synced')).toBeVisible();
  expect(await sessionsOnServer(rider)).toEqual([]);

  await context.setOffline(false);
  await expect(phone.shown('Not synced')).toBeHidden({timeout: 30_000});
  expect(await sessionsOnServer(rider)).toHaveLength(1);
});

test('acceptance 8: the tag clears as soon after an outage in which the back-off reached 60 s', async ({
  phone,
  page,
  context,
}) => {
  const rider = await newRider();
  await page.clock.install();
  await phone.restart();
  await phone.openHorse(rider);
  await context.setOffline(true);
  await logSession(phone);
  await page.evaluate(() => {
    const {fetch} = window;
    window.attempts = 0;
    window.fetch = (url, options) =>
      fetch(url, options).finally(() => {
        window.attempts += Number(String(url).includes(':batchGet'));
      });
  });
  const attempts = () => page.evaluate(() => window.attempts);
  for (let retry = 0; retry < 6; retry += 1) {
    const before = await attempts();
    await expect(async () => {
      await page.clock.fastForward(60_000);
      await expect.poll(attempts, {timeout: 2000}).toBeGreaterThan(before);
    }).toPass();
  }
  await expect(phone.shown('Not synced')).toBeVisible();

  await context.setOffline(false);
  await expect(phone.shown('Not synced')).toBeHidden({timeout: 30_000});
  expect(await sessionsOnServer(rider)).toHaveLength(1);
});

test('an upload that hangs is given up and sent again', async ({
  phone,
  page,
}) => {
  await page.clock.install();
  await phone.restart();
  await phone.openHorse(await newRider());
  let hung = false;
  await page.route(/:commit/, async route => {
    if (hung || !route.request().postData().includes('/sessions/')) {
      await route.continue();
    } else {
      hung = true;
    }
  });
  await logSession(phone);
  await expect.poll(() => hung).toBe(true);
  await expect(phone.shown('Not synced')).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(phone.shown('Not synced')).toBeHidden();
});

test('the app opens with its log on a stalled network, and with none', async ({
  phone,
  page,
}) => {
  await phone.openHorse(await newRider({horses: [{sessions: [{}]}]}));
  const opensWithLog = async () => {
    await phone.restart();
    await page.getByRole('tab', {name: 'Log'}).click({timeout: 10_000});
    await expect(phone.button(/Dressage.*45 min/)).toBeVisible();
  };
  await openSyncPage(phone, 'All synced');
  await phone.inspect('synced');

  await page.route(/googleapis|firestore|\/v1\/projects/, () => undefined);
  await opensWithLog();
  await phone.set({airplaneMode: true});
  await opensWithLog();
  await openSyncPage(phone, 'Cannot sync now');
  await phone.expectAccessible();
});

test('a second phone shows its progress, downloads samples on opening, and follows the first live after an outage', async ({
  phone,
  page,
  secondPhone,
}) => {
  const older = Array.from({length: 250}, (_, i) => ({
    day: shiftDay('2020-01-01', i),
  }));
  const {samples} = samplesOf(steadyRoute());
  const rider = await newRider({
    horses: [{sessions: [...older, {discipline: 'endurance', samples}]}],
  });
  let release;
  const released = new Promise(resolve => {
    release = resolve;
  });
  await page.route(/:runQuery/, async route => {
    const {orderBy, startAt} = route.request().postDataJSON().structuredQuery;
    if (startAt && orderBy[0].field.fieldPath === 'startAt') {
      await released;
    }
    await route.continue();
  });
  await phone.openArrivingHorse(rider);
  await expect(phone.shown('Downloading sessions: 200 of 251')).toBeVisible();
  await phone.inspect('downloading');
  release();
  await expect(phone.shown(/Downloading sessions/)).toBeHidden();

  await phone.openTab('Log');
  const chart = page.getByRole('img', {name: /^Chart of/});
  await phone.set({airplaneMode: true});
  await phone.tap(/Endurance.*14 Sep/);
  await expect(phone.shown(/No connection/)).toBeVisible();
  await phone.set({airplaneMode: false});
  await expect(chart).toBeVisible();

  await phone.tap('Back');
  await secondPhone.openHorse(rider);
  await logSession(secondPhone);
  await expect(phone.button(/Today|Yesterday/)).toBeVisible();
});

test('a log that has not arrived is never called empty or shown at 0, after a restart with no signal too', async ({
  phone,
  page,
}) => {
  const rider = await newRider({
    horses: [
      {
        sessions: [{}],
        goals: [{type: 'distanceKm', period: 'total', target: 20}],
      },
    ],
  });
  const counting = /:runAggregationQuery/;
  await page.route(counting, () => undefined);
  await phone.openArrivingHorse(rider);
  await expect(phone.shown('Downloading sessions')).toBeVisible();
  await expect(page.getByText(/No sessions yet|20 km/)).toHaveCount(0);
  await phone.inspect('download-starting');

  await phone.set({airplaneMode: true});
  await phone.restart();
  await expect(phone.shown('Download interrupted')).toBeVisible();
  await expect(phone.button('Start ride')).toBeVisible();
  await phone.inspect('download-interrupted');
  for (const tab of ['Log', 'Schedule', 'Insights']) {
    await phone.openTab(tab);
    await phone.expectScreen(tab);
    await expect(phone.heading('Not downloaded yet')).toBeVisible();
    await phone.inspect(`download-interrupted-${tab}`);
  }

  await page.unroute(counting);
  await phone.set({airplaneMode: false});
  await phone.openTab('Log');
  await expect(phone.button(/Dressage.*45 min/)).toBeVisible();
  await expect(phone.shown(/^Download/)).toBeHidden();
});

test('a session whose horse was deleted on another phone can be moved to another horse', async ({
  phone,
  page,
}) => {
  const name = 'Midnight Serenade of the Western Downs';
  const rider = await newRider({premium: true, horses: [{}, {name}]});
  const [gone, kept] = rider.logs.map(({horse}) => horse.id);
  await phone.openHorse(rider);
  await phone.set({airplaneMode: true});
  await logSession(phone);
  await phone.tap('Back');
  await admin.firestore.doc(`users/${rider.id}`).update({horseIds: [kept]});
  await admin.firestore
    .doc(`horses/${gone}`)
    .set({ownerId: rider.id, deleted: true, syncedAt: new Date()});

  await phone.set({airplaneMode: false});
  await expect(phone.shown(/A horse is not on the server/)).toBeVisible();
  await expect(phone.heading('Horses')).toBeVisible();
  await phone.restart();
  await expect(
    phone.shown('A deleted horse left unsynced work.'),
  ).toBeVisible();
  await phone.screenshot('stranded');
  await phone.tap('Review');
  await expect(phone.heading('A deleted horse')).toBeVisible();
  await phone.inspect('refused');
  await phone.tap('Move to another horse');
  await phone.inspect('move');
  await page.getByRole('dialog').getByRole('button', {name}).click();
  await expect(phone.heading('All synced')).toBeVisible();
  expect(await sessionsOnServer(rider)).toMatchObject([{horseId: kept}]);
});

test('a session refused after a lapse stays marked, and can be discarded', async ({
  phone,
}) => {
  const rider = await newRider({premium: true, horses: [{}, {name: 'Comet'}]});
  await phone.openHorse(rider, 'Comet');
  await phone.set({airplaneMode: true});
  await logSession(phone);
  await admin.firestore
    .doc(`users/${rider.id}`)
    .update({premiumUntil: new Date()});
  await phone.set({airplaneMode: false});
  await expect(phone.shown(/some changes stay on this phone/)).toBeVisible();
  await expect(phone.shown('Not synced')).toBeVisible();

  await phone.restart();
  await openSyncPage(phone, '1 change refused');
  await phone.screenshot('lapsed');
  await phone.tap('Discard');
  await phone.screenshot('discard');
  await phone.answer('Discard');
  await expect(phone.heading('All synced')).toBeVisible();
  expect(await sessionsOnServer(rider)).toEqual([]);
});
