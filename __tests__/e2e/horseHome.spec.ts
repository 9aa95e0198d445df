import {newRider, shareHorse} from '../support/riders';
import {expect, test} from './support/test';
import {openOnThursday, setThursday} from './support/thursday';

const LOG = {
  name: 'Silver Birch of the Northern Moorland II',
  sessions: [
    ...['01', '08', '14'].map(day => ({
      day: `2026-09-${day}`,
      ratings: {rhythm: 4, straightness: 2},
    })),
    {
      day: '2026-09-16',
      discipline: 'endurance',
      durationSec: 9000,
      distanceM: 31_400,
    },
  ],
  goals: [
    {},
    {type: 'distanceKm', period: 'month', target: 30, startDay: '2026-09-01'},
    ...[5, 10, 20].map(target => ({
      type: 'distanceKm',
      period: 'total',
      target,
    })),
  ],
  plans: [
    {day: '2026-09-10'},
    {
      day: '2026-09-17',
      discipline: 'jumping',
      plannedMin: 240,
      note: 'Gridwork',
    },
    {day: '2026-09-18', kind: 'vet', discipline: null, plannedMin: 0},
  ],
};

const EDITING =
  /Start ride|Log manually|Add a goal|Set a goal|Plan a session|^Mark|Skip all|Edit /;

const expectNoEditing = async (phone, page) => {
  for (const [tab, shown] of [
    ['Horse', 'Gridwork'],
    ['Schedule', 'From earlier weeks'],
    ['Goals', '2 / 3 sessions this week'],
    ['Insights', 'Development points'],
  ]) {
    await phone.openTab(tab);
    await expect(page.getByText(shown, {exact: true})).toBeVisible();
    await expect(phone.button(EDITING)).toHaveCount(0);
    await expect(phone.button(/Gridwork|^3 sessions a week/)).toHaveCount(0);
    await phone.expectAccessible();
  }
};

test('a new horse has no sessions yet, and both start buttons in view on a small phone', async ({
  phone,
  page,
}) => {
  await openOnThursday(phone);
  await expect(page.getByText('No sessions yet')).toBeVisible();
  await phone.inspect('home-empty');
  await page.setViewportSize({width: 320, height: 568});
  for (const name of ['Start ride', 'Log manually']) {
    await expect(page.getByRole('button', {name})).toBeInViewport({ratio: 1});
  }
});

test('Horse Home shows the week, plans, goals and insights, and a month that leads to its weeks', async ({
  phone,
  page,
}) => {
  await openOnThursday(phone, LOG);
  await expect(
    page.getByRole('img', {name: '3.25 h this week. Planned 4 h.'}),
  ).toBeVisible();
  await expect(phone.group('Distance: 31.4 km')).toBeVisible();
  for (const name of [
    'Endurance Yesterday',
    'Dressage Mon 14 Sep',
    'Jumping Today · 4 h',
    'Vet Tomorrow',
    '1 overdue plan',
    '2 / 3 sessions',
    '31.4 / 30 km Achieved',
    'See all 5 goals',
    'Top strength Rhythm 4.0 / 5 · 3 ratings',
    'Development point Straightness 2.0 / 5 · 3 ratings',
    '14 – 20 Sep: 2 training days, 3 h 15 min',
  ]) {
    await expect(page.getByRole('button', {name})).toBeVisible();
  }
  await expect(page.getByRole('button', {name: 'Tue 8 Sep'})).toBeHidden();
  await phone.inspect('home');

  await phone.tap('Previous month');
  await expect(phone.heading('August 2026')).toBeVisible();
  await phone.tap('Next month');
  await phone.tap('7 – 13 Sep: 1 training day, 45 min');
  await expect(phone.group('Tue 8 Sep')).toContainText('Dressage');
});

test("a viewer sees whose horse it is, its charts on the owner's Premium, and no control that edits", async ({
  phone,
  page,
}) => {
  const owner = await newRider({
    premium: true,
    displayName: 'Pupil 1',
    horses: [LOG],
  });
  const viewer = await newRider({horses: []});
  await shareHorse(owner, viewer);
  await setThursday(phone);
  await phone.openHorse(viewer, LOG.name);
  await expect(page.getByText('Shared by Pupil 1')).toBeVisible();
  await phone.screenshot('home-viewer');
  await expectNoEditing(phone, page);
  await expect(phone.group('Weekly total: 3.25 h')).toBeVisible();
});

test('a second horse without Premium says why it is read-only', async ({
  phone,
  page,
}) => {
  const rider = await newRider({horses: [{}, LOG]});
  await setThursday(phone);
  await phone.openHorse(rider, LOG.name);
  await expect(
    page.getByText('is read-only because Premium has ended'),
  ).toBeVisible();
  await phone.screenshot('home-lapsed');
  await expectNoEditing(phone, page);
});
