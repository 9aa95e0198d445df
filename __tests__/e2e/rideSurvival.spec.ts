import {FieldValue, Timestamp} from 'firebase-admin/firestore';
import {newRider} from '../support/riders';
import {admin} from '../support/server';
import {
  finishRide,
  pairStrap,
  prepareRide,
  riddenSeconds,
  rideUntil,
  saveRide,
} from './support/riding';
import {expect, test} from './support/test';

const rideBar = page => page.getByRole('button', {name: /Return to the ride/});

test('a ride survives a reload while riding, in recovery and in Review', async ({
  phone,
  page,
}) => {
  await prepareRide(phone);
  await pairStrap(phone);
  await phone.tap('Start');
  await rideUntil(phone, 1202);
  const seconds = await riddenSeconds(phone);

  await phone.restart();
  await expect(page.getByText('your ride is safe')).toBeVisible();
  expect(await riddenSeconds(phone)).toBeGreaterThanOrEqual(seconds - 5);
  await expect(phone.figure(/^Distance: 3\.0\d km$/)).toBeVisible();
  await phone.inspect('reopened');
  await phone.tap('Resume');
  await expect(phone.figure(/^Heart rate: 120 bpm/)).toBeVisible();
  await rideUntil(phone, seconds + 1200);
  await phone.tap('Finish');
  await phone.inspect('finish');
  await phone.tap('Finish ride');
  await expect(page.getByRole('timer')).toHaveText(/^9:(?!59|58)/);

  await phone.restart();
  await phone.expectScreen('Recovery');
  await phone.tap('Skip recovery');
  await phone.expectScreen('Review ride');
  await phone.tap('Back');
  await phone.inspect('ride-bar');
  await rideBar(page).click();
  await phone.expectScreen('Review ride');

  await phone.restart();
  await expect(phone.button('Resume')).toBeVisible();
  await phone.tap('Finish');
  await saveRide(phone);
  await expect(phone.figure('Distance: 6.0 km')).toBeVisible();
});

test('neither leaving the screen nor a render error stops a ride', async ({
  phone,
  page,
}) => {
  phone.allowError(/The stopwatch broke|The above error occurred/);
  await prepareRide(phone);
  await phone.tap('Start');
  await phone.tap('Back');
  await expect(rideBar(page)).toBeVisible();

  // The bar lies outside each screen's error boundary, so this takes the whole app's screens down.
  const padStart = await page.evaluateHandle(() => {
    const working = String.prototype.padStart;
    Object.assign(String.prototype, {
      padStart: () => {
        throw new Error('The stopwatch broke');
      },
    });
    return working;
  });
  await phone.expectScreen('This could not be shown');
  await padStart.evaluate(working => {
    Object.assign(String.prototype, {padStart: working});
  });
  await phone.tap('Try again');

  await phone.expectScreen('Recording');
  await rideUntil(phone, 1200);
  await expect(phone.figure(/^Distance: 3\.0\d km$/)).toBeVisible();
  expect(phone.events.map(({kind}) => kind)).toEqual(['keepRunning']);
});

const rideSecondHorse = async phone => {
  const rider = await newRider({premium: true, horses: [{}, {name: 'Comet'}]});
  await phone.openHorse(rider, 'Comet');
  await phone.tap('Start ride');
  await phone.tap('Start');
  await rideUntil(phone, 70);
  return rider;
};

test('a ride is saved although Premium ended on the way', async ({
  phone,
  page,
}) => {
  const {id} = await rideSecondHorse(phone);
  await admin.firestore.doc(`users/${id}`).update({
    premiumUntil: Timestamp.fromMillis(Date.now() - 1000),
    syncedAt: FieldValue.serverTimestamp(),
  });
  await phone.set({airplaneMode: true});
  await phone.set({airplaneMode: false});
  await phone.tap('Back');
  await expect(page.getByText('Comet is read-only')).toBeVisible();
  await rideBar(page).click();
  await finishRide(phone);
  await saveRide(phone);
  await expect(
    page.getByText('Not synced').filter({visible: true}).first(),
  ).toBeVisible();
});

test('a ride whose horse was deleted elsewhere is saved for another', async ({
  phone,
  page,
}) => {
  const {id, logs} = await rideSecondHorse(phone);
  await admin.firestore.doc(`horses/${logs[1].horse.id}`).set({
    ownerId: id,
    deleted: true,
    syncedAt: FieldValue.serverTimestamp(),
  });
  await phone.set({airplaneMode: true});
  await phone.set({airplaneMode: false});
  await finishRide(phone);
  await expect(page.getByText('It will be saved for Storm')).toBeVisible();
  await phone.inspect('horse-deleted');
  await saveRide(phone);
});
