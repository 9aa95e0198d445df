import {conditioningRoute} from '../../dev/routes/routes';
import {withRecovery} from '../../dev/routes/withRecovery';
import {samplesOf} from '../../src/training/ride/samplesOf';
import {exactRide} from '../support/exactRides';
import {newRider, shareHorse} from '../support/riders';
import {admin} from '../support/server';
import {expect, test} from './support/test';

/** 4.6 km in 20 min, with a pause of 10 and a recovery of 10. Its V140 is 20 km/h. */
const RIDE = {
  ...exactRide([
    {kmh: 6, seconds: 360, bpm: 70},
    {kmh: 12, seconds: 360, bpm: 100},
    {kmh: 12, seconds: 120},
    {seconds: 600, paused: true, bpm: 60},
    {kmh: 24, seconds: 360, bpm: 160},
    {seconds: 200, lost: true, bpm: 90},
    {seconds: 401, lost: true, bpm: 58},
  ]),
  finishT: 1800,
};
const CHART_SEC = 2400;

const riderWith = (session, account) =>
  newRider({...account, horses: [{sessions: [session]}]});

const openLog = async (phone, rider) => {
  await phone.openHorse(rider, 'Storm');
  await phone.openTab('Log');
  const row = phone.button(/14 Sep/);
  await row.waitFor();
  return row;
};

const openSession = async (phone, rider) =>
  (await openLog(phone, rider)).click();

const expectFigures = async (scope, names) => {
  for (const name of names) {
    await expect(scope.getByRole('group', {name, exact: true})).toBeVisible();
  }
};

const mapOn = page => page.getByRole('img', {name: /^Map of/});
const chartOn = page => page.getByRole('img', {name: /^Chart of/});

/** Gives where each second of RIDE is on the screen. */
const placesOnChart = async page => {
  await chartOn(page).scrollIntoViewIfNeeded();
  const chart = await chartOn(page).boundingBox();
  const line = await page.getByTestId('heart-line').evaluate(path => {
    const {x, width} = path.getBBox();
    return {x, width};
  });
  return t => ({
    x: chart.x + line.x + (line.width * t) / CHART_SEC,
    y: chart.y + chart.height / 2,
  });
};

const dragFinger = async (page, from, to) => {
  const browser = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    browser.send('Input.dispatchTouchEvent', {type, touchPoints});
  await touch('touchStart', [from]);
  for (let step = 1; step <= 10; step++) {
    await touch('touchMove', [
      {
        x: from.x + ((to.x - from.x) * step) / 10,
        y: from.y + ((to.y - from.y) * step) / 10,
      },
    ]);
  }
  await touch('touchEnd', []);
};

test.use({hasTouch: true});

test('a ride shows its figures, paces, splits, recovery and zones', async ({
  phone,
  page,
}) => {
  const session = {samples: RIDE, discipline: 'eventing'};
  await openSession(phone, await riderWith(session, {premium: true}));
  await expect(chartOn(page)).toHaveAccessibleName(
    'Chart of heart rate and speed over 40 min. Heart rate from 58 to 160 bpm. 1 gap in heart rate. Speed up to 24.0 km/h. 1 pause. 10 min of recovery.',
  );
  await expect(mapOn(page)).toBeVisible();
  await expectFigures(page, [
    'Duration: 20 min',
    'Distance: 4.6 km',
    'Top tempo: 400 m/min',
    'Trot: 8 min · 1.6 km',
    'After 2 min: 90 bpm',
    'After 10 min: 58 bpm',
    'Z3, 154–175 bpm: 6 min · 30%',
    'No heart rate: 2 min · 10%',
  ]);
  for (const words of [
    'Heart rate for 90% of the ride',
    'estimated from speed',
    'down to the target of 64 bpm after 3 min 20 s',
    'Score from heart rate',
  ]) {
    await expect(page.getByText(words)).toBeVisible();
  }
  await phone.expectAccessible();

  await phone.choose('V140');
  await expectFigures(page, ['V140: 20.0 km/h']);
  await expect(page.getByText(/^V200 needs steady work/)).toBeVisible();

  await phone.choose('Loops');
  await expect(page.getByText(/^Pause of 10 min/)).toBeVisible();
  await phone.screenshot('detail-loops');

  await phone.choose('Splits');
  await phone.tap('Km 4: 2:30, 24.0 km/h, 400 m/min, 160 bpm');
  await expect(chartOn(page)).toBeInViewport();
  await expectFigures(page.getByRole('region', {name: 'Selected stretch'}), [
    'Duration: 2:30',
    'Distance: 1.00 km',
    'Average pulse: 160 bpm',
  ]);
  await phone.expectAccessible();
});

