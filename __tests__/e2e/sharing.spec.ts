import {dayOf, shiftDay} from '../../src/training/days';
import {admin, newRider, shareHorse} from '../support/riders';
import {button, heading, shown} from './support/finders';
import {expect, test} from './support/test';

const CODE = /^\w{4}-\w{4}$/;
const EDITING = /^(Start ride|Log manually|Edit|Delete|Trim|Add|Plan|Import)/;

const daysAgo = days => shiftDay(dayOf(Date.now()), -days);
const field = ({page}, name) => page.getByRole('textbox', {name});
const openTab = ({page}, name) => page.getByRole('tab', {name}).click();

const giveName = async (phone, name) => {
  await field(phone, 'Display name').fill(name);
  await phone.tap('Save name');
};

const comment = async (phone, text) => {
  await field(phone, 'Add a comment').fill(text);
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
  await button(owner, /^Sharing/).click();
  await expect(shown(owner, /reveal where your horse is kept/)).toBeVisible();
  await owner.screenshot('sharing-empty');
  await owner.tap('Create invite code');
  await owner.expectAccessible();
  await owner.screenshot('name');
  await giveName(owner, 'Pupil');
  await owner.tap('Send code');
  await expect(shown(owner, CODE)).toBeVisible();
  await owner.expectAccessible();
  await owner.screenshot('sharing-invite');
  const invitation = owner.events.find(({kind}) => kind === 'shareText').detail;

  await viewer.signIn(await newRider({horses: [], displayName: null}));
  await viewer.tap('Join shared log');
  await field(viewer, 'Invite code').fill(invitation.replaceAll('\n', ' '));
  await viewer.tap('Join');
  await giveName(viewer, 'Instructor');
  await expect(button(viewer, /^Storm/)).toContainText(
    /Pupil.*Yesterday: dressage, 45\smin.*Shared$/,
  );
  await expect(button(viewer, /Comet/)).toHaveCount(0);
  await expect(shown(owner, 'Instructor')).toBeVisible();
  await expect(shown(owner, CODE)).toBeHidden();

  await button(viewer, /^Storm/).click();
  await expect(heading(viewer, 'Storm')).toBeVisible();
  await expect(button(viewer, EDITING)).toHaveCount(0);
  for (const tab of ['Schedule', 'Goals', 'Insights', 'Log']) {
    await openTab(viewer, tab);
    await expect(heading(viewer, tab)).toBeVisible();
    await expect(button(viewer, EDITING)).toHaveCount(0);
  }
  await button(viewer, /^Dressage/).click();
  await comment(viewer, 'Lovely rhythm.');
  await expect(shown(viewer, 'Lovely rhythm.')).toBeVisible();
  await expect(field(viewer, 'Add a comment')).toHaveValue('');
  await expect(shown(viewer, 'Not synced')).toBeHidden();
  await expect(button(viewer, EDITING)).toHaveCount(0);
  await viewer.tap('Back');

  await owner.screenshot('sharing-viewer');
  await owner.tap('Revoke Instructor');
  await owner.tap('Revoke access');
  await expect(
    shown(viewer, 'Storm is no longer shared with you'),
  ).toBeVisible();
  await expect(heading(viewer, 'Add your first horse')).toBeVisible();
  await expect(button(viewer, /Shared/)).toHaveCount(0);

  await owner.tap('Back');
  await owner.tap('Horses');
  await button(owner, /^Feed/).click();
  await expect(button(owner, /^Instructor/)).toContainText('Lovely rhythm.');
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
  await openTab(viewer, 'Log');
  await button(viewer, /^Dressage/).click();

  await viewer.set({airplaneMode: true});
  await comment(viewer, '  ');
  await expect(shown(viewer, 'Write a comment first.')).toBeVisible();
  await field(viewer, 'Add a comment').fill('Ride more transitions.');
  await viewer.tap('Back');
  await viewer.tap('Keep editing');
  await button(viewer, 'Send comment').dblclick();
  await expect(shown(viewer, 'Not synced')).toHaveCount(1);
  await viewer.screenshot('comment-offline');
  await viewer.set({airplaneMode: false});
  await expect(shown(viewer, 'Not synced')).toBeHidden();

  await expect(
    owner.page.getByRole('img', {name: '1 new comment'}),
  ).toBeVisible();
  await openTab(owner, 'Log');
  await expect(button(owner, /^Dressage/)).toContainText('New comment');
  await owner.screenshot('log-unread');
  await button(owner, /^Dressage/).click();
  await expect(shown(owner, 'New comment from Instructor')).toBeVisible();
  await owner.screenshot('comment-new');
  await owner.page.setViewportSize({width: 320, height: 568});
  await expect(shown(owner, 'Ride more transitions.')).not.toBeInViewport();
  await owner.tap('Read');
  await expect(shown(owner, 'Ride more transitions.')).toBeInViewport();
  await expect(shown(owner, 'New')).toBeVisible();
  await comment(owner, 'Will do.');
  await expect(shown(viewer, 'Will do.')).toBeVisible();
  await owner.expectAccessible();
  await owner.screenshot('comments');
  await owner.tap('Back');
  await expect(button(owner, /^Dressage/)).not.toContainText('New');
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
  await expect(button(phone, /^Comet/)).toContainText(
    /Pupil 2.*Yesterday: hacking/,
  );
  await expect(button(phone, /^Feed/)).toContainText('Nothing new');

  for (const {logs} of pupils) {
    await admin.firestore
      .doc(`sessions/${logs[0].sessions[0].id}`)
      .update({updatedAt: Date.now(), syncedAt: new Date()});
  }
  await expect(button(phone, /^Feed/)).toContainText('2 new sessions');
  await expect(button(phone, /^Storm/)).toContainText('1 new');
  await phone.expectAccessible();
  await phone.screenshot('horses-instructor');

  await button(phone, /^Feed/).click();
  await expect(button(phone, /45 min/)).toHaveText([
    /Comet.*Pupil 2.*Hacking.*New/,
    /Storm · Pupil 1.*Jumping.*New/,
    /Dressage/,
    /Dressage/,
  ]);
  await expect(shown(phone, 'New')).toHaveCount(2);
  await phone.expectAccessible();
  await phone.screenshot('feed');
  await button(phone, /Hacking/).click();
  await expect(heading(phone, 'Comments')).toBeVisible();
  await phone.tap('Back');
  await expect(shown(phone, 'New')).toHaveCount(1);
  await phone.tap('Mark all read');
  await expect(shown(phone, 'New')).toHaveCount(0);
  await phone.page.getByRole('radio', {name: 'Comments'}).click();
  await expect(heading(phone, 'No recent comments')).toBeVisible();
  await phone.screenshot('feed-empty');

  await phone.restart();
  await expect(button(phone, /^Feed/)).toContainText('Nothing new');
  await phone.tap('Add horse');
  await expect(heading(phone, 'Add horse')).toBeVisible();
});

