import {
  finishRide,
  pairStrap,
  prepareRide,
  riddenSeconds,
  rideUntil,
  saveRide,
} from './support/riding';
import {expect, test} from './support/test';

const chart = page =>
  page.getByRole('img', {name: /^Chart of heart rate and speed/});
const map = page => page.getByRole('img', {name: /^Map of the ride/});
const eventsOf = (phone, kind) =>
  phone.events.filter(event => event.kind === kind);

test('acceptance 4: a GPS ride of 3 km in 20 min shows its figures and track', async ({
  phone,
  page,
}) => {
  await prepareRide(phone, {location: 'askable'});
  await expect(page.getByText('Canterline uses your location')).toBeVisible();
  await phone.inspect('location-reason');
  await phone.tap('Continue');
  await expect(phone.figure('GPS: Ready')).toBeVisible();
  await phone.inspect('before-start');

  await phone.button('Start').dblclick();
  await phone.expectScreen('Recording');
  await phone.tap('Finish');
  await phone.expectScreen('Under a minute');
  await rideUntil(phone, 1200);
  await expect(page.getByRole('dialog')).toBeHidden();
  await finishRide(phone);
  await phone.expectScreen('Review ride');
  await phone.inspect('review');
  await saveRide(phone);
  await expect(phone.figure('Distance: 3.0 km')).toBeVisible();
  await expect(phone.figure(/^Average speed: (9\.0|8\.9) km.h$/)).toBeVisible();
  await expect(map(page)).toBeVisible();

  await phone.tap('Back');
  await phone.expectScreen('Storm');
  await expect(phone.button(/Return to the ride/)).toBeHidden();
});

test('acceptance 5: with location denied, manual logging and Settings are offered', async ({
  phone,
  page,
}) => {
  await prepareRide(phone, {location: 'askable', locationAnswer: 'blocked'});
  await phone.tap('Continue');
  await phone.expectScreen('Location is not allowed');
  await expect(phone.button('Start')).toBeHidden();
  await phone.inspect('location-denied');

  await phone.tap('Settings');
  await phone.tap('Log manually');
  await phone.expectScreen('Log a session');
  await phone.tap('Back');
  await expect(page.getByText('No sessions yet')).toBeVisible();
  expect(phone.events.map(({kind}) => kind)).toEqual(['openSettings']);
});

test('acceptance 6: the pulse shows live, recovery is recorded, and the chart has both lines', async ({
  phone,
  page,
}) => {
  await prepareRide(phone);
  await pairStrap(phone);
  await phone.tap('Start');
  await rideUntil(phone, 400);
  await expect(phone.figure(/^Heart rate: 120 bpm/)).toBeVisible();
  await expect(map(page)).toBeVisible();
  await phone.inspect('riding');

  await finishRide(phone);
  await phone.expectScreen('Recovery');
  await expect(page.getByRole('timer')).toHaveText(/^9:\d\d left$/);
  await phone.inspect('recovery');
  await phone.set({speed: 300});
  await saveRide(phone);
  await expect(phone.figure('After 10 min: 120 bpm')).toBeVisible();
  await expect(chart(page)).toHaveAccessibleName(/10 min of recovery/);
  await expect(page.getByTestId('heart-line')).toHaveAttribute('d', /L/);
  await expect(page.getByTestId('speed-line')).toHaveAttribute('d', /L/);
});

test('acceptance 7: a lost sensor shows a banner, GPS goes on, and the session has a gap', async ({
  phone,
  page,
}) => {
  await prepareRide(phone, {route: 'hack'});
  await pairStrap(phone);
  await phone.tap('Start');
  await rideUntil(phone, 60);

  await phone.set({strap: 'silent'});
  await rideUntil(phone, (await riddenSeconds(phone)) + 12);
  const banner = page.getByText('Sensor lost – reconnecting');
  await expect(banner).toBeVisible();
  await expect(phone.figure('Heart rate: none')).toBeVisible();
  await phone.inspect('sensor-lost');
  const distance = async () =>
    parseFloat(await phone.figure(/^Distance/).innerText());
  const before = await distance();
  await rideUntil(phone, (await riddenSeconds(phone)) + 90);
  expect(await distance()).toBeGreaterThan(before + 0.1);
  expect(eventsOf(phone, 'vibrate')).toHaveLength(1);

  await phone.set({strap: 'working'});
  await rideUntil(phone, (await riddenSeconds(phone)) + 60);
  await expect(banner).toBeHidden();
  await finishRide(phone);
  await phone.tap('Skip recovery');
  await saveRide(phone);
  await expect(chart(page)).toHaveAccessibleName(/1 gap in heart rate/);
});

test('with Bluetooth off the ride goes on, and one under a minute is continued or discarded', async ({
  phone,
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await prepareRide(phone, {bluetooth: 'off'}, {units: 'mi'});
  await phone.screenshot('bluetooth-off');
  await phone.tap('Start');
  await expect(page.getByText('Bluetooth is off')).toBeVisible();
  await expect(phone.figure(/^Distance: 0\.\d\d mi$/)).toBeInViewport({
    ratio: 1,
  });
  for (const name of ['Sensor', 'Pause', 'Finish']) {
    const control = page.getByRole('button', {name});
    const {width, height} = await control.boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(64);
    await expect(control).toBeInViewport({ratio: 1});
  }

  await phone.tap('Finish');
  await phone.inspect('too-short');
  await phone.tap('Continue');
  await phone.expectScreen('Recording');
  await phone.tap('Finish');
  await phone.tap('Discard');
  await expect(page.getByText('No sessions yet')).toBeVisible();
  expect(eventsOf(phone, 'stopRunning')).toHaveLength(1);
});

test('an indoor ride needs no location, warns at the ceiling, and times a vet gate', async ({
  phone,
  page,
}) => {
  await prepareRide(
    phone,
    {location: 'off', bluetooth: 'askable'},
    {
      horses: [
        {name: 'Sir Reginald Thunderhooves of Ashcombe', ceilingHr: 110},
      ],
    },
  );
  await phone.choose('Indoor');
  await phone.tap('Sensor');
  await phone.inspect('bluetooth-reason');
  await phone.tap('Continue');
  await expect(phone.button(/next box.*Weak signal/)).toBeVisible();
  await phone.inspect('pairing');
  await phone.tap(/^Girth strap.*Strong signal/);
  await expect(phone.figure('Heart rate: 120 bpm')).toBeVisible();
  await expect(page.getByText('Battery 85%')).toBeVisible();
  await phone.inspect('paired');
  await phone.tap('Done');
  await phone.inspect('before-indoor');

  await phone.tap('Start');
  await expect(page.getByText('Over the heart rate ceiling')).toBeVisible();
  await expect.poll(() => eventsOf(phone, 'vibrate')).toHaveLength(1);
  await rideUntil(phone, 90);
  await phone.inspect('indoor');

  await phone.tap('Pause');
  await expect(page.getByText('Target 64 bpm')).toBeVisible();
  await phone.set({pulse: 'route', speed: 10});
  await expect(page.getByText(/^Down to 64 bpm in 0:\d\d$/)).toBeVisible();
  await phone.inspect('indoor-gate');
});
