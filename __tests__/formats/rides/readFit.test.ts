import {
  fileId,
  fitFile,
  fitOf,
  localTime,
  record,
  sessionTotals,
  timerEvent,
} from '../../../dev/files/fitFiles';
import {
  at,
  findIn,
  PAUSED_RIDE,
  sessionsIn,
  START,
  stretch,
} from '../../support/files';

const activity = (...parts) => fitFile([fileId('activity'), ...parts.flat()]);
const records = (...span) => stretch(...span).map(record);
const timer = (t, type) => [timerEvent(at(t), type)];

test('gives the device’s own total, with its first strides after Start and Resume', async () => {
  const segments = [
    stretch(0, 60, t => ({distanceM: 5 + 5 * t})),
    stretch(100, 160, t => ({distanceM: 5 * t - 190})),
  ];
  expect(await sessionsIn(fitOf({segments}))).toMatchObject([
    {distanceM: 610, maxSpeedKmh: 18},
  ]);
});

test('counts from Start when the first record comes late', async () => {
  const file = activity(
    timer(0, 'start'),
    records(40, 100, t => ({distanceM: 3 * t})),
  );
  expect(await sessionsIn(file)).toMatchObject([
    {durationSec: 100, distanceM: 300},
  ]);
});

test('joins legs whose distance starts again into one ride', async () => {
  const file = activity(
    records(0, 100, t => ({distanceM: 3 * t})),
    [sessionTotals(START, 100, 300)],
    timer(102, 'start'),
    records(102, 202, t => ({distanceM: 3 * (t - 102)})),
    [sessionTotals(at(102), 100, 300)],
  );
  expect(await sessionsIn(file)).toMatchObject([
    {startAt: START, durationSec: 202, distanceM: 600},
  ]);
});

test('keeps the pulse read in a pause and after the finish, and counts neither', async () => {
  const resting = () => ({bpm: 190});
  const [session] = await sessionsIn(
    activity(
      records(0, 60),
      timer(60, 'stop'),
      records(61, 119, resting),
      timer(120, 'start'),
      records(120, 180),
      timer(180, 'stop'),
      records(181, 200, resting),
      timer(200, 'stop'),
    ),
  );
  expect(session).toMatchObject({
    durationSec: 120,
    distanceM: 300,
    avgHr: 120,
    maxHr: 120,
    finishT: 180,
  });
  expect(session.heart).toHaveLength(201);
});

test('goes on after a stop whose restart was never written', async () => {
  const file = activity(records(0, 60), timer(60, 'stop'), records(61, 1200));
  expect(await sessionsIn(file)).toMatchObject([{durationSec: 1200}]);
});

test('belongs to the day that the watch showed', async () => {
  const file = activity(records(0, 60), [localTime(at(60), -600)]);
  expect(await sessionsIn(file)).toMatchObject([
    {day: '2026-09-11', utcOffsetMin: -600},
  ]);
});

test('takes the totals of an activity that has no records', async () => {
  const file = activity([sessionTotals(START, 2700, 8000)]);
  expect(await sessionsIn(file)).toMatchObject([
    {startAt: START, durationSec: 2700, distanceM: 8000},
  ]);
});

test('reads past padding, and with no checksum', async () => {
  const file = fitOf(PAUSED_RIDE);
  const padded = Buffer.concat([file.subarray(0, -2), Buffer.alloc(100)]);
  expect(await sessionsIn(padded)).toEqual(await sessionsIn(file));
});

test.each([
  ['a course', fitFile([fileId('course'), ...records(0, 90)]), 'planned route'],
  [
    'a clock that was never set',
    activity(records(0, 90, t => ({at: Date.UTC(1990, 0, 1, 0, 0, t)}))),
    'clock',
  ],
  ['settings', fitFile([fileId('settings')]), 'not a recorded activity'],
  [
    'a changed byte',
    fitOf(PAUSED_RIDE).map((byte, index) => (index === 500 ? byte + 1 : byte)),
    'checksum',
  ],
])('refuses %s', async (_, file, cause) => {
  await expect(findIn(file)).rejects.toThrow(cause);
});
