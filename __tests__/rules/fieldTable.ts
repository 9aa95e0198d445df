import {RECORD_SCHEMAS} from '../../src/store/records';
import {
  ASPECTS,
  ASPECTS_BY_DISCIPLINE,
  WORK_KINDS,
} from '../../src/training/disciplines';
import {aUser, COMMENT, GOAL, HORSE, PLAN, sent, SESSION} from './world';

const each = (field, ...values) => values.map(value => ({[field]: value}));
const text = length => 'x'.repeat(length);
const emoji = length => '🐴'.repeat(length);

const BAD_ZONES = each(
  'zoneLimits',
  [19, 70, 80, 90],
  [60, 60, 80, 90],
  [60, 70, 70, 90],
  [60, 70, 80, 80],
  [60, 70, 80, 100],
  [60, 70.5, 80, 90],
  [60, 70, 80, 90, 95],
);
const REST = {kind: 'rest', discipline: null, plannedMin: 0};
const SCORE = {type: 'aspectScore', aspect: 'rhythm', period: 'total'};

/**
 * For each type, a write that creates one, and changes to it. Both the rules and the record's
 * schema take those that are `sound` and refuse those that are `unsound`.
 */
const TYPES = {
  profile: {
    path: 'users/new',
    fields: aUser('new'),
    request: {by: 'new', account: null},
    sound: [
      {units: 'mi', zoneLimits: [20, 21, 98, 99], displayName: emoji(40)},
    ],
    unsound: [
      {units: 'yards'},
      ...BAD_ZONES,
      ...each('displayName', '', text(41)),
    ],
  },
  horse: {
    path: 'horses/new',
    fields: HORSE,
    request: {account: {horseIds: ['first', 'storm', 'new']}},
    sound: [
      {
        name: emoji(40),
        breed: emoji(60),
        birthYear: 2100,
        maxHr: 260,
        ceilingHr: 260,
      },
      {
        name: 'x',
        breed: '',
        birthYear: 1950,
        restingHr: 20,
        paceLimits: [1.6, 1.7, 69.9],
      },
    ],
    unsound: [
      ...each('name', '', text(41), emoji(41)),
      ...each('birthYear', 1949, 2101, 2015.5),
      {breed: text(61)},
      {mainDiscipline: 'polo'},
      ...each('restingHr', 19, 36.5),
      ...each('maxHr', 36, 261),
      ...each('targetHr', 261, 64.5),
      {ceilingHr: 19},
      ...each(
        'paceLimits',
        [1.5, 17, 28],
        [8, 8, 28],
        [8, 17, 17],
        [8, 17, 70],
        [8, 17, 28, 40],
      ),
      ...BAD_ZONES,
      {createdAt: -1},
    ],
  },
  session: {
    path: 'sessions/new',
    fields: SESSION,
    sound: [
      {
        durationSec: 60,
        distanceM: 0,
        effort: 1,
        utcOffsetMin: -720,
        notes: 'Two\nlines\u0000',
      },
      {
        durationSec: 86_400,
        distanceM: 2e6,
        effort: 10,
        utcOffsetMin: 840,
        notes: emoji(1000),
      },
      {
        source: 'gps',
        day: '2024-12-31',
        bpmSeconds: {lowestBpm: 20, seconds: Array(241).fill(358)},
      },
      {
        effort: null,
        distanceM: null,
        avgHr: null,
        v140Kmh: null,
        bpmSeconds: null,
        recovery: null,
      },
      {
        bpmSeconds: {lowestBpm: 20, seconds: []},
        recovery: {...SESSION.recovery, after5: null},
      },
      ...each('kind', null, ...WORK_KINDS),
      ...Object.entries(ASPECTS_BY_DISCIPLINE).map(([discipline, aspects]) => ({
        discipline,
        ratings: Object.fromEntries(
          aspects.map((aspect, i) => [aspect, i + 1]),
        ),
      })),
    ],
    unsound: [
      {source: 'dream'},
      {discipline: 'polo'},
      {kind: 'swim'},
      {startAt: -1},
      ...each('day', '14.9.2026', '2026-13-01', '2026-09-32'),
      ...each('utcOffsetMin', -721, 841),
      ...each('effort', 0, 11, 5.5),
      ...each('ratings', {rhythm: 0}, {rhythm: 6}, {rhythm: 2.5}, {landing: 3}),
      {notes: text(1001)},
      ...each('durationSec', 59, 86_401),
      ...each('distanceM', -1, 2_000_001, NaN),
      ...each('avgSpeedKmh', -1, Infinity, NaN),
      ...each('avgHr', 19, 261, 120.5),
      ...each(
        'bpmSeconds',
        {lowestBpm: 19, seconds: [1]},
        ...[[-1], [1.5], ['x'], Array(242).fill(1)].map(seconds => ({
          lowestBpm: 20,
          seconds,
        })),
      ),
      ...Object.keys(SESSION.recovery).map(key => ({
        recovery: {...SESSION.recovery, [key]: 19},
      })),
    ],
  },
  goal: {
    path: 'goals/new',
    fields: GOAL,
    sound: [
      {
        type: 'hoursPerWeek',
        target: 0.5,
        deadline: GOAL.startDay,
        archived: true,
      },
      {
        type: 'distanceKm',
        target: 100_000,
        period: 'month',
        discipline: 'hacking',
      },
      {...SCORE, target: 4.5, discipline: 'jumping'},
      ...ASPECTS.map(aspect => ({...SCORE, aspect})),
    ],
    unsound: [
      {type: 'rosettes'},
      ...each('target', 0, 2.5, 100_001),
      {period: 'month'},
      {type: 'distanceKm', period: 'year'},
      {aspect: 'rhythm'},
      {discipline: 'polo'},
      ...each('startDay', 'Monday', '1999-12-31'),
      {type: 'hoursPerWeek', target: 169},
      ...each('deadline', '2026-09-13', 'soon'),
      ...[
        ...each('target', 0.5, 5.5),
        ...each('aspect', null, 'charm'),
        {discipline: 'hacking'},
      ].map(change => ({...SCORE, ...change})),
    ],
  },
  plan: {
    path: 'planned/new',
    fields: PLAN,
    sound: [
      {plannedMin: 1440, note: emoji(500), status: 'done', sessionId: 'ride'},
      {plannedMin: 1, status: 'skipped', seriesId: text(128)},
      ...['rest', 'farrier', 'vet'].map(kind => ({...REST, kind})),
    ],
    unsound: [
      {day: 'Monday'},
      ...each('discipline', null, 'polo'),
      ...each('plannedMin', 0, 1441),
      {note: text(501)},
      ...each('status', 'done', 'late'),
      {sessionId: 'ride'},
      ...each('seriesId', '', text(129)),
      ...[{kind: 'party'}, {discipline: 'hacking'}, {plannedMin: 30}].map(
        change => ({...REST, ...change}),
      ),
    ],
  },
  comment: {
    path: 'sessions/ride/comments/new',
    fields: COMMENT,
    sound: [{text: emoji(500), authorName: emoji(40)}, {text: 'a\nb'}],
    unsound: [
      ...each('text', '', text(501)),
      ...each('authorName', '', text(41)),
    ],
  },
};

const named = changes =>
  JSON.stringify(changes, (_, value) =>
    value === undefined || typeof value === 'number' ? String(value) : value,
  );

export const FIELDS = Object.entries(TYPES).map(
  ([type, {path, fields, request, sound, unsound}]) => {
    const misshapen = [
      {surplus: 1},
      ...Object.keys(fields).flatMap(key => each(key, undefined, [{}])),
    ];
    const unpaid = {id: 'new', premiumUntil: null, premiumSource: null};
    return {
      title: `${type}: keys, types and limits`,
      allowed: [{}, ...sound].map(named),
      requests: Object.fromEntries(
        [{}, ...sound, ...unsound, ...misshapen].map(changes => [
          named(changes),
          {...request, write: sent(path, fields, changes)},
        ]),
      ),
      takenBySchema: [{}, ...sound, ...unsound]
        .filter(
          changes =>
            RECORD_SCHEMAS[type].safeParse({...unpaid, ...fields, ...changes})
              .success,
        )
        .map(named),
    };
  },
);
