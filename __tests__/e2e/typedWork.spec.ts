import {FieldValue} from 'firebase-admin/firestore';
import {button, heading, shown} from './support/finders';
import {openTab} from './support/thursday';
import {admin, newRider, shareHorse} from '../support/riders';
import {
  figure,
  finishRide,
  lookAt,
  prepareRide,
  rideUntil,
} from './support/riding';
import {expect, test} from './support/test';

const field = ({page}, name) => page.getByRole('textbox', {name});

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
  await field(phone, 'Notes').fill('Drank at the ford');
  await phone.tap('Back');
  await button(phone, /Return to the ride/).click();
  await expect(field(phone, 'Notes')).toHaveValue('Drank at the ford');
  await phone.tap('Resume');
  await finishRide(phone);
  await phone.slide('Pace', 3);

  await phone.restart();
  await phone.tap('Finish');
  await expect(field(phone, 'Notes')).toHaveValue('Drank at the ford');
  await phone.tap('Trim');
  await phone.tap('End 30 seconds earlier');
  await phone.tap('Keep this part');
  await field(phone, 'Notes').scrollIntoViewIfNeeded();
  await phone.screenshot('review-reopened');
  await phone.tap('Save');
  await expect(heading(phone, 'Endurance')).toBeVisible();
  for (const score of [
    'Effort: 7 of 10',
    'Hydration: 4 of 5',
    'Pace: 3 of 5',
  ]) {
    await expect(figure(page, score)).toBeVisible();
  }
  await expect(shown(phone, 'Drank at the ford')).toBeVisible();
});

test('a full phone says so, and the ride and its form wait for room', async ({
  phone,
}) => {
  await prepareRide(phone);
  await phone.tap('Start');
  await expect(heading(phone, 'Recording')).toBeVisible();
  await phone.setStorageFull(true);
  await rideUntil(phone, 70);
  await expect(shown(phone, /^The phone cannot store the ride/)).toBeVisible();
  await lookAt(phone, 'storage-full');
  await finishRide(phone);
  await phone.slide('Effort', 5);
  await field(phone, 'Notes').fill('Windy');
  await phone.tap('Save');
  await expect(shown(phone, /^This could not be saved/)).toBeVisible();
  await phone.screenshot('save-failed');

  await phone.setStorageFull(false);
  await phone.tap('Save');
  await expect(heading(phone, 'Hacking')).toBeVisible();
  await expect(shown(phone, 'Windy')).toBeVisible();
});

test('a session being typed when its horse is deleted elsewhere is saved for another', async ({
  phone,
}) => {
  const rider = await newRider({premium: true, horses: [{}, {name: 'Comet'}]});
  await phone.openHorse(rider, 'Comet');
  await phone.tap('Log manually');
  await phone.slide('Effort', 5);
  await field(phone, 'Notes').fill('Good halts');
  await admin.firestore.doc(`horses/${rider.logs[1].horse.id}`).set({
    ownerId: rider.id,
    deleted: true,
    syncedAt: FieldValue.serverTimestamp(),
  });
  await phone.set({airplaneMode: true});
  await phone.set({airplaneMode: false});
  await expect(shown(phone, /It will be saved for Storm/)).toBeVisible();
  await phone.tap('Save');
  await expect(button(phone, 'Edit session')).toBeVisible();
  await expect(shown(phone, 'Good halts')).toBeVisible();
  await expect(shown(phone, 'Storm')).toBeVisible();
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
    await openTab(phone.page, 'Log');
    await button(phone, /^Dressage/).click();
  }
  await field(viewer, 'Add a comment').fill('More inside leg');

  await owner.expirePremium();
  await expect(shown(owner, /^Comet is read-only/)).toBeVisible();
  await expect(button(owner, /^(Edit|Delete|Move)/)).toHaveCount(0);
  await lookAt(owner, 'detail-lapsed');
  await expect(heading(viewer, 'Sharing paused')).toBeVisible();
  await lookAt(viewer, 'detail-paused');

  await owner.renewPremium();
  await expect(field(viewer, 'Add a comment')).toHaveValue('More inside leg');
  await viewer.tap('Back');
  await viewer.tap('Discard');
  await button(viewer, /^Dressage/).click();
  await viewer.expectAccessible();
  await expect(field(viewer, 'Add a comment')).toHaveValue('');
});
