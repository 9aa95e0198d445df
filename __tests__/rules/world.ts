import {Bytes, serverTimestamp, Timestamp} from 'firebase/firestore/lite';
import {toDocument} from '../../src/cloud/documents';
import {
  aComment,
  aGoal,
  aHorse,
  aPlan,
  aSession,
  aShare,
} from '../support/records';

export const SERVER_TIME = serverTimestamp();
export const PAST = Timestamp.fromDate(new Date('2020-01-01'));
export const FUTURE = Timestamp.fromDate(new Date('2100-01-01'));

export const bytes = length => Bytes.fromUint8Array(new Uint8Array(length));

const stored = record => ({
  ...toDocument(record),
  updatedAt: 100,
  syncedAt: PAST,
});

export const aUser = (id, changes = {}) => ({
  email: `${id}@example.com`,
  createdAt: 1,
  horseIds: [],
  units: 'km',
  zoneLimits: [60, 70, 80, 90],
  displayName: null,
  updatedAt: 100,
  syncedAt: PAST,
  ...changes,
});

const PAID = {premiumUntil: FUTURE, premiumSource: 'appStore'};

export const HORSE = stored(aHorse());
export const GOAL = stored(aGoal());
export const PLAN = stored(aPlan());
export const COMMENT = stored(aComment({sessionId: 'ride'}));
export const SHARE = stored(aShare());
export const PART = {revision: 'one', bytes: bytes(3)};

/** With every field filled in, so that its check is the longest there can be. */
export const SESSION = stored(
  aSession({
    kind: 'competition',
    notes: '🐴'.repeat(501),
    ratings: {rhythm: 4},
    distanceM: 3000.5,
    avgSpeedKmh: 4,
    maxSpeedKmh: 30.1,
    avgHr: 120,
    maxHr: 150,
    bpmSeconds: {lowestBpm: 119, seconds: [100, 0, 2600]},
    recoveryHr: 60,
    recovery: {atFinish: 120, after1: 100, after2: 80, after5: 70},
    v140Kmh: 20,
    v200Kmh: 35,
  }),
);

export const tombstone = (horseId?) => ({
  ownerId: 'rider',
  ...(horseId && {horseId}),
  deleted: true,
  syncedAt: PAST,
});

/** "rider" has Premium, and shares the second of two horses, "storm", with "viewer". */
export const WORLD = {
  'users/rider': aUser('rider', {...PAID, horseIds: ['first', 'storm']}),
  'users/viewer': aUser('viewer'),
  'users/stranger': aUser('stranger', {...PAID, horseIds: ['theirs']}),
  'horses/first': HORSE,
  'horses/theirs': {...HORSE, ownerId: 'stranger'},
  'horses/storm': {...HORSE, photoRevision: 'one'},
  'horses/storm/media/photo': PART,
  'sessions/ride': {...SESSION, samplesRevision: 'one'},
  'sessions/ride/trackPoints/packed': PART,
  'sessions/ride/hrSamples/packed': PART,
  'sessions/ride/ratings/scores': {revision: 100, scores: SESSION.ratings},
  'sessions/ride/comments/old': COMMENT,
  'goals/old': GOAL,
  'planned/old': PLAN,
  'shares/storm_viewer': SHARE,
  'shares/invite': {
    ...SHARE,
    viewerId: null,
    status: 'pending',
    code: 'ABCD2345',
  },
  'purchases/old': {userId: 'rider', ownerId: 'rider'},
  'joinAttempts/rider': {count: 5, ownerId: 'rider'},
};

/** One of the world's documents, changed. */
export const altered = (path, changes) => ({
  [path]: {...WORLD[path], ...changes},
});

/** A write as a phone makes it, with the server's time. */
export const sent = (path, fields = WORLD[path], changes = {}) => ({
  [path]: {...fields, syncedAt: SERVER_TIME, ...changes},
});

export const FREE = altered('users/rider', {
  premiumUntil: undefined,
  premiumSource: undefined,
  horseIds: ['storm'],
});
export const LAPSED = altered('users/rider', {
  premiumUntil: Timestamp.fromDate(new Date('2021-01-01')),
});
