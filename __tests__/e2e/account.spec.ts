import {TEST_PASSWORD} from '../../dev/logins';
import {newRider} from '../support/riders';
import {admin, allOnServer} from '../support/server';
import {logSession, openSyncPage} from './support/journeys';
import {expect, test} from './support/test';

const password = page => page.getByLabel('Password', {exact: true});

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
  await expect(phone.shown(/^1 session$/)).toBeVisible();
  await phone.screenshot('offline');
  await phone.tap('Back');
  await phone.tap('Sign out');
  await expect(
    phone.shown(/^1 change has not reached the server/),
  ).toBeVisible();
  await phone.inspect('sign-out');
  await phone.answer('Sign out');
  await expect(phone.button('Create account')).toBeVisible();

  await phone.set({airplaneMode: false});
  await phone.signIn(await newRider({horses: [{name: 'Comet'}]}));
  await expect(phone.button(/^Comet/)).toBeVisible();
  await expect(page.getByText('Storm')).toHaveCount(0);
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await expect(phone.shown('Everything is synced.')).toBeVisible();
  await phone.answer('Sign out');

  const uploaded = () => allOnServer('sessions', 'ownerId', rider.id);
  expect(await uploaded()).toHaveLength(0);
  await phone.signIn(rider);
  await openSyncPage(phone, 'All synced');
  expect(await uploaded()).toHaveLength(1);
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
  await phone.tap(/^Sign out/);
  const refusal = page.getByRole('alert').filter({hasText: 'your ride first'});
  await expect(refusal).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await phone.tap('Delete account');
  await expect(phone.heading('Delete account')).toBeVisible();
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
  await phone.answer('Delete for good');
  await expect(phone.shown('The email or password is wrong.')).toBeVisible();
  await phone.inspect('delete-account');
  await password(page).fill(TEST_PASSWORD);
  await phone.tap('Delete my account');
  await phone.answer('Delete for good');
  await expect(phone.button('Create account')).toBeVisible({timeout: 60_000});

  await expect(admin.auth.getUser(rider.id)).rejects.toThrow('no user record');
  const horse = admin.firestore.doc(`horses/${rider.logs[0].horse.id}`);
  expect((await horse.get()).get('name')).toBeUndefined();
  expect(await phoneHolds(page, notes)).toBe(false);
  expect(await phoneHolds(page, horse.id)).toBe(false);

  await secondPhone.tap('Details');
  await secondPhone.inspect('deleted');
  await secondPhone.tap('Remove from this phone');
  await secondPhone.answer('Remove');
  await expect(secondPhone.button('Create account')).toBeVisible();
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
  await expect(phone.shown('Sign in again to sync.')).toBeVisible();
  await phone.inspect('sign-in-bar');
  await logSession(phone);
  await expect(phone.shown('Not synced')).toBeVisible();

  const changed = `new-${TEST_PASSWORD}`;
  await admin.auth.updateUser(rider.id, {disabled: false, password: changed});
  await phone.tap('Back');
  await phone.tap('Sign in');
  await password(page).fill(changed);
  await phone.inspect('sign-in-again');
  await phone.tap('Sign in');
  await expect(phone.heading('All synced')).toBeVisible();
});
