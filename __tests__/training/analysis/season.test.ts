import {loadOf, mixOf} from '../../../src/training/analysis/load';
import {trendOf} from '../../../src/training/analysis/trends';
import {shiftDay} from '../../../src/training/days';
import {aSession} from '../../support/records';
import {inEveryTimeZone} from '../../support/timeZones';

const weekly = values =>
  values.map((value, week) => ({day: shiftDay('2026-06-01', week * 7), value}));

describe('a trend', () => {
  test('needs 3 rides', () => {
    expect(trendOf(weekly([20, 22]))).toBeNull();
  });

  test.each([
    [[20, 21, 22], 'up', 20, 22],
    [[70, 72, 66, 64, 60, 62], 'down', 71, 61],
    [[20, 20.2, 20.4], 'level', 20, 20.4],
    [[20, 26, 21], 'unclear', 20, 21],
    [[20, 20, 20, 20, 20, 20, 20, 20, 30], 'level', 20, 20],
  ])('of %j is %s', (values, way, early, late) => {
    expect(trendOf(weekly(values))).toMatchObject({way, early, late});
  });

  test('shows through hard and easy rides that differ by more than it', () => {
    const rides = Array.from({length: 42}, (_, index) => ({
      day: shiftDay('2026-06-01', index),
      value: 60 - Math.floor(index / 7) + (index % 2) * 6,
    }));
    const trend = trendOf(rides);
    expect(trend).toMatchObject({way: 'down', weekly: true});
    expect(trend.points).toHaveLength(6);
    expect(trend.points[1]).toEqual({
      day: '2026-06-08',
      value: expect.closeTo(62.43),
    });
  });

  test('draws two rides of one day as their mean', () => {
    const rides = [{day: '2026-06-01', value: 18}, ...weekly([20, 22])];
    expect(trendOf(rides).points).toEqual([
      {day: '2026-06-01', value: 19},
      {day: '2026-06-08', value: 22},
    ]);
  });
});

inEveryTimeZone(() => {
  const TODAY = '2026-11-04';
  const hour = (day, effort, more) =>
    aSession({day, durationSec: 3600, effort, ...more});

  test('load needs 35 days of history', () => {
    expect(loadOf([], null, TODAY)).toBeNull();
    expect(loadOf([], '2026-10-02', TODAY)).toBeNull();
    expect(loadOf([], '2026-10-01', TODAY).latest.restDays).toBe(7);
  });

  test('load sets the last 7 days against the 4 weeks before, by effort alone', () => {
    const bpmSeconds = {lowestBpm: 200, seconds: [3600]};
    const sessions = [
      hour('2026-09-30', 10),
      hour('2026-10-01', 4),
      hour('2026-10-28', 8),
      hour('2026-10-29', 2, {bpmSeconds}),
      hour('2026-11-01', null, {bpmSeconds}),
      hour(TODAY, 5),
      hour(TODAY, 1),
    ];
    const load = loadOf(sessions, '2026-09-30', TODAY);
    expect(load.weeks.map(({score}) => score)).toEqual([120, 0, 0, 240, 240]);
    expect(load).toMatchObject({
      latest: {from: '2026-10-29', to: TODAY, score: 240, restDays: 4},
      usual: {score: 90, restDays: 6.5},
      unscored: 1,
    });
  });
});

test('the mix keeps work from the ground apart, most time first', () => {
  expect(
    mixOf([
      aSession({kind: 'lunge', durationSec: 1200}),
      aSession({kind: 'lesson', durationSec: 1800}),
      aSession({durationSec: 1800}),
      aSession({discipline: 'hacking', durationSec: 5400}),
    ]),
  ).toEqual([
    {name: 'hacking', seconds: 5400},
    {name: 'dressage', seconds: 3600},
    {name: 'lunge', seconds: 1200},
  ]);
});
