import {getRanking, getWorkload} from '../../../src/store/reports/insights';
import {aHorse} from '../../support/records';
import {storeWith} from '../../support/stores';
import {inEveryTimeZone} from '../../support/timeZones';

const rankingOf = async (sessions, today, discipline = null) =>
  (await storeWith({sessions})).read(db =>
    getRanking(db, 'storm', discipline, today),
  );

const workloadOf = async (sessions, today, horse = aHorse()) =>
  (await storeWith({sessions})).read(db =>
    getWorkload(db, 'storm', horse, today),
  );

const thrice = session => [session, session, session];

inEveryTimeZone(() => {
  test.each([
    ['a year end', '2026-11-06', '2026-11-07', '2027-01-01', '2027-01-02'],
    [
      'the spring clock changes',
      '2026-02-23',
      '2026-02-24',
      '2026-04-20',
      '2026-04-21',
    ],
    [
      'the autumn clock changes',
      '2026-09-05',
      '2026-09-06',
      '2026-10-31',
      '2026-11-01',
    ],
    ['a leap day', '2028-01-05', '2028-01-06', '2028-03-01', '2028-03-02'],
  ])(
    'ratings count for one horse, today and the 55 days before, across %s',
    async (_, tooOld, oldest, today, tomorrow) => {
      const {others} = await rankingOf(
        [
          {day: tooOld, ratings: {rhythm: 1}},
          {day: today, ratings: {rhythm: 5}},
          {day: today, ratings: {rhythm: 5}},
          {day: oldest, ratings: {rhythm: 2}},
          {day: today, ratings: {rhythm: 1}, horseId: 'gale'},
          {day: tomorrow, ratings: {rhythm: 1}},
        ],
        today,
      );
      expect(others).toEqual([
        {aspect: 'rhythm', mean: 4, count: 3, trend: 'improving'},
      ]);
    },
  );

  test('the hours chart has 12 ISO weeks, this one and empty ones included', async () => {
    const {weeks} = await workloadOf(
      [
        {day: '2026-10-11'},
        {day: '2026-10-12', durationSec: 3600},
        {day: '2026-10-25', durationSec: 7200},
        {day: '2026-11-01', durationSec: 1800},
        {day: '2026-11-02', durationSec: 900},
        {day: '2026-12-28'},
        {day: '2027-01-01'},
        {day: '2027-01-01', horseId: 'gale'},
      ],
      '2027-01-01',
    );
    expect(weeks.map(week => week.durationSec / 3600)).toEqual([
      1, 2, 0.5, 0.25, 0, 0, 0, 0, 0, 0, 0, 1.5,
    ]);
    expect(weeks[0]).toMatchObject({from: '2026-10-12', to: '2026-10-18'});
    expect(weeks[11]).toMatchObject({from: '2026-12-28', to: '2027-01-03'});
  });
});

test('an aspect is pooled across disciplines, and the filter separates them', async () => {
  const sessions = [
    ...thrice({discipline: 'dressage', ratings: {rhythm: 5}}),
    ...thrice({discipline: 'jumping', ratings: {rhythm: 2}}),
  ];
  const othersIn = async discipline =>
    (await rankingOf(sessions, '2026-09-14', discipline)).others;
  expect(await othersIn(null)).toMatchObject([{mean: 3.5, count: 6}]);
  expect(await othersIn('jumping')).toMatchObject([{mean: 2, count: 3}]);
  expect(await othersIn('hacking')).toEqual([]);
});

describe('intensity', () => {
  const sessions = [
    {durationSec: 1200, bpmSeconds: {lowestBpm: 131, seconds: [600, 600]}},
    {durationSec: 1200, bpmSeconds: {lowestBpm: 129, seconds: [299, 0, 300]}},
    {durationSec: 2700},
    {effort: null},
  ];

  test('the two scales are summed apart, and little heart rate counts as none', async () => {
    const {weeks} = await workloadOf(sessions, '2026-09-14');
    expect(weeks[11].sessions).toBe(4);
    expect(weeks[11].intensity).toEqual({
      heartRate: {score: 30, sessions: 1},
      effort: {score: 195, sessions: 2},
    });
  });

  test('a new maximum heart rate scores past sessions anew', async () => {
    const {weeks} = await workloadOf(
      sessions,
      '2026-09-14',
      aHorse({maxHr: 180}),
    );
    expect(weeks[11].intensity.heartRate.score).toBe(60);
  });

  test('the zones hold every measured second of the 12 weeks', async () => {
    expect((await workloadOf(sessions, '2026-09-14')).bpmSeconds).toEqual({
      lowestBpm: 129,
      seconds: [299, 0, 900, 600],
    });
    expect((await workloadOf([{}], '2026-09-14')).bpmSeconds).toBeNull();
  });
});
