import {simulateRoute} from '../../dev/routes/simulateRoute';
import {samplesOf} from '../../src/training/ride/samplesOf';
import {button, heading, shown} from './support/finders';
import {openTab} from './support/thursday';
import {newRider} from '../support/riders';
import {expect, test} from './support/test';

test('a double tap on Back leaves one screen, and one on an arrow turns two pages', async ({
  phone,
  page,
}) => {
  await page.clock.setSystemTime(new Date('2026-09-17T12:00'));
  await phone.openHorse(await newRider());
  await phone.tap('Settings');
  await button(phone, /^Heart rate zones/).click();
  await button(phone, 'Back').dblclick();
  await expect(heading(phone, 'Settings')).toBeVisible();

  await phone.tap('Back');
  await openTab(page, 'Schedule');
  await button(phone, 'Previous week').dblclick();
  await expect(heading(phone, '31 Aug – 6 Sep')).toBeVisible();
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
  await openTab(phone.page, 'Log');
  await button(phone, /^Dressage/).click();
  await expect(button(phone, 'Enlarge map')).toBeVisible();
  await phone.page.getByLabel('Add a comment').fill('Keen today');
  await phone.tap('Send comment');
  await phone.tap('Move to another horse');
  await expect(
    shown(phone, 'Moving deletes its 1 comment for good.'),
  ).toBeVisible();
  await phone.expectAccessible();
  await phone.screenshot('move-session');
  await phone.tap('Comet');
  await expect(shown(phone, 'Moved to Comet')).toBeVisible();
  await expect(shown(phone, 'Comet')).toBeVisible();
  await phone.tap('Back');
  await expect(shown(phone, 'No sessions yet')).toBeVisible();

  await secondPhone.openHorse(rider, 'Comet');
  await openTab(secondPhone.page, 'Log');
  await button(secondPhone, /^Dressage/).click();
  await expect(button(secondPhone, 'Enlarge map')).toBeVisible();
});
