import {parseISO} from 'date-fns/parseISO';
import {startOfDay} from 'date-fns/startOfDay';
import {subDays} from 'date-fns/subDays';
import {z} from 'zod';
import {dayOf, daysBetween, startingAt, startTimeOf} from '../days';
import type {Day, SessionStart} from '../days';
import {aspectsOf} from '../disciplines';
import type {Discipline} from '../disciplines';
import {day} from '../records/fields';
import type {Units} from '../records/profile';
import {NO_REMARKS, sessionSchema, typedFigures} from '../records/session';
import type {Ratings, Session} from '../records/session';
import {readConverted, showNumber} from '../typedNumbers';
import {fromMetres, METRES_PER} from '../units';
import {readMinutes, typedDurationOf} from './typedDuration';
import type {TypedDuration} from './typedDuration';

/** A session as its form holds it. The distance is in the rider's unit. */
export type SessionEntry = Pick<
  Session,
  'day' | 'discipline' | 'kind' | 'effort' | 'ratings' | 'notes'
> & {
  time: string;
  durationSec: TypedDuration;
  distanceM: string;
};

const FIVE_MINUTES_MS = 300_000;

/** A session of whole minutes that has just ended, or that did at this hour on an earlier day. */
export const blankSession = (
  known: Pick<
    Session,
    'id' | 'horseId' | 'ownerId' | 'discipline' | 'durationSec'
  >,
  now: number,
  earlierDay: Day = dayOf(now),
): Session => {
  const durationSec = Math.round(known.durationSec / 60) * 60;
  const began = Math.max(startOfDay(now).getTime(), now - durationSec * 1000);
  const daysAgo = Math.max(0, daysBetween(earlierDay, dayOf(now)));
  return {
    ...known,
    ...typedFigures(durationSec, null),
    ...startingAt(
      subDays(began - (began % FIVE_MINUTES_MS), daysAgo).getTime(),
    ),
    source: 'manual',
    ...NO_REMARKS,
    samplesRevision: null,
    updatedAt: now,
  };
};

export const sessionEntryOf = (
  session: Session,
  units: Units,
): SessionEntry => {
  const {distanceM} = session;
  return {
    day: session.day,
    time: startTimeOf(session),
    durationSec: typedDurationOf(Math.round(session.durationSec / 60)),
    distanceM: showNumber(distanceM && fromMetres(distanceM, units)),
    discipline: session.discipline,
    kind: session.kind,
    effort: session.effort,
    ratings: session.ratings,
    notes: session.notes,
  };
};

/** The ratings that still apply under another discipline. */
export const ratingsWithin = (
  ratings: Ratings,
  discipline: Discipline,
): Ratings =>
  Object.fromEntries(
    aspectsOf(discipline)
      .filter(aspect => ratings[aspect] !== undefined)
      .map(aspect => [aspect, ratings[aspect]]),
  );

/** A session from another time zone stays in it. Any other follows this phone's clock. */
const startOf = (entry: SessionEntry, stored: SessionStart): SessionStart => {
  const {startAt, utcOffsetMin} = stored;
  if (entry.day === stored.day && entry.time === startTimeOf(stored)) {
    return {startAt, utcOffsetMin, day: stored.day};
  }
  const wallClock = `${entry.day}T${entry.time}`;
  return startingAt(startAt).utcOffsetMin === utcOffsetMin
    ? startingAt(parseISO(wallClock).getTime())
    : startingAt(
        parseISO(`${wallClock}Z`).getTime() - utcOffsetMin * 60_000,
        utcOffsetMin,
      );
};

/** The form shows whole minutes, so an unchanged duration keeps its stored seconds. */
const durationOf = ({durationSec}: SessionEntry, storedSec: number): number => {
  const total = readMinutes(durationSec);
  return total === Math.round(storedSec / 60)
    ? storedSec
    : Math.round(total * 60);
};

const momentSchema = z.object({
  day: day.refine(typed => typed >= '1971', 'Choose a date after 1970.'),
  time: z.iso.time({precision: -1, error: 'Choose a start time.'}),
});

/** Checks an entry, reporting all its faults at once, and applies it to the session. */
export const sessionEntrySchema = (
  stored: Session,
  units: Units,
  now: () => number,
): z.ZodType<Session, SessionEntry> =>
  z.custom<SessionEntry>().transform((entry, context) => {
    const report = (path: PropertyKey[], message: string): void =>
      context.addIssue({code: 'custom', path, message});

    const moment = momentSchema.safeParse(entry);
    const start = moment.success ? startOf(entry, stored) : stored;
    if (start.startAt !== stored.startAt && start.startAt > now()) {
      if (start.day > dayOf(now())) {
        report(['day'], 'The date cannot be in the future.');
      } else {
        report(['time'], 'The start cannot be in the future.');
      }
    }
    if (entry.effort === null) {
      report(['effort'], 'Set how hard the horse worked.');
    }
    const {durationSec, distanceM, avgSpeedKmh} = typedFigures(
      durationOf(entry, stored.durationSec),
      readConverted(entry.distanceM, stored.distanceM, METRES_PER[units]),
    );
    const unchanged =
      durationSec === stored.durationSec && distanceM === stored.distanceM;
    const session = sessionSchema.safeParse({
      ...stored,
      ...entry,
      startAt: start.startAt,
      utcOffsetMin: start.utcOffsetMin,
      day: start.day,
      durationSec,
      distanceM,
      avgSpeedKmh: unchanged ? stored.avgSpeedKmh : avgSpeedKmh,
      ratings: ratingsWithin(entry.ratings, entry.discipline),
      notes: entry.notes.trim(),
    });
    for (const {error} of [moment, session]) {
      error?.issues.forEach(issue => report(issue.path, issue.message));
    }
    return session.data ?? z.NEVER;
  });
