import {tcxOf} from '../../../dev/files/xmlFiles';
import {
  findIn,
  PAUSED_RIDE,
  sessionsIn,
  START,
  stretch,
} from '../../support/files';

const INDOORS = {lat: null, lon: null};

const stating = (seconds, metres, readings) =>
  tcxOf({segments: [readings]}).replace(
    '<Track>',
    `<TotalTimeSeconds>${seconds}</TotalTimeSeconds><DistanceMeters>${metres}</DistanceMeters>
     <AverageHeartRateBpm><Value>99</Value></AverageHeartRateBpm><Track>`,
  );

test('takes the running distance over both the positions and the lap', async () => {
  const text = stating(
    120,
    17,
    stretch(0, 120, t => ({distanceM: 3 * t})),
  );
  expect(await sessionsIn(text)).toMatchObject([{distanceM: 360, avgHr: 120}]);
});

test('takes the positions when the running distance never moves', async () => {
  const text = stating(
    120,
    17,
    stretch(0, 120, () => ({distanceM: 0})),
  );
  expect(await sessionsIn(text)).toMatchObject([{distanceM: 300}]);
});

test('is an indoor session without positions, with the stated distance if there is one', async () => {
  const readings = stretch(0, 120, () => INDOORS);
  expect(await sessionsIn(stating(120, 0, readings))).toMatchObject([
    {durationSec: 120, distanceM: null, avgHr: 120},
  ]);
  expect(await sessionsIn(stating(120, 400, readings))).toMatchObject([
    {distanceM: 400, avgSpeedKmh: 12},
  ]);
});

test('takes the totals of an activity that has no points', async () => {
  const text = stating(1800, 5000, stretch(0, 0)).replace(
    /<Track>[^]*<\/Track>/,
    '',
  );
  const [session] = await sessionsIn(text);
  expect(session).toMatchObject({
    startAt: START,
    durationSec: 1800,
    distanceM: 5000,
    avgHr: 99,
  });
  expect(session).not.toHaveProperty('track');
});

test('takes a new lap for no pause', async () => {
  const text = tcxOf({segments: [stretch(0, 60), stretch(66, 120)]}).replace(
    /<\/Track>\s+<Track>/,
    '</Track></Lap><Lap StartTime="2026-09-12T08:01:06Z"><Track>',
  );
  expect(await sessionsIn(text)).toMatchObject([
    {durationSec: 120, distanceM: 300, pauses: []},
  ]);
});

test('makes a session of each activity, and one of the legs of an event', async () => {
  const two = tcxOf({segments: [stretch(0, 60), stretch(62, 150)]}).replace(
    /<\/Track>\s+<Track>/,
    '</Track></Lap></Activity><Activity><Lap><Track>',
  );
  const legs = two.replace(
    /<Activity [^]*<\/Activity>/,
    '<MultiSportSession>$&</MultiSportSession>',
  );
  expect(await sessionsIn(two)).toMatchObject([
    {durationSec: 60},
    {durationSec: 88},
  ]);
  expect(await sessionsIn(legs)).toMatchObject([{durationSec: 150}]);
});

describe('a silence of ten minutes', () => {
  const ride = movedM => [
    ...stretch(0, 60, t => ({...INDOORS, distanceM: 3 * t})),
    ...stretch(660, 720, t => ({
      ...INDOORS,
      distanceM: 3 * (t - 600) + movedM,
    })),
  ];

  test.each([
    ['is a pause when neither timer nor distance ran', 120, 0, 120],
    ['is riding time when the timer ran', 720, 0, 720],
    ['is riding time when the horse went on', 120, 1500, 720],
  ])('%s', async (_, timerSec, movedM, durationSec) => {
    expect(await sessionsIn(stating(timerSec, 0, ride(movedM)))).toMatchObject([
      {durationSec, distanceM: 360 + movedM},
    ]);
  });
});

test('refuses a course, though its points have times', async () => {
  const course = tcxOf(PAUSED_RIDE)
    .replaceAll('Activities', 'Courses')
    .replaceAll('Activity', 'Course');
  await expect(findIn(course)).rejects.toThrow('planned route');
});
