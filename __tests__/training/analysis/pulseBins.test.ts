import {pulseBinsOf} from '../../../src/training/analysis/pulseBins';

test('a narrow range of pulses goes in steps of 5, empty steps included', () => {
  const seconds = [10, 20, 0, 0, 0, 0, 0, 40];
  expect(pulseBinsOf({lowestBpm: 98, seconds})).toEqual([
    {fromBpm: 95, toBpm: 99, seconds: 30},
    {fromBpm: 100, toBpm: 104, seconds: 0},
    {fromBpm: 105, toBpm: 109, seconds: 40},
  ]);
});

test('a wide range goes in steps of 10', () => {
  const bins = pulseBinsOf({lowestBpm: 45, seconds: new Array(160).fill(1)});
  expect(bins).toHaveLength(17);
  expect(bins[0]).toEqual({fromBpm: 40, toBpm: 49, seconds: 5});
  expect(bins[16]).toEqual({fromBpm: 200, toBpm: 209, seconds: 5});
});
