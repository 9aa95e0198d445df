import {zoneEntrySchema} from '../../src/training/entries/zoneEntry';
import {intensityOf, zoneFloors, zoneSeconds} from '../../src/training/zones';
import {aHorse} from '../support/records';

const held = secondsByBpm => ({
  lowestBpm: 20,
  seconds: Array.from(
    {length: 241},
    (_, offset) => secondsByBpm[20 + offset] ?? 0,
  ),
});

test('at a maximum of 220 the zones begin at 132, 154, 176 and 198', () => {
  expect(zoneFloors(aHorse())).toEqual([132, 154, 176, 198]);
  expect(
    zoneSeconds(
      held({
        131: 1,
        132: 2,
        153: 4,
        154: 8,
        176: 16,
        197: 32,
        198: 64,
        260: 128,
      }),
      aHorse(),
    ),
  ).toEqual([1, 6, 8, 48, 192]);
});

test('new limits or a new maximum re-zone a past session', () => {
  const ride = held({125: 600});
  expect(zoneSeconds(ride, aHorse())).toEqual([600, 0, 0, 0, 0]);
  expect(zoneSeconds(ride, aHorse({maxHr: 200}))).toEqual([0, 600, 0, 0, 0]);
  expect(zoneSeconds(ride, aHorse({zoneLimits: [40, 50, 60, 70]}))).toEqual([
    0, 0, 600, 0, 0,
  ]);
});

test('zone limits must ascend', () => {
  const enter = (...zoneLimits) => zoneEntrySchema.safeParse({zoneLimits});
  expect(enter('50', ' 65', '80', '95').data).toEqual({
    zoneLimits: [50, 65, 80, 95],
  });
  expect(enter('60', '60', '80', '90').error.issues[0].message).toBe(
    'Each zone must begin above the one before it.',
  );
  expect(enter('60', '70', '80', '').error.issues[0].message).toBe(
    'Enter a whole percentage from 20 to 99.',
  );
});

describe('intensity', () => {
  const hour = {durationSec: 3600, effort: 6};

  test('weighs each minute by its zone', () => {
    expect(
      intensityOf({...hour, bpmSeconds: held({100: 3000, 160: 600})}, aHorse()),
    ).toEqual({scale: 'heartRate', score: 80});
  });

  test('uses the effort when under half of the time had heart rate', () => {
    const scored = seconds =>
      intensityOf({...hour, bpmSeconds: held({100: seconds})}, aHorse());
    expect(scored(1799)).toEqual({scale: 'effort', score: 180});
    expect(scored(1800)).toEqual({scale: 'heartRate', score: 30});
  });

  test('is unknown with neither', () => {
    expect(
      intensityOf({...hour, effort: null, bpmSeconds: null}, aHorse()),
    ).toBeNull();
  });
});
