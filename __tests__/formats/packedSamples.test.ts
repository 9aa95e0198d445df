import fc from 'fast-check';
import {conditioningRoute} from '../../dev/routes/routes';
import {packSamples, unpackSamples} from '../../src/formats/packedSamples';
import {figuresOf} from '../../src/training/ride/figuresOf';
import {samplesOf} from '../../src/training/ride/samplesOf';
import {atStoredPrecision} from '../../src/training/samples';

const between = (min, max) => fc.double({min, max, noNaN: true});
const seconds = fc.nat(200_000);

const anyPoint = fc
  .tuple(
    fc.option(fc.record({lat: between(-90, 90), lon: between(-180, 180)})),
    fc.record({
      t: seconds,
      speedKmh: between(0, 70),
      accuracyM: fc.option(between(0, 30)),
      distanceM: between(0, 2_000_000),
    }),
  )
  .map(([place, rest]) => ({lat: null, lon: null, ...place, ...rest}));

const anySamples = fc.record({
  finishT: seconds,
  pauses: fc.array(fc.record({fromT: seconds, toT: seconds})),
  track: fc.array(anyPoint),
  heart: fc.array(
    fc.record({
      t: fc.oneof(fc.nat(6), seconds),
      bpm: fc.integer({min: 20, max: 260}),
    }),
  ),
});

const RIDE = {
  finishT: 300,
  pauses: [{fromT: 10, toT: 70}],
  track: [
    {t: 0, lat: 52.1, lon: -0.5, speedKmh: 0, accuracyM: 4, distanceM: 0},
    {t: 2, lat: null, lon: null, speedKmh: 9, accuracyM: null, distanceM: 5},
  ],
  heart: [
    {t: 1, bpm: 120},
    {t: 2, bpm: 118},
    {t: 40, bpm: 119},
  ],
};

const VERSION_1 = {
  track: Uint8Array.from(
    Buffer.from('01ac02010a46020bc0eed731bf843d0000000004b40164', 'hex'),
  ),
  heart: Uint8Array.from(Buffer.from('0103c2070d0e4c', 'hex')),
};

/** A fix every `stepSec` and a pulse every second, all far noisier than a real ride's. */
const noisyRide = (hours, stepSec, kmh) => {
  const finishT = hours * 3600;
  const noise = fc.sample(fc.noBias(fc.integer({min: -100, max: 100})), {
    seed: 1,
    numRuns: 997,
  });
  const shake = (i, size) => (noise[i % 997] / 100) * size;
  return {
    finishT,
    pauses: [],
    track: Array.from({length: finishT / stepSec}, (_, i) => {
      const distanceM = (i * stepSec * kmh) / 3.6;
      return {
        t: i * stepSec,
        lat: 52 + (distanceM * 0.7 + shake(i, 3)) / 111_000,
        lon: (distanceM * 0.7 + shake(i + 1, 3)) / 68_000,
        speedKmh: kmh + shake(i + 2, 5),
        accuracyM: 15 + shake(i + 3, 12),
        distanceM,
      };
    }),
    heart: Array.from({length: finishT + 600}, (_, t) => ({
      t,
      bpm: 130 + Math.round(shake(t, 6)),
    })),
  };
};

test('any samples come back at the stored precision, and packing those again changes nothing', () => {
  fc.assert(
    fc.property(anySamples, samples => {
      const packed = packSamples(samples);
      const unpacked = unpackSamples(packed);
      expect(unpacked).toEqual({
        ...samples,
        track: samples.track.map(atStoredPrecision),
      });
      expect(packSamples(unpacked)).toEqual(packed);
    }),
    {seed: 3, numRuns: 300},
  );
});

test("a ride's figures are the same from its unpacked samples", () => {
  const {samples} = samplesOf(conditioningRoute());
  expect(figuresOf(unpackSamples(packSamples(samples)))).toEqual(
    figuresOf(samples),
  );
});

test('the bytes of version 1 keep their meaning', () => {
  expect(unpackSamples(VERSION_1)).toEqual(RIDE);
  expect(packSamples(RIDE)).toEqual(VERSION_1);
});

test('a newer version asks for an update', () => {
  expect(() => unpackSamples({...VERSION_1, heart: Uint8Array.of(2)})).toThrow(
    'Update the app',
  );
});

test.each([
  ['empty', []],
  ['cut short', [...VERSION_1.heart.slice(0, -1)]],
  ['too long', [...VERSION_1.heart, 0]],
  ['wildly miscounted', [1, 255, 255, 255, 127]],
])('bytes that are %s are called damaged', (_, bytes) => {
  expect(() =>
    unpackSamples({...VERSION_1, heart: Uint8Array.from(bytes)}),
  ).toThrow('damaged');
});

test('2 h at a canter pack into under 40 kB', () => {
  const {track, heart} = packSamples(noisyRide(2, 2, 20));
  expect(track.length + heart.length).toBeLessThan(40_000);
});

test('24 h at top speed, with a fix each second, fit in one document', () => {
  const {track, heart} = packSamples(noisyRide(24, 1, 65));
  expect(Math.max(track.length, heart.length)).toBeLessThan(1_000_000);
});
