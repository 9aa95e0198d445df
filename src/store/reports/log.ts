import {and, between, count, desc, eq, inArray, sql} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import {weekOf} from '../../training/days';
import type {Day, DayRange} from '../../training/days';
import type {Discipline} from '../../training/disciplines';
import type {Session} from '../../training/records/session';
import {sessions} from '../schema/records';
import {findSessions} from '../sessions';
import type {StoredSession} from '../sessions';
import type {Db} from '../Store';

export const LOG_PAGE_SIZE = 30;

export type LogFilter = {
  horseIds: string[];
  discipline: Discipline | null;
  days: DayRange | null;
  /** Words that must all be in the notes. */
  search: string;
};

export type LogPlace = Pick<Session, 'day' | 'startAt' | 'id'>;

/** Without `through`, a page ends after `LOG_PAGE_SIZE` sessions. */
export type PageBounds = {after?: LogPlace; through?: LogPlace};

/** Over all of the week's sessions that pass the filter, on whichever page they are. */
export type WeekTotal = {
  monday: Day;
  sessions: number;
  durationSec: number;
  distanceM: number | null;
};

/** Both lists are newest first. */
export type LogPage = {sessions: StoredSession[]; weeks: WeekTotal[]};

/** LIKE ignores case only in ASCII, so each letter becomes a GLOB set of both its cases. */
const anyCase = (letter: string): string => {
  const cases = new Set(
    [letter, letter.toLowerCase(), letter.toUpperCase()].filter(
      form => form.length === letter.length,
    ),
  );
  return cases.size > 1 || '*?['.includes(letter)
    ? `[${[...cases].join('')}]`
    : letter;
};

const notesHold = (word: string): SQL =>
  sql`${sessions.notes} glob ${`*${[...word].map(anyCase).join('')}*`}`;

const passing = (filter: LogFilter): SQL | undefined =>
  and(
    inArray(sessions.horseId, filter.horseIds),
    filter.discipline ? eq(sessions.discipline, filter.discipline) : undefined,
    filter.days
      ? between(sessions.day, filter.days.from, filter.days.to)
      : undefined,
    ...(filter.search.match(/\S+/g) ?? []).map(notesHold),
  );

const olderThan = ({day, startAt, id}: LogPlace): SQL =>
  sql`(${sessions.day}, ${sessions.startAt}, ${sessions.id}) < (${day}, ${startAt}, ${id})`;

const notOlderThan = ({day, startAt, id}: LogPlace): SQL =>
  sql`(${sessions.day}, ${sessions.startAt}, ${sessions.id}) >= (${day}, ${startAt}, ${id})`;

const weekTotals = (
  db: Db,
  filter: LogFilter,
  {from, to}: DayRange,
): Promise<WeekTotal[]> => {
  const monday = sql<Day>`date(${sessions.day}, '-6 days', 'weekday 1')`;
  return db
    .select({
      monday,
      sessions: count(),
      durationSec: sql<number>`sum(${sessions.durationSec})`,
      distanceM: sql<number | null>`sum(${sessions.distanceM})`,
    })
    .from(sessions)
    .where(and(between(sessions.day, from, to), passing(filter)))
    .groupBy(monday)
    .orderBy(desc(monday));
};

export const getLogPage = async (
  db: Db,
  filter: LogFilter,
  {after, through}: PageBounds,
): Promise<LogPage> => {
  const found = await findSessions(
    db,
    and(
      after && olderThan(after),
      through && notOlderThan(through),
      passing(filter),
    ),
    through ? undefined : LOG_PAGE_SIZE,
  );
  const oldest = found.at(-1);
  return {
    sessions: found,
    weeks: oldest
      ? await weekTotals(db, filter, {
          from: weekOf(oldest.day).from,
          to: weekOf(found[0].day).to,
        })
      : [],
  };
};
