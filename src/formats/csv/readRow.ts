import {startingAt} from '../../training/days';
import type {SessionStart} from '../../training/days';
import {PlainError} from '../../training/PlainError';
import {
  MAX_DISTANCE_M,
  MAX_DURATION_SEC,
  MAX_NOTES_LENGTH,
  MIN_DURATION_SEC,
  typedFigures,
} from '../../training/records/session';
import type {Figures} from '../../training/records/session';
import {isPulse} from '../../training/ride/heart';
import type {FoundSession} from '../FoundSession';
import {isBlank, KMH, readAmount, readDecimal} from './amounts';
import {COLUMNS, plain} from './columns';
import type {Column, Mapping} from './columns';
import {dateIn, readDate, readOffset, readStart} from './dates';
import type {CalendarDate, TimeOfDay} from './dates';
import type {Dialect} from './dialect';
import {readDuration} from './durations';
import {quoted} from './questions';
import {disciplineIn, kindIn, ratingsIn, unguarded} from './words';

/** Null for an empty cell. A cell that `read` makes nothing of refuses the row: it is not `wanted`. */
type ReadCell = <T>(
  column: Column,
  wanted: string,
  read: (cell: string) => T | null | undefined,
) => T | null;

const NOON_SEC = 12 * 3600;
const IMPOSSIBLE_KMH = 100;
const PART_OF_DAY = /^\s*(morning|afternoon|evening|[ap]\.?m\.?)\s*$/i;

const between = (value: number, low: number, high: number): number | null =>
  value >= low && value <= high ? value : null;

const missing = (what: string): never => {
  throw new PlainError(`the ${what} is missing.`);
};

const startOn = (
  {year, month, day}: CalendarDate,
  {seconds, utcOffsetMin}: TimeOfDay,
): SessionStart =>
  utcOffsetMin === null
    ? startingAt(new Date(year, month - 1, day, 0, 0, seconds).getTime())
    : startingAt(
        Date.UTC(year, month - 1, day, 0, -utcOffsetMin, seconds),
        utcOffsetMin,
      );

const startOf = (
  cell: ReadCell,
  {dateOrder, inUtc}: Dialect,
  now: number,
): Pick<FoundSession, 'start' | 'timed'> => {
  const {date, written} =
    cell('date', 'a date, with day, month and year', text => {
      const found = readDate(text);
      const day = found && dateIn(found, dateOrder);
      return day && {date: day, written: found};
    }) ?? missing('date');
  const time =
    cell(
      'time',
      'a time of day',
      text => !PART_OF_DAY.test(text) && readStart(text),
    ) || written.time;
  const utcOffsetMin =
    time?.utcOffsetMin ??
    cell('zone', 'one such as UTC+02:00', readOffset) ??
    (inUtc ? 0 : null);
  const earliest = startOn(date, {seconds: time?.seconds ?? 0, utcOffsetMin});
  if (earliest.startAt > now) {
    throw new PlainError('the date or start time is in the future.');
  }
  if (time) {
    return {start: earliest, timed: true};
  }
  const noon = startOn(date, {seconds: NOON_SEC, utcOffsetMin});
  return {start: noon.startAt > now ? earliest : noon, timed: false};
};

const figuresIn = (cell: ReadCell, dialect: Dialect): Figures => {
  const pulse = (column: Column): number | null =>
    cell(column, 'from 20 to 260 bpm', text => {
      const bpm = Math.round(readAmount(text, {bpm: 1}, 'bpm'));
      return bpm === 0 || isPulse(bpm) ? bpm : null;
    }) || null;
  const durationSec =
    cell('duration', 'a time from 1 min to 24 h', text =>
      between(
        readDuration(text, dialect.durationStyle),
        MIN_DURATION_SEC,
        MAX_DURATION_SEC,
      ),
    ) ?? missing('duration');
  const distanceM = cell('distance', 'a number from 0 to 2,000 km', text =>
    between(
      Math.round(
        readAmount(text, dialect.distanceScale, dialect.distanceUnit) * 10,
      ) / 10,
      0,
      MAX_DISTANCE_M,
    ),
  );
  return {
    ...typedFigures(durationSec, distanceM),
    maxSpeedKmh: cell('maxSpeed', 'a speed', text =>
      between(readAmount(text, KMH, dialect.speedUnit), 0, IMPOSSIBLE_KMH),
    ),
    avgHr: pulse('avgHr'),
    maxHr: pulse('maxHr'),
    recoveryHr: pulse('recoveryHr'),
  };
};

const effortIn = (text: string): number | null => {
  const effort = readDecimal(plain(text).replace(/ ?\/ ?10$/, ''));
  return Number.isInteger(effort) ? between(effort, 1, 10) : null;
};

/** An export is told by its offset column, and comes back to the letter. */
const isExport = ({notes = -1, zone = -1}: Mapping): boolean => zone > notes;

const notesIn = (cells: string[], mapping: Mapping): string => {
  const cell = cells[mapping.notes ?? -1] ?? '';
  const text = unguarded(
    isExport(mapping)
      ? cell
      : cell
          .normalize()
          .replace(/\r\n?/g, '\n')
          .replace(/\u00A0/g, ' ')
          .split('\0')
          .join('')
          .trim(),
  );
  if (text.length > MAX_NOTES_LENGTH) {
    throw new PlainError('the notes are longer than 1,000 characters.');
  }
  return text;
};

/** Throws a `PlainError` that names the cell at fault. */
export const readRow = (
  cells: string[],
  mapping: Mapping,
  dialect: Dialect,
  now: number,
): FoundSession => {
  const cell: ReadCell = (column, wanted, read) => {
    const index = mapping[column];
    const text = index === undefined ? '' : cells[index];
    if (!text || isBlank(text)) {
      return null;
    }
    const value = read(text);
    if (value === null || value === undefined) {
      throw new PlainError(
        `${COLUMNS[column].heading} ${quoted(text)} is not ${wanted}.`,
      );
    }
    return value;
  };
  const {start, timed} = startOf(cell, dialect, now);
  const figures = figuresIn(cell, dialect);
  if ((figures.avgSpeedKmh ?? 0) > IMPOSSIBLE_KMH && !isExport(mapping)) {
    throw new PlainError(
      `the distance and duration make over ${IMPOSSIBLE_KMH} km/h. Check their units.`,
    );
  }
  const named = cell('discipline', 'one of the five disciplines', text => {
    const known = disciplineIn(text);
    const discipline = known ?? dialect.disciplines.get(plain(text));
    return discipline && {discipline, kind: known ? null : kindIn(text)};
  });
  const discipline = named?.discipline ?? null;
  return {
    start,
    timed,
    figures,
    discipline,
    remarks: {
      kind: cell('kind', 'one that the app has', kindIn) ?? named?.kind ?? null,
      effort: cell('effort', 'a whole number from 1 to 10', effortIn),
      ratings:
        cell(
          'ratings',
          'a list of this discipline’s aspects with scores from 1 to 5',
          text => ratingsIn(text, discipline),
        ) ?? {},
      notes: notesIn(cells, mapping),
    },
    samples: null,
  };
};
