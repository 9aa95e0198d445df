import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {endOfMonth} from 'date-fns/endOfMonth';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';
import type {Session} from './records/session';

/** A calendar date as YYYY-MM-DD. Days sort and compare as strings. */
export type Day = string;

/** Both ends are included. */
export type DayRange = {from: Day; to: Day};

/** The date of a moment in this phone's time zone. */
export const dayOf = (moment: number | Date): Day =>
  lightFormat(moment, 'yyyy-MM-dd');

/** The start of a day in this phone's time zone. */
export const dateOf = (day: Day): Date => parseISO(day);

export const shiftDay = (day: Day, days: number): Day =>
  dayOf(addDays(dateOf(day), days));

export const daysBetween = (from: Day, to: Day): number =>
  differenceInCalendarDays(dateOf(to), dateOf(from));

/** So many days that end with this one. */
export const daysUpTo = (to: Day, days: number): DayRange => ({
  from: shiftDay(to, 1 - days),
  to,
});

/** The ISO week, Monday to Sunday, that holds a day. */
export const weekOf = (day: Day): DayRange => {
  const from = dayOf(startOfISOWeek(dateOf(day)));
  return {from, to: shiftDay(from, 6)};
};

/** The calendar month that holds a day. */
export const monthOf = (day: Day): DayRange => ({
  from: `${day.slice(0, 7)}-01`,
  to: dayOf(endOfMonth(dateOf(day))),
});

export const daysIn = ({from, to}: DayRange): Day[] => {
  const first = dateOf(from);
  return Array.from({length: daysBetween(from, to) + 1}, (_, index) =>
    dayOf(addDays(first, index)),
  );
};

export const isWithin = (day: Day, {from, to}: DayRange): boolean =>
  day >= from && day <= to;

export type SessionStart = Pick<Session, 'startAt' | 'day' | 'utcOffsetMin'>;

const wallClock = (startAt: number, utcOffsetMin: number): string =>
  new Date(startAt + utcOffsetMin * 60_000).toISOString();

/** A session's start, on this phone's clock unless another offset is given. */
export const startingAt = (
  startAt: number,
  utcOffsetMin: number = 0 - new Date(startAt).getTimezoneOffset(),
): SessionStart => ({
  startAt,
  utcOffsetMin,
  day: wallClock(startAt, utcOffsetMin).slice(0, 10),
});

/** The time that the rider's clock showed at the start, as HH:mm. */
export const startTimeOf = ({
  startAt,
  utcOffsetMin,
}: Omit<SessionStart, 'day'>): string =>
  wallClock(startAt, utcOffsetMin).slice(11, 16);
