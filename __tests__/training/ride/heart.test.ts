import {heartFigures} from '../../../src/training/ride/heart';
import {
  recoveryFigures,
  secondsToTarget,
} from '../../../src/training/ride/recovery';
import {samplesOf} from '../../../src/training/ride/samplesOf';

const beating = (fromT, toT, bpmAt) =>
  Array.from({length: toT - fromT + 1}, (_, index) => ({
    t: fromT + index,
    bpm: bpmAt(fromT + index),
  }));
const ride = (finishT, heart, pauses = []) => ({
  finishT,
  heart,
  pauses,
  track: [],
});

test('readings outside 20 to 260 are dropped', () => {
  const readings = [0, 19, 20, 260, 261, 300].map((bpm, second) => ({
    at: second * 1000,
    bpm,
    lat: null,
    lon: null,
    accuracyM: null,
    distanceM: null,
  }));
  expect(samplesOf({segments: [readings]}).samples.heart).toEqual([
    {t: 2, bpm: 20},
    {t: 3, bpm: 260},
  ]);
});

test('a reading weighs the time to the next, and over 10 s is a gap', () => {
  const heart = [
    {t: 0, bpm: 100},
    {t: 10, bpm: 103},
    {t: 12, bpm: 104},
    {t: 23, bpm: 102},
  ];
  expect(heartFigures(ride(26, heart))).toEqual({
    avgHr: 101,
    maxHr: 104,
    bpmSeconds: {lowestBpm: 100, seconds: [10, 0, 3, 2, 0]},
  });
});

test('readings in a pause or the recovery count in no figure of the work', () => {
  const heart = beating(0, 400, t =>
    (t > 100 && t < 200) || t > 300 ? 200 : 90,
  );
  expect(heartFigures(ride(300, heart, [{fromT: 100, toT: 200}]))).toEqual({
    avgHr: 90,
    maxHr: 90,
    bpmSeconds: {lowestBpm: 90, seconds: [200]},
  });
});

describe('recovery', () => {
  const falling = t => (t === 698 ? 180 : 130 - Math.round(t / 10));

  test('is read at Finish and after 1, 2, 5 and 10 minutes, past a stray reading', () => {
    expect(recoveryFigures(ride(100, beating(0, 700, falling)))).toEqual({
      recovery: {atFinish: 120, after1: 114, after2: 108, after5: 90},
      recoveryHr: 61,
    });
  });

  test('that is cut short has no pulse after 10 minutes', () => {
    expect(recoveryFigures(ride(100, beating(0, 690, falling)))).toMatchObject({
      recovery: {after5: 90},
      recoveryHr: null,
    });
  });

  test('is null with no reading after Finish', () => {
    expect(recoveryFigures(ride(100, beating(0, 100, falling)))).toEqual({
      recovery: null,
      recoveryHr: null,
    });
  });
});

test.each([
  ['held for 15 s', beating(100, 175, t => (t < 160 ? 70 : 64)), 60],
  ['held for 14 s', beating(100, 174, t => (t < 160 ? 70 : 64)), null],
  [
    'after a short dip',
    beating(100, 300, t => ((t > 120 && t < 130) || t >= 200 ? 60 : 70)),
    100,
  ],
  [
    'before a later rise',
    beating(100, 300, t => (t >= 120 && t < 150 ? 60 : 70)),
    20,
  ],
  [
    'around a gap',
    [...beating(100, 105, () => 60), ...beating(140, 200, () => 60)],
    40,
  ],
  ['from the start', beating(0, 200, () => 50), 0],
])('the time to a target of 64, %s', (_, heart, seconds) => {
  expect(secondsToTarget(heart, {fromT: 100, toT: 700}, 64)).toBe(seconds);
});
