import {simulateRoute} from '../../dev/routes/simulateRoute';
import {samplesOf} from '../../src/training/ride/samplesOf';
import {newRider} from '../support/riders';
import {expect, test} from './support/test';

test('a double tap on Back leaves one screen, and one on an arrow turns two pages', async ({
  phone,
  page,
}) => {
  await page.clock.setSystemTime(new Date('2026-09-17T12:00'));
  await phone.openHorse(await newRider());
  await phone.tap('Settings');
  await phone.tap(/^Heart rate zones/);
  await phone.button('Back').dblclick();
  await expect(phone.heading('Settings')).toBeVisible();

  await phone.tap('Back');
  await phone.openTab('Schedule');
  await phone.button('Previous week').dblclick();
  await expect(phone.heading('31 Aug – 6 Sep')).toBeVisible();
});

test('a ride logged for the wrong horse moves with its recording, and warns of its comments', async ({
  phone,
  secondPhone,
}) => {
  const {samples} = samplesOf(simulateRoute([{kmh: 12, seconds: 600}]));
  const rider = await newRider({
    premium: true,
    horses: [{sessions: [{samples}]}, {name: 'Comet'}],
  });
  await phone.openHorse(rider);
  await phone.openTab('Log');
  await phone.tap(/^Dressage/);
  await expect(phone.button('Enlarge map')).toBeVisible();
  await phone.page.getByLabel('Add a comment').fill('Keen today');
  await phone.tap('Send comment');
  await phone.tap('Move to another horse');
  await expect(
    phone.shown('Moving deletes its 1 comment for good.'),
  ).toBeVisible();
  await phone.inspect('move-session');
  await phone.tap('Comet');
  await expect(phone.shown('Moved to Comet')).toBeVisible();
  await expect(phone.shown('Comet')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.shown('No sessions yet')).toBeVisible();

  await secondPhone.openHorse(rider, 'Comet');
  await secondPhone.openTab('Log');
  await secondPhone.tap(/^Dressage/);
  await expect(secondPhone.button('Enlarge map')).toBeVisible();
});

test('a keyboard presses one control after another, with no place to guard', async ({
  phone,
  page,
}) => {
  await phone.openHorse(await newRider());
  for (const name of ['Goals', 'Log']) {
    await page.getByRole('tab', {name}).press('Enter');
    await expect(phone.heading(name)).toBeVisible();
  }
});