test('a bad or revoked code is explained, and a viewer can leave', async ({
  phone: owner,
  secondPhone: viewer,
}) => {
  const pupil = await newRider({premium: true});
  const instructor = await newRider({horses: [], displayName: 'Instructor'});
  await shareHorse(pupil, instructor);
  await owner.openHorse(pupil);
  await button(owner, /^Sharing/).click();
  await owner.tap('Create invite code');
  const code = await shown(owner, CODE).textContent();
  await owner.tap('Revoke');
  await owner.tap('Revoke invite');
  await expect(shown(owner, CODE)).toBeHidden();

  await viewer.signIn(instructor);
  await viewer.tap('Sharing of Storm');
  await viewer.expectAccessible();
  await viewer.screenshot('leave');
  await viewer.tap('Leave this log');
  await viewer.tap('Leave');
  await expect(heading(viewer, 'Add your first horse')).toBeVisible();
  await expect(shown(owner, 'Only you see this log')).toBeVisible();

  await viewer.tap('Join shared log');
  for (const [typed, message] of [
    ['ABC', 'A code has 8 letters and digits.'],
    [code, /^No open invite has this code/],
  ]) {
    await field(viewer, 'Invite code').fill(typed);
    await viewer.tap('Join');
    await expect(shown(viewer, message)).toBeVisible();
  }
  await viewer.expectAccessible();
  await viewer.screenshot('join');
  await viewer.set({airplaneMode: true});
  await viewer.tap('Join');
  await expect(shown(viewer, /^The server could not be reached/)).toBeVisible();
  await expect(field(viewer, 'Invite code')).toHaveValue(code);
});
