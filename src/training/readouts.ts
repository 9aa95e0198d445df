import {format} from 'date-fns/format';
import {dateOf, dayOf, daysBetween} from './days';
import type {Day, DayRange} from './days';
import type {Units} from './records/profile';
import {showNumber} from './typedNumbers';
import {fromKmh, fromMetres, SPEED_UNIT} from './units';

/** Stands where a figure is unknown. */
export const NO_FIGURE = '–';

export const capitalised = (word: string): string =>
  word.charAt(0).toUpperCase() + word.slice(1);

/** "1 session", "3 sessions". */
export const showCount = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** "45 min", "2 h", "1 h 26 min". */
export const showDuration = (seconds: number): string => {
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) {
    return `${minutes} min`;
  }
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
};

/** As `showDuration`, but "14 s" for a time under a minute. */
export const showBriefDuration = (seconds: number): string =>
  seconds > 0 && seconds < 60 ? `${seconds} s` : showDuration(seconds);

/** "38%". A share that is more than nothing never reads 0%. */
export const showPercent = (part: number, whole: number): string => {
  const percent = part > 0 ? Math.round((part / whole) * 100) : 0;
  return part > 0 && percent === 0 ? '<1%' : `${percent}%`;
};

/** "0.75 h". */
export const showHours = (seconds: number): string =>
  `${showNumber(seconds / 3600)} h`;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** "4:05", "1:26:00". */
export const showStopwatch = (seconds: number): string => {
  const whole = Math.floor(seconds);
  const minutes = Math.floor(whole / 60);
  const head =
    minutes < 60
      ? minutes
      : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  return `${head}:${twoDigits(whole % 60)}`;
};

export const showDistance = (metres: number | null, units: Units): string =>
  metres === null
    ? NO_FIGURE
    : `${fromMetres(metres, units).toFixed(1)} ${units}`;

export const showSpeed = (kmh: number | null, units: Units): string =>
  kmh === null
    ? NO_FIGURE
    : `${fromKmh(kmh, units).toFixed(1)} ${SPEED_UNIT[units]}`;

export const showPulse = (bpm: number | null): string =>
  bpm === null ? NO_FIGURE : `${bpm} bpm`;

/** "7 Jan 2027". */
export const showDate = (day: Day): string => format(dateOf(day), 'd MMM yyyy');

const yearUnless = (today: Day, day: Day): string =>
  day.slice(0, 4) === today.slice(0, 4) ? '' : ' yyyy';

const NEAR_DAYS: Record<number, string | undefined> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** "Today", "Mon 4 Jan", and with the year when it is not this one. */
export const showDay = (day: Day, today: Day): string =>
  NEAR_DAYS[daysBetween(today, day)] ??
  format(dateOf(day), `EEE d MMM${yearUnless(today, day)}`);

/** "Today, 14:05", on this phone's clock. */
export const showMoment = (at: number, today: Day): string =>
  `${showDay(dayOf(at), today)}, ${format(at, 'HH:mm')}`;

/** "4 – 10 Jan", "28 Sep – 4 Oct 2026". */
export const showDayRange = ({from, to}: DayRange, today: Day): string => {
  const sameMonth = from.slice(0, 7) === to.slice(0, 7);
  const first = sameMonth ? 'd' : `d MMM${yearUnless(to, from)}`;
  const last = `d MMM${yearUnless(today, from) || yearUnless(today, to)}`;
  return `${format(dateOf(from), first)} – ${format(dateOf(to), last)}`;
};

export const showMetresAMinute = (kmh: number): string =>
  `${Math.round((kmh * 1000) / 60)} m/min`;

export const showFineDistance = (metres: number, units: Units): string =>
  `${fromMetres(metres, units).toFixed(2)} ${units}`;

/** "3 min 20 s". */
export const showFineDuration = (seconds: number): string =>
  [seconds - (seconds % 60), seconds % 60]
    .filter(part => part > 0)
    .map(showBriefDuration)
    .join(' ') || '0 s';
