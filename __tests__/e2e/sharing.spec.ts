import {dayOf, shiftDay} from '../../src/training/days';
import {newRider, shareHorse} from '../support/riders';
import {admin} from '../support/server';
import {expect, test} from './support/test';

const CODE = /^\w{4}-\w{4}$/;
const EDITING = /^(Start ride|Log manually|Edit|Delete|Trim|Add|Plan|Import)/;

const daysAgo = days => shiftDay(dayOf(Date.now()), -days);

const giveName = async (phone, name) => {
  await phone.field('Display name').fill(name);
  await phone.tap('Save name');
};

const comment = async (phone, text) => {
  await phone.field('Add a comment').fill(text);
  await phone.tap('Send comment');
};

test('acceptance 10: a viewer joins, reads and comments, until the owner revokes', async ({
  phone: owner,
  secondPhone: viewer,
}) => {
  await owner.openHorse(
    await newRider({
      premium: true,
      displayName: null,
      horses: [{sessions: [{day: daysAgo(1)}]}, {name: 'Comet'}],
    }),
  );
  await owner.tap(/^Sharing/);
  await expect(owner.shown(/reveal where your horse is kept/)).toBeVisible();
  await owner.screenshot('sharing-empty');
  await owner.tap('Create invite code');
  await owner.inspect('name');
  await giveName(owner, 'Pupil');
  await owner.tap('Send code');
  await expect(owner.shown(CODE)).toBeVisible();
  await owner.inspect('sharing-invite');
  const invitation = owner.events.find(({kind}) => kind === 'shareText').detail;

  await viewer.signIn(await newRider({horses: [], displayName: null}));
  await viewer.tap('Join shared log');
  await viewer.field('Invite code').fill(invitation.replaceAll('\n', ' '));
  await viewer.tap('Join');
  await giveName(viewer, 'Instructor');
  await expect(viewer.button(/^Storm/)).toContainText(
    /Pupil.*Yesterday: dressage, 45\smin.*Shared$/,
  );
  await expect(viewer.button(/Comet/)).toHaveCount(0);
  await expect(owner.shown('Instructor')).toBeVisible();
  await expect(owner.shown(CODE)).toBeHidden();

  await viewer.tap(/^Storm/);
  await expect(viewer.heading('Storm')).toBeVisible();
  await expect(viewer.button(EDITING)).toHaveCount(0);
  for (const tab of ['Schedule', 'Goals', 'Insights', 'Log']) {
    await viewer.openTab(tab);
    await expect(viewer.heading(tab)).toBeVisible();
    await expect(viewer.button(EDITING)).toHaveCount(0);
  }
  await viewer.tap(/^Dressage/);
  await comment(viewer, 'Lovely rhythm.');
  await expect(viewer.shown('Lovely rhythm.')).toBeVisible();
  await expect(viewer.field('Add a comment')).toHaveValue('');
  await expect(viewer.shown('Not synced')).toBeHidden();
  await expect(viewer.button(EDITING)).toHaveCount(0);
  await viewer.tap('Back');

  await owner.screenshot('sharing-viewer');
  await owner.tap('Revoke Instructor');
  await owner.tap('Revoke access');
  await expect(
    viewer.shown('Storm is no longer shared with you'),
  ).toBeVisible();
  await expect(viewer.heading('Add your first horse')).toBeVisible();
  await expect(viewer.button(/Shared/)).toHaveCount(0);

  await owner.tap('Back');
  await owner.tap('Horses');
  await owner.tap(/^Feed/);
  await expect(owner.button(/^Instructor/)).toContainText('Lovely rhythm.');
});

test('a comment written offline reaches the owner as unread, and the reply comes back live', async ({
  phone: owner,
  secondPhone: viewer,
}) => {
  const pupil = await newRider({
    premium: true,
    displayName: 'Pupil',
    horses: [{sessions: [{}]}],
  });
  const instructor = await newRider({horses: [], displayName: 'Instructor'});
  await shareHorse(pupil, instructor);
  await owner.openHorse(pupil);
  await viewer.openHorse(instructor, 'Storm');
  await viewer.openTab('Log');
  await viewer.tap(/^Dressage/);

  await viewer.set({airplaneMode: true});
  await comment(viewer, '  ');
  await expect(viewer.shown('Write a comment first.')).toBeVisible();
  await viewer.field('Add a comment').fill('Ride more transitions.');
  await viewer.tap('Back');
  await viewer.tap('Keep editing');
  await viewer.button('Send comment').dblclick();
  await expect(viewer.shown('Not synced')).toHaveCount(1);
  await viewer.screenshot('comment-offline');
  await viewer.set({airplaneMode: false});
  await expect(viewer.shown('Not synced')).toBeHidden();

  await expect(
    owner.page.getByRole('img', {name: '1 new comment'}),
  ).toBeVisible();
  await owner.openTab('Log');
  await expect(owner.button(/^Dressage/)).toContainText('New comment');
  await owner.screenshot('log-unread');
  await owner.tap(/^Dressage/);
  await expect(owner.shown('New comment from Instructor')).toBeVisible();
  await owner.screenshot('comment-new');
  await owner.page.setViewportSize({width: 320, height: 568});
  await expect(owner.shown('Ride more transitions.')).not.toBeInViewport();
  await owner.tap('Read');
  await expect(owner.shown('Ride more transitions.')).toBeInViewport();
  await expect(owner.shown('New')).toBeVisible();
  await comment(owner, 'Will do.');
  await expect(viewer.shown('Will do.')).toBeVisible();
  await owner.inspect('comments');
  await owner.tap('Back');
  await expect(owner.button(/^Dressage/)).not.toContainText('New');
});

