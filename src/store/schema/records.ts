import {index, integer, real, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import type {Aspect, Discipline, WorkKind} from '../../training/disciplines';
import type {GoalPeriod, GoalType} from '../../training/records/goal';
import type {PaceLimits} from '../../training/records/horse';
import type {Plan, PlanKind} from '../../training/records/plan';
import type {Units, ZoneLimits} from '../../training/records/profile';
import type {
  BpmSeconds,
  Ratings,
  Recovery,
  Session,
} from '../../training/records/session';
import type {Share} from '../../training/records/share';
import {bytes} from './columns';

const stamped = {id: text().primaryKey(), updatedAt: integer().notNull()};
const owned = {...stamped, ownerId: text().notNull()};
/** No foreign key: unsynced work outlives a horse that was deleted on another phone. */
const underHorse = {...owned, horseId: text().notNull()};

export const profiles = sqliteTable('profiles', {
  ...stamped,
  units: text().$type<Units>().notNull(),
  zoneLimits: text({mode: 'json'}).$type<ZoneLimits>().notNull(),
  displayName: text(),
  premiumUntil: integer(),
  premiumSource: text(),
  horseIds: text({mode: 'json'}).$type<string[]>().notNull(),
});

export const horses = sqliteTable('horses', {
  ...owned,
  name: text().notNull(),
  birthYear: integer(),
  breed: text(),
  mainDiscipline: text().$type<Discipline>().notNull(),
  restingHr: integer().notNull(),
  maxHr: integer().notNull(),
  targetHr: integer().notNull(),
  ceilingHr: integer(),
  paceLimits: text({mode: 'json'}).$type<PaceLimits>().notNull(),
  zoneLimits: text({mode: 'json'}).$type<ZoneLimits>().notNull(),
  photoRevision: text(),
  createdAt: integer().notNull(),
});

export const photos = sqliteTable('photos', {
  horseId: text()
    .primaryKey()
    .references(() => horses.id, {onDelete: 'cascade'}),
  revision: text().notNull(),
  jpegBase64: text().notNull(),
});

export const sessions = sqliteTable(
  'sessions',
  {
    ...underHorse,
    source: text().$type<Session['source']>().notNull(),
    discipline: text().$type<Discipline>().notNull(),
    kind: text().$type<WorkKind>(),
    startAt: integer().notNull(),
    day: text().notNull(),
    utcOffsetMin: integer().notNull(),
    durationSec: integer().notNull(),
    distanceM: real(),
    avgSpeedKmh: real(),
    maxSpeedKmh: real(),
    avgHr: integer(),
    maxHr: integer(),
    recoveryHr: integer(),
    v140Kmh: real(),
    v200Kmh: real(),
    effort: integer(),
    samplesRevision: text(),
    ratings: text({mode: 'json'}).$type<Ratings>().notNull(),
    recovery: text({mode: 'json'}).$type<Recovery>(),
    bpmSeconds: text({mode: 'json'}).$type<BpmSeconds>(),
    notes: text().notNull(),
  },
  table => [
    index('sessions_by_day').on(table.day, table.startAt, table.id),
    index('sessions_by_horse').on(
      table.horseId,
      table.day,
      table.startAt,
      table.id,
    ),
    // Holds all that totals add up, so that years of them read no session.
    index('sessions_for_totals').on(
      table.horseId,
      table.day,
      table.discipline,
      table.durationSec,
      table.distanceM,
    ),
    index('sessions_by_discipline').on(
      table.horseId,
      table.discipline,
      table.day,
      table.startAt,
      table.id,
    ),
  ],
);

export const samples = sqliteTable('samples', {
  sessionId: text()
    .primaryKey()
    .references(() => sessions.id, {onDelete: 'cascade'}),
  revision: text().notNull(),
  track: bytes().notNull(),
  heart: bytes().notNull(),
});

export const goals = sqliteTable(
  'goals',
  {
    ...underHorse,
    type: text().$type<GoalType>().notNull(),
    target: real().notNull(),
    period: text().$type<GoalPeriod>().notNull(),
    aspect: text().$type<Aspect>(),
    discipline: text().$type<Discipline>(),
    startDay: text().notNull(),
    deadline: text(),
    archived: integer({mode: 'boolean'}).notNull(),
  },
  table => [index('goals_by_horse').on(table.horseId)],
);

export const plans = sqliteTable(
  'plans',
  {
    ...underHorse,
    kind: text().$type<PlanKind>().notNull(),
    day: text().notNull(),
    discipline: text().$type<Discipline>(),
    plannedMin: integer().notNull(),
    note: text().notNull(),
    status: text().$type<Plan['status']>().notNull(),
    sessionId: text(),
    seriesId: text(),
  },
  table => [
    index('plans_by_horse').on(table.horseId, table.day),
    index('plans_by_session').on(table.sessionId),
  ],
);

export const shares = sqliteTable('shares', {
  ...underHorse,
  viewerId: text(),
  status: text().$type<Share['status']>().notNull(),
  code: text(),
  expiresAt: integer(),
  paused: integer({mode: 'boolean'}).notNull(),
  accessUntil: integer().notNull(),
  horseName: text().notNull(),
  ownerName: text().notNull(),
  viewerName: text(),
  createdAt: integer().notNull(),
});

export const comments = sqliteTable(
  'comments',
  {
    ...underHorse,
    sessionId: text().notNull(),
    authorId: text().notNull(),
    authorName: text().notNull(),
    text: text().notNull(),
    createdAt: integer().notNull(),
  },
  table => [
    index('comments_by_session').on(table.sessionId, table.createdAt),
    index('comments_by_horse').on(table.horseId, table.createdAt),
  ],
);

export const RECORD_TABLES = {
  profile: profiles,
  horse: horses,
  session: sessions,
  goal: goals,
  plan: plans,
  share: shares,
  comment: comments,
};
export type RecordType = keyof typeof RECORD_TABLES;
export type RecordOf<T extends RecordType> =
  (typeof RECORD_TABLES)[T]['$inferSelect'];
