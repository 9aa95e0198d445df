import {randomUUID} from 'node:crypto';
import {TEST_PASSWORD} from '../../dev/logins';
import {admin, newRider, shareHorse} from '../support/riders';
import {button, heading, shown} from './support/finders';
import {expect, test} from './support/test';

const FREE = 'You are on the free plan';
const ACTIVE = /^Premium is active until/;

const openPaywall = async phone => {
  await phone.tap('Settings');
  await button(phone, /^Premium/).click();
};

test('acceptance 1: a free account has one horse, and a second opens the Paywall', async ({
  phone,
  page,
}) => {
  await phone.tap('Create account');
  await page
    .getByRole('textbox', {name: 'Email'})
    .fill(`${randomUUID()}@example.com`);
  await page.getByRole('textbox', {name: 'Password'}).fill(TEST_PASSWORD);
  await phone.tap('Sign up');
  await expect(heading(phone, 'Add your first horse')).toBeVisible();
  await expect(button(phone, 'Join shared log')).toBeVisible();
  await phone.expectAccessible();
  await phone.screenshot('horses-empty');

  await phone.tap('Add horse');
  await page.getByRole('textbox', {name: 'Name'}).fill('Storm');
  await phone.tap('Save');
  await expect(heading(phone, 'Storm')).toBeVisible();
  await expect(shown(phone, 'No sessions yet')).toBeVisible();

  await phone.tap('Horses');
  await phone.tap('Add horse');
  await expect(heading(phone, 'Another horse needs Premium')).toBeVisible();
  await expect(shown(phone, '€4.99 / month')).toBeVisible();
  await phone.expectAccessible();
  await phone.screenshot('paywall');

  await phone.tap('Buy Premium');
  await expect(shown(phone, ACTIVE)).toBeVisible();
  await phone.screenshot('paywall-active');
  await phone.tap('Add horse');
  await page.getByRole('textbox', {name: 'Name'}).fill('Comet');
  await phone.tap('Save');
  await expect(heading(phone, 'Comet')).toBeVisible();
});

test('acceptance 11: a lapse makes the second horse read-only and pauses shares, until renewal', async ({
  phone,
  secondPhone,
}) => {
  const owner = await newRider({
    premium: true,
    horses: [{}, {name: 'Comet', sessions: [{}]}],
  });
  const viewer = await newRider({horses: [], displayName: 'Instructor'});
  await shareHorse(owner, viewer);
  await phone.openHorse(owner, 'Comet');
  await secondPhone.openHorse(viewer, 'Storm');
  await expect(button(phone, 'Log manually')).toBeVisible();

  await phone.expirePremium();
  await expect(
    shown(phone, /^Comet is read-only because Premium has ended/),
  ).toBeVisible();
  await expect(button(phone, /Start ride|Log manually/)).toHaveCount(0);
  await expect(heading(secondPhone, 'Sharing paused')).toBeVisible();
  await secondPhone.screenshot('paused');
  await secondPhone.tap('Horses');
  await expect(button(secondPhone, /^Storm/)).toContainText('Sharing paused');

  await phone.tap('Horses');
  await expect(button(phone, /^Comet/)).toContainText(
    /dressage, 45\smin.*Read-only/,
  );
  await phone.expectAccessible();
  await phone.screenshot('horses-lapsed');
  await button(phone, /^Storm/).click();
  await expect(button(phone, 'Log manually')).toBeVisible();
  await button(phone, /^Sharing/).click();
  await expect(shown(phone, /^Sharing is paused/)).toBeVisible();
  await phone.screenshot('sharing-lapsed');

  await phone.tap('Renew to share');
  await expect(shown(phone, /^Premium ended on/)).toBeVisible();
  await phone.tap('Renew Premium');
  await expect(button(secondPhone, /^Storm/)).not.toContainText(
    'Sharing paused',
  );
  await phone.tap('Back');
  await expect(button(phone, 'Create invite code')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Horses');
  await button(phone, /^Comet/).click();
  await expect(button(phone, 'Log manually')).toBeVisible();
});

test('a cancelled, pending, failed or slow purchase says so and changes nothing', async ({
  phone,
  page,
}) => {
  const rider = await newRider();
  await page.clock.install();
  await phone.signIn(rider);
  await openPaywall(phone);

  await phone.tap('Restore purchase');
  await expect(shown(phone, /no subscription to restore/)).toBeVisible();
  for (const [billing, message] of [
    ['cancel', 'The purchase was cancelled. Your plan has not changed.'],
    ['pend', /^The purchase is waiting for approval/],
    ['fail', 'The store could not complete this. Your plan has not changed.'],
  ]) {
    await phone.set({billing});
    await phone.tap('Buy Premium');
    await expect(shown(phone, message)).toBeVisible();
  }
  await phone.set({billing: 'hang'});
  await phone.tap('Buy Premium');
  await page.clock.fastForward(30_000);
  await expect(shown(phone, /^The store is taking too long/)).toBeVisible();
  await phone.screenshot('paywall-slow');
  await expect(shown(phone, FREE)).toBeVisible();
  const user = await admin.firestore.doc(`users/${rider.id}`).get();
  expect(user.get('premiumUntil')).toBeNull();
});

test('a receipt that missed the server is sent again after a restart', async ({
  phone,
  page,
}) => {
  await phone.signIn(await newRider());
  await openPaywall(phone);
  await page.route('**/verifyPurchase', route => route.abort());
  await phone.tap('Buy Premium');
  await expect(
    shown(phone, /^Your purchase is not confirmed yet/),
  ).toBeVisible();
  await expect(button(phone, 'Buy Premium')).toBeHidden();
  await expect(shown(phone, FREE)).toBeVisible();
  await phone.screenshot('paywall-unconfirmed');

  await page.unrouteAll();
  await phone.restart();
  await openPaywall(phone);
  await expect(shown(phone, ACTIVE)).toBeVisible();
  await phone.tap('Manage subscription');
  await expect
    .poll(() => phone.events)
    .toContainEqual({
      kind: 'openLink',
      detail: 'https://apps.apple.com/account/subscriptions',
    });
});

test('a device that cannot buy gets the Premium bought on another', async ({
  phone,
  secondPhone,
}) => {
  const rider = await newRider();
  await secondPhone.set({storeSells: false});
  for (const one of [phone, secondPhone]) {
    await one.signIn(rider);
    await openPaywall(one);
  }
  await expect(shown(secondPhone, /not offered on this device/)).toBeVisible();
  await expect(button(secondPhone, /Buy|Restore/)).toHaveCount(0);
  await secondPhone.screenshot('paywall-android');

  await phone.tap('Buy Premium');
  await expect(shown(secondPhone, ACTIVE)).toBeVisible();
  await secondPhone.tap('Privacy');
  await secondPhone.expectAccessible();
  await secondPhone.screenshot('privacy');
});

test('the Add Horse prompt waits for the first pull, but not for a connection', async ({
  phone,
  page,
}) => {
  let giveUp;
  const stall = new Promise(resolve => {
    giveUp = resolve;
  });
  await page.route('**/databases/**', route => stall.then(() => route.abort()));
  await phone.signIn(await newRider());
  await expect(shown(phone, 'Looking for your horses…')).toBeVisible();
  await expect(button(phone, 'Add horse')).toBeHidden();

  giveUp();
  await expect(shown(phone, /^No connection/)).toBeVisible();
  await expect(button(phone, 'Add horse')).toBeVisible();
  await phone.screenshot('horses-offline');

  await page.unrouteAll();
  await expect(button(phone, /^Storm/)).toBeVisible();
});
