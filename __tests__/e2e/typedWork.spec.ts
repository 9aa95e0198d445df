import {FieldValue} from 'firebase-admin/firestore';
import {admin} from '../support/server';
import {newRider, shareHorse} from '../support/riders';
import {finishRide, prepareRide, rideUntil} from './support/riding';
import {expect, test} from './support/test';

test('what is entered in Review outlasts Back, Resume and the app', async ({
  phone,
  page,
}) => {
  await prepareRide(phone);
  await phone.tap('Start');
  await rideUntil(phone, 70);
  await finishRide(phone);
  await page.getByLabel('Discipline').selectOption('endurance');
  await phone.slide('Effort', 7);
  await phone.slide('Hydration', 4);
  await phone.field('Notes').fill('Drank at the ford');
  await phone.tap('Back');
  await phone.tap('Open ride');
  await expect(phone.field('Notes')).toHaveValue('Drank at the ford');
  await phone.tap('Resume');
  await finishRide(phone);
  await phone.slide('Pace', 3);

  await phone.restart();
  await phone.tap('Finish');
  await expect(phone.field('Notes')).toHaveValue('Drank at the ford');
  await phone.tap('Trim');
  await phone.tap('End 30 seconds earlier');
  await phone.tap('Keep this part');
  await phone.field('Notes').scrollIntoViewIfNeeded();
  await phone.screenshot('review-reopened');
  await phone.tap('Save');
  await expect(phone.heading('Endurance')).toBeVisible();
  for (const score of [
    'Effort: 7 of 10',
    'Hydration: 4 of 5',
    'Pace: 3 of 5',
  ]) {
    await expect(phone.figure(score)).toBeVisible();
  }
  await expect(phone.shown('Drank at the ford')).toBeVisible();
});

test('a full phone says so, and the ride and its form wait for room', async ({
  phone,
}) => {
  await prepareRide(phone);
  await phone.tap('Start');
  await expect(phone.heading('Recording')).toBeVisible();
  await phone.setStorageFull(true);
  await rideUntil(phone, 70);
  await expect(phone.shown(/^The phone cannot store the ride/)).toBeVisible();
  await phone.inspect('storage-full');
  await finishRide(phone);
  await phone.slide('Effort', 5);
  await phone.field('Notes').fill('Windy');
  await phone.tap('Save');
  await expect(phone.shown(/^This could not be saved/)).toBeVisible();
  await phone.screenshot('save-failed');

  await phone.setStorageFull(false);
  await phone.tap('Save');
  await expect(phone.heading('Hacking')).toBeVisible();
  await expect(phone.shown('Windy')).toBeVisible();
});

test('a session being typed when its horse is deleted elsewhere is saved for another', async ({
  phone,
}) => {
  const rider = await newRider({premium: true, horses: [{}, {name: 'Comet'}]});
  await phone.openHorse(rider, 'Comet');
  await phone.tap('Log manually');
  await phone.slide('Effort', 5);
  await phone.field('Notes').fill('Good halts');
  await admin.firestore.doc(`horses/${rider.logs[1].horse.id}`).set({
    ownerId: rider.id,
    deleted: true,
    syncedAt: FieldValue.serverTimestamp(),
  });
  await phone.set({airplaneMode: true});
  await phone.set({airplaneMode: false});
  await expect(phone.shown('Comet has been deleted')).toBeVisible();
  await expect(phone.shown(/It will be saved for Storm/)).toBeVisible();
  await phone.tap('Save');
  await expect(phone.button('Edit session')).toBeVisible();
  await expect(phone.shown('Good halts')).toBeVisible();
  await expect(phone.shown('Storm')).toBeVisible();
});

test('a half-written comment waits out a lapse, until it is discarded', async ({
  phone: owner,
  secondPhone: viewer,
}) => {
  const pupil = await newRider({
    premium: true,
    horses: [{}, {name: 'Comet', sessions: [{}]}],
  });
  const instructor = await newRider({horses: []});
  await shareHorse(pupil, instructor, pupil.logs[1].horse);
  for (const [phone, rider] of [
    [owner, pupil],
    [viewer, instructor],
  ]) {
    await phone.openHorse(rider, 'Comet');
    await phone.openTab('Log');
    await phone.tap(/^Dressage/);
  }
  await viewer.field('Add a comment').fill('More inside leg');

  await owner.expirePremium();
  await expect(owner.shown(/^Comet is read-only/)).toBeVisible();
  await expect(owner.button(/^(Edit|Delete|Move)/)).toHaveCount(0);
  await owner.inspect('detail-lapsed');
  await expect(viewer.heading('Sharing paused')).toBeVisible();
  await viewer.inspect('detail-paused');

  await owner.renewPremium();
  await expect(viewer.field('Add a comment')).toHaveValue('More inside leg');
  await viewer.tap('Back');
  await viewer.tap('Discard');
  await viewer.tap(/^Dressage/);
  await viewer.expectAccessible();
  await expect(viewer.field('Add a comment')).toHaveValue('');
});

test('the field being typed in stays in view when a keyboard takes half the screen', async ({
  phone,
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await phone.signIn(await newRider({horses: []}));
  await phone.tap('Join shared log');
  await phone.field('Invite code').click();
  await page.setViewportSize({width: 320, height: 300});
  await expect(phone.field('Invite code')).toBeInViewport({ratio: 1});
  await expect(phone.button('Join')).toBeInViewport({ratio: 1});
});