test("an instructor's feed marks what pupils logged since joining", async ({
  phone,
}) => {
  const instructor = await newRider({horses: [], displayName: 'Instructor'});
  const history = [{day: daysAgo(9)}, {day: daysAgo(400)}];
  const pupils = await Promise.all([
    newRider({
      premium: true,
      displayName: 'Pupil 1',
      horses: [
        {sessions: [{day: daysAgo(2), discipline: 'jumping'}, ...history]},
      ],
    }),
    newRider({
      premium: true,
      displayName: 'Pupil 2, whose name fills a whole line',
      horses: [
        {
          name: 'Comet of the Northern Highland Moors III',
          sessions: [{day: daysAgo(1), discipline: 'hacking'}, ...history],
        },
      ],
    }),
  ]);
  await Promise.all(pupils.map(pupil => shareHorse(pupil, instructor)));
  await phone.signIn(instructor);
  await expect(phone.button(/^Comet/)).toContainText(
    /Pupil 2.*Yesterday: hacking/,
  );
  await expect(phone.button(/^Feed/)).toContainText('Nothing new');

  for (const {logs} of pupils) {
    await admin.firestore
      .doc(`sessions/${logs[0].sessions[0].id}`)
      .update({updatedAt: Date.now(), syncedAt: new Date()});
  }
  await expect(phone.button(/^Feed/)).toContainText('2 new sessions');
  await expect(phone.button(/^Storm/)).toContainText('1 new');
  await phone.inspect('horses-instructor');

  await phone.tap(/^Feed/);
  await expect(phone.button(/45 min/)).toHaveText([
    /Comet.*Pupil 2.*Hacking.*New/,
    /Storm · Pupil 1.*Jumping.*New/,
    /Dressage/,
    /Dressage/,
  ]);
  await expect(phone.shown('New')).toHaveCount(2);
  await phone.inspect('feed');
  await phone.tap(/Hacking/);
  await expect(phone.heading('Comments')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.shown('New')).toHaveCount(1);
  await phone.tap('Mark all read');
  await expect(phone.shown('New')).toHaveCount(0);
  await phone.choose('Comments');
  await expect(phone.heading('No recent comments')).toBeVisible();
  await phone.screenshot('feed-empty');

  await phone.restart();
  await expect(phone.button(/^Feed/)).toContainText('Nothing new');
  await phone.tap('Add horse');
  await expect(phone.heading('Add horse')).toBeVisible();
});

test('a bad or revoked code is explained, and a viewer can leave', async ({
  phone: owner,
  secondPhone: viewer,
}) => {
  const pupil = await newRider({premium: true});
  const instructor = await newRider({horses: [], displayName: 'Instructor'});
  await shareHorse(pupil, instructor);
  await owner.openHorse(pupil);
  await owner.tap(/^Sharing/);
  await owner.tap('Create invite code');
  const code = await owner.shown(CODE).textContent();
  await owner.tap('Revoke');
  await owner.tap('Revoke invite');
  await expect(owner.shown(CODE)).toBeHidden();

  await viewer.signIn(instructor);
  await viewer.tap('Sharing of Storm');
  await viewer.inspect('leave');
  await viewer.tap('Leave this log');
  await viewer.tap('Leave');
  await expect(viewer.heading('Add your first horse')).toBeVisible();
  await expect(owner.shown('Only you see this log')).toBeVisible();

  await viewer.tap('Join shared log');
  for (const [typed, message] of [
    ['ABC', 'A code has 8 letters and digits.'],
    [code, /^No open invite has this code/],
  ]) {
    await viewer.field('Invite code').fill(typed);
    await viewer.tap('Join');
    await expect(viewer.shown(message)).toBeVisible();
  }
  await viewer.inspect('join');
  await viewer.set({airplaneMode: true});
  await viewer.tap('Join');
  await expect(viewer.shown(/^The server could not be reached/)).toBeVisible();
  await expect(viewer.field('Invite code')).toHaveValue(code);
});
