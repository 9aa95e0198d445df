import {randomUUID} from 'node:crypto';
import {TEST_PASSWORD} from '../../dev/logins';
import {newRider, shareHorse} from '../support/riders';
import {admin} from '../support/server';
import {expect, test} from './support/test';

const FREE = 'You are on the free plan';
const ACTIVE = /^Premium is active until/;

const openPaywall = async phone => {
  await phone.tap('Settings');
  await phone.tap(/^Premium/);
};

test('acceptance 1: a free account has one horse, and a second opens the Paywall', async ({
  phone,
}) => {
  await phone.tap('Create account');
  await phone.field('Email').fill(`${randomUUID()}@example.com`);
  await phone.field('Password').fill(TEST_PASSWORD);
  await phone.tap('Sign up');
  await expect(phone.heading('Add your first horse')).toBeVisible();
  await expect(phone.button('Join shared log')).toBeVisible();
  await phone.inspect('horses-empty');

  await phone.tap('Add horse');
  await phone.field('Name').fill('Storm');
  await phone.tap('Save');
  await expect(phone.heading('Storm')).toBeVisible();
  await expect(phone.shown('No sessions yet')).toBeVisible();

  await phone.tap('Horses');
  await phone.tap('Add horse');
  await expect(phone.heading('Another horse needs Premium')).toBeVisible();
  await expect(phone.shown('€4.99 / month')).toBeVisible();
  await phone.inspect('paywall');

  await phone.tap('Buy Premium');
  await expect(phone.shown(ACTIVE)).toBeVisible();
  await phone.screenshot('paywall-active');
  await phone.tap('Add horse');
  await phone.field('Name').fill('Comet');
  await phone.tap('Save');
  await expect(phone.heading('Comet')).toBeVisible();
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
  await expect(phone.button('Log manually')).toBeVisible();

  await phone.expirePremium();
  await expect(
    phone.shown(/^Comet is read-only because Premium has ended/),
  ).toBeVisible();
  await expect(phone.button(/Start ride|Log manually/)).toHaveCount(0);
  await expect(secondPhone.heading('Sharing paused')).toBeVisible();
  await secondPhone.screenshot('paused');
  await secondPhone.tap('Horses');
  await expect(secondPhone.button(/^Storm/)).toContainText('Sharing paused');

  await phone.tap('Horses');
  await expect(phone.button(/^Comet/)).toContainText(
    /dressage, 45\smin.*Read-only/,
  );
  await phone.inspect('horses-lapsed');
  await phone.tap(/^Storm/);
  await expect(phone.button('Log manually')).toBeVisible();
  await phone.tap(/^Sharing/);
  await expect(phone.shown(/^Sharing is paused/)).toBeVisible();
  await phone.screenshot('sharing-lapsed');

  await phone.tap('Renew to share');
  await expect(phone.shown(/^Premium ended on/)).toBeVisible();
  await phone.tap('Renew Premium');
  await expect(secondPhone.button(/^Storm/)).not.toContainText(
    'Sharing paused',
  );
  await phone.tap('Back');
  await expect(phone.button('Create invite code')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Horses');
  await phone.tap(/^Comet/);
  await expect(phone.button('Log manually')).toBeVisible();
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
  await expect(phone.shown(/no subscription to restore/)).toBeVisible();
  for (const [billing, message] of [
    ['cancel', 'The purchase was cancelled. Your plan has not changed.'],
    ['pend', /^The purchase is waiting for approval/],
    ['fail', 'The store could not complete this. Your plan has not changed.'],
  ]) {
    await phone.set({billing});
    await phone.tap('Buy Premium');
    await expect(phone.shown(message)).toBeVisible();
  }
  await phone.set({billing: 'hang'});
  await phone.tap('Buy Premium');
  await page.clock.fastForward(30_000);
  await expect(phone.shown(/^The store is taking too long/)).toBeVisible();
  await phone.screenshot('paywall-slow');
  await expect(phone.shown(FREE)).toBeVisible();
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
    phone.shown(/^Your purchase is not confirmed yet/),
  ).toBeVisible();
  await expect(phone.button('Buy Premium')).toBeHidden();
  await expect(phone.shown(FREE)).toBeVisible();
  await phone.screenshot('paywall-unconfirmed');

  await page.unrouteAll();
  await phone.restart();
  await openPaywall(phone);
  await expect(phone.shown(ACTIVE)).toBeVisible();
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
  await expect(secondPhone.shown(/not offered on this device/)).toBeVisible();
  await expect(secondPhone.button(/Buy|Restore/)).toHaveCount(0);
  await secondPhone.screenshot('paywall-android');

  await phone.tap('Buy Premium');
  await expect(secondPhone.shown(ACTIVE)).toBeVisible();
  await secondPhone.tap('Privacy');
  await secondPhone.inspect('privacy');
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
  await expect(phone.shown('Looking for your horses…')).toBeVisible();
  await expect(phone.button('Add horse')).toBeHidden();

  giveUp();
  await expect(phone.shown(/^No connection/)).toBeVisible();
  await expect(phone.button('Add horse')).toBeVisible();
  await phone.screenshot('horses-offline');

  await page.unrouteAll();
  await expect(phone.button(/^Storm/)).toBeVisible();
});
