import {TEST_PASSWORD} from '../../dev/logins';
import {admin, newRider} from '../support/riders';
import {logSession, notSynced, openSyncPage, shown} from './support/syncing';
import {expect, test} from './support/test';

const inDialog = (page, name) =>
  page.getByRole('dialog').getByRole('button', {name, exact: true}).click();

const password = page => page.getByLabel('Password', {exact: true});

const greeting = page => page.getByRole('button', {name: 'Create account'});

/** Whether the text is anywhere in the phone's database files or preferences. */
const phoneHolds = async (page, text) => {
  await page.goto('about:blank');
  await page.route('**/blank', route => route.fulfill({body: ''}));
  await page.goto('blank');
  return page.evaluate(async wanted => {
    const read = async entry =>
      entry.kind === 'file'
        ? (await entry.getFile()).text()
        : (await Array.fromAsync(entry.values(), read)).join();
    const files = await read(await navigator.storage.getDirectory());
    return (files + JSON.stringify(localStorage)).includes(wanted);
  }, text);
};

test('sign-out says what is unsynced and keeps it, out of sight of the next account', async ({
  phone,
  page,
}) => {
  const rider = await newRider();
  await phone.openHorse(rider);
  await phone.set({airplaneMode: true});
  await logSession(phone);
  await phone.tap('Back');
  await openSyncPage(phone, '1 change not synced');
  await expect(shown(page, /^1 session$/)).toBeVisible();
  await phone.screenshot('offline');
  await phone.tap('Back');
  await phone.tap('Sign out');
  await expect(
    shown(page, /^1 change has not reached the server/),
  ).toBeVisible();
  await phone.expectAccessible();
  await phone.screenshot('sign-out');
  await inDialog(page, 'Sign out');
  await expect(greeting(page)).toBeVisible();

  await phone.set({airplaneMode: false});
  await phone.signIn(await newRider({horses: [{name: 'Comet'}]}));
  await expect(page.getByRole('button', {name: /^Comet/})).toBeVisible();
  await expect(page.getByText('Storm')).toHaveCount(0);
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await expect(shown(page, 'Everything is synced.')).toBeVisible();
  await inDialog(page, 'Sign out');

  const sessions = admin.firestore
    .collection('sessions')
    .where('ownerId', '==', rider.id);
  expect((await sessions.get()).size).toBe(0);
  await phone.signIn(rider);
  await openSyncPage(phone, 'All synced');
  expect((await sessions.get()).size).toBe(1);
});

test('a ride under way blocks sign-out and account deletion', async ({
  phone,
  page,
}) => {
  await phone.openHorse(await newRider());
  await phone.tap('Start ride');
  await phone.tap('Start');
  await phone.tap('Back');
  await phone.tap('Settings');
  await page.getByRole('button', {name: /^Sign out/}).click();
  const refusal = page.getByRole('alert').filter({hasText: 'your ride first'});
  await expect(refusal).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await phone.tap('Delete account');
  await expect(
    page.getByRole('heading', {name: 'Delete account'}),
  ).toBeVisible();
  await expect(password(page)).toBeHidden();
});

test('deleting the account asks for the password, and leaves nothing on the server or either phone', async ({
  phone,
  page,
  secondPhone,
}) => {
  const notes = 'Behind the mill';
  const rider = await newRider({
    premium: true,
    horses: [{sessions: [{notes}]}],
  });
  await phone.openHorse(rider);
  await openSyncPage(phone, 'All synced');
  expect(await phoneHolds(page, notes)).toBe(true);
  await secondPhone.openHorse(rider);

  await phone.restart();
  await phone.tap('Settings');
  await phone.tap('Delete account');
  await password(page).fill('not the one');
  await phone.tap('Delete my account');
  await inDialog(page, 'Delete for good');
  await expect(shown(page, 'The email or password is wrong.')).toBeVisible();
  await phone.expectAccessible();
  await phone.screenshot('delete-account');
  await password(page).fill(TEST_PASSWORD);
  await phone.tap('Delete my account');
  await inDialog(page, 'Delete for good');
  await expect(greeting(page)).toBeVisible({timeout: 60_000});

  await expect(admin.auth.getUser(rider.id)).rejects.toThrow('no user record');
  const horse = admin.firestore.doc(`horses/${rider.logs[0].horse.id}`);
  expect((await horse.get()).get('name')).toBeUndefined();
  expect(await phoneHolds(page, notes)).toBe(false);
  expect(await phoneHolds(page, horse.id)).toBe(false);

  await secondPhone.tap('Details');
  await secondPhone.expectAccessible();
  await secondPhone.screenshot('deleted');
  await secondPhone.tap('Remove from this phone');
  await inDialog(secondPhone.page, 'Remove');
  await expect(greeting(secondPhone.page)).toBeVisible();
  expect(await phoneHolds(secondPhone.page, notes)).toBe(false);
});

test('when the server ends the sign-in, the log stays open and syncs after the new password', async ({
  phone,
  page,
}) => {
  const rider = await newRider();
  await phone.openHorse(rider);
  await admin.auth.updateUser(rider.id, {disabled: true});
  await phone.restart();
  await expect(shown(page, 'Sign in again to sync.')).toBeVisible();
  await phone.expectAccessible();
  await phone.screenshot('sign-in-bar');
  await logSession(phone);
  await expect(notSynced(page)).toBeVisible();

  const changed = `new-${TEST_PASSWORD}`;
  await admin.auth.updateUser(rider.id, {disabled: false, password: changed});
  await phone.tap('Back');
  await phone.tap('Sign in');
  await password(page).fill(changed);
  await phone.expectAccessible();
  await phone.screenshot('sign-in-again');
  await phone.tap('Sign in');
  await expect(page.getByRole('heading', {name: 'All synced'})).toBeVisible();
});