test('a finger reads the chart, selects a stretch, and still scrolls the page', async ({
  phone,
  page,
}) => {
  await openSession(phone, await riderWith({samples: RIDE}, {units: 'mi'}));
  const readout = page.getByRole('status');
  let at = await placesOnChart(page);
  await page.touchscreen.tap(at(150).x, at(150).y);
  await expect(readout).toHaveText(/^2:\d\d70 bpm3\.7 mph$/);
  const mapBefore = await mapOn(page).innerHTML();
  await dragFinger(page, at(150), at(1650));
  await expect(readout).toHaveText(/^27:\d\d160 bpm14\.9 mph$/);
  expect(await mapOn(page).innerHTML()).not.toBe(mapBefore);

  await phone.tap('Select a stretch');
  await phone.expectAccessible();
  at = await placesOnChart(page);
  await dragFinger(page, at(1750), at(1500));
  await phone.tap('Zoom in');
  const stretch = page.getByRole('region', {name: 'Selected stretch'});
  await expectFigures(stretch, ['Average speed: 14.9 mph']);
  await expect(chartOn(page)).toHaveAccessibleName(/steady at 160 bpm/);

  await phone.tap('Whole ride');
  await phone.tap('Select a stretch');
  await phone.slide('Start of the stretch', 6);
  await phone.slide('End of the stretch', 12);
  await phone.tap('Zoom in');
  await expect(stretch).toContainText('From 6:00 to 12:00');
  await expectFigures(stretch, ['Distance: 0.75 mi', 'Average pulse: 100 bpm']);

  const middle = (await placesOnChart(page))(1200);
  const top = async () => (await chartOn(page).boundingBox()).y;
  const before = await top();
  await dragFinger(page, middle, {x: middle.x + 3, y: middle.y - 150});
  await expect.poll(top).toBeLessThan(before - 100);
});

test('a session logged by hand shows what was entered, and can be deleted', async ({
  phone,
  page,
}) => {
  const session = {ratings: {rhythm: 4}, notes: 'Softer on the left rein.'};
  await openSession(phone, await riderWith(session));
  await expectFigures(page, [
    'Duration: 45 min',
    'Effort: 6 of 10',
    'Rhythm: 4 of 5',
  ]);
  await expect(phone.button(/Part of Premium/)).toBeVisible();
  await expect(phone.button(/Trim|Export/)).toHaveCount(0);
  await phone.inspect('detail-manual');

  await phone.tap('Delete session');
  await phone.expectAccessible();
  await phone.tap('Delete');
  await expect(phone.heading('No sessions yet')).toBeVisible();
});

test('an indoor ride waits offline for its recording, then charts the pulse alone', async ({
  phone,
  page,
}) => {
  const row = await openLog(
    phone,
    await riderWith({samples: {...RIDE, track: []}}),
  );
  await phone.set({airplaneMode: true});
  await row.click();
  await expect(
    page.getByText('The recording is not on this phone'),
  ).toBeVisible();
  await expectFigures(page, ['Average pulse: 110 bpm', 'After 10 min: 58 bpm']);
  await phone.inspect('detail-offline');

  await phone.set({airplaneMode: false});
  await expect(chartOn(page)).toHaveAccessibleName(/^Chart of heart rate over/);
  await expect(mapOn(page)).toHaveCount(0);
  await expect(page.getByText('estimated from speed')).toHaveCount(0);
  await phone.screenshot('detail-indoors');
});

test('a viewer reads a ride, changes nothing, and loses it when sharing ends', async ({
  phone,
  page,
}) => {
  const samples = withRecovery(samplesOf(conditioningRoute()).samples);
  const owner = await riderWith({samples}, {premium: true});
  const viewer = await newRider({horses: []});
  await shareHorse(owner, viewer);
  await openSession(phone, viewer);
  await chartOn(page).tap();
  await expect(page.getByText('Score from heart rate')).toBeVisible();
  await expect(phone.button(/Edit|Trim|Delete|Export/)).toHaveCount(0);
  await phone.screenshot('detail-viewer');

  await admin.firestore
    .doc(`shares/${owner.logs[0].horse.id}_${viewer.id}`)
    .update({status: 'revoked'});
  await expect(page.getByText('This session is no longer here')).toBeVisible();
  await phone.inspect('detail-gone');
});
