import fc from 'fast-check';
import {simulateRoute} from '../../../dev/routes/simulateRoute';
import {withRecovery} from '../../../dev/routes/withRecovery';
import {figuresOf} from '../../../src/training/ride/figuresOf';
import {trimmedSession} from '../../../src/training/ride/rideSession';
import {samplesOf} from '../../../src/training/ride/samplesOf';
import {
  cutOfSpan,
  movingSpan,
  spanOfCut,
  trimmed,
} from '../../../src/training/ride/trim';
import {aSession} from '../../support/records';

const WHOLE = withRecovery(
  samplesOf(
    simulateRoute([
      {kmh: 0, seconds: 200},
      {kmh: 9, seconds: 400},
      {kmh: 0, seconds: 300, paused: true},
      {kmh: 9, seconds: 400},
      {kmh: 36, seconds: 100},
      {kmh: 0, seconds: 900},
    ]),
  ).samples,
);

test('keeping everything changes nothing', () => {
  expect(trimmed(WHOLE, {fromT: 0, toT: 2300})).toEqual(WHOLE);
});

test('the start and all figures follow a trim, over midnight too', () => {
  const startAt = Date.UTC(2026, 8, 14, 23, 58);
  const {session, samples} = trimmedSession(
    aSession({startAt, notes: 'Kept'}),
    WHOLE,
    {fromT: 200, toT: 1300},
  );
  expect(samples.pauses).toEqual([{fromT: 400, toT: 700}]);
  expect(session).toMatchObject({
    startAt: startAt + 200_000,
    day: '2026-09-15',
    durationSec: 800,
    notes: 'Kept',
  });
  expect(session.distanceM).toBeCloseTo(2000, -1.5);
  expect(session.maxSpeedKmh).toBeLessThan(11);
  expect(session.maxHr).toBeLessThan(95);
});

test('after a forgotten Finish, the minutes past the new end are the recovery', () => {
  const span = movingSpan(WHOLE);
  expect(span.fromT).toBeCloseTo(200, -1.4);
  expect(span.toT).toBeCloseTo(1405, -1.4);
  const samples = trimmed(WHOLE, span);
  expect(samples.heart.at(-1).t).toBe(samples.finishT + 600);
  const {recovery, recoveryHr} = figuresOf(samples);
  expect(recovery.atFinish).toBeGreaterThan(150);
  expect(recoveryHr).toBeLessThan(55);
});

test('a cut in a pause moves to its edge', () => {
  expect(trimmed(WHOLE, {fromT: 700, toT: 1300})).toMatchObject({
    finishT: 400,
    pauses: [],
  });
  expect(trimmed(WHOLE, {fromT: 0, toT: 700})).toMatchObject({
    finishT: 600,
    pauses: [],
  });
});

test('a typed distance stays when a ride without a track is trimmed', () => {
  const {session} = trimmedSession(
    aSession({distanceM: 1000}),
    {...WHOLE, track: []},
    {fromT: 0, toT: 600},
  );
  expect(session).toMatchObject({distanceM: 1000, avgSpeedKmh: 6});
});

test('a distance typed over the measured one stays unless some of the way is cut', () => {
  const distanceAfter = span =>
    trimmedSession(aSession({distanceM: 3500}), WHOLE, span).session.distanceM;
  expect(distanceAfter(movingSpan(WHOLE))).toBe(3500);
  expect(distanceAfter({fromT: 0, toT: 600})).toBeCloseTo(1000, -1.5);
});

test('pauses with no riding between them are one pause to a cut', () => {
  const pauses = [
    {fromT: 600, toT: 800},
    {fromT: 800, toT: 900},
  ];
  const lengthOf = span => trimmed({...WHOLE, pauses}, span).finishT;
  expect(lengthOf({fromT: 0, toT: 900})).toBe(600);
  expect(lengthOf({fromT: 600, toT: 1000})).toBe(100);
});

test('a cut in riding time keeps exactly that much riding', () => {
  const second = fc.oneof(fc.integer({min: 0, max: 2000}), fc.constant(600));
  const exact = fc.property(second, second, (fromSec, toSec) => {
    fc.pre(fromSec < toSec);
    const span = spanOfCut(WHOLE, {fromSec, toSec});
    expect(figuresOf(trimmed(WHOLE, span)).durationSec).toBe(toSec - fromSec);
    expect(cutOfSpan(WHOLE, span)).toEqual({fromSec, toSec});
  });
  fc.assert(exact, {seed: 3, numRuns: 50});
});
