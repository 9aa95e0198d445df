import {readAmount, readDecimal, SECONDS} from './amounts';
import {plain, UNITS} from './columns';
import type {Unit} from './columns';

/** How a log writes the durations that do not speak for themselves. */
export type DurationStyle = {
  /** Of a bare number under `SMALL`, and of any other. One log may have both "1.5" and "45". */
  smallUnit: Unit;
  unit: Unit;
  /** "1:30" is hours and minutes if its first number is under this, else minutes and seconds. */
  hoursBelow: number;
  /** A spreadsheet has made each "45:00" into "45:00:00". */
  secondsAdded: boolean;
  /** "1.30" hours is an hour and a half. */
  pointIsColon: boolean;
};

export const SMALL = 10;

const TWO_PART_CLOCK = /^(\d+):([0-5]\d)(?:[.,]\d+)? ?([a-z]*)$/;
const THREE_PART_CLOCK = /^(\d+):([0-5]\d):([0-5]\d)(?:[.,]\d+)?(?: ?h)?$/;
const SPELLED_OUT =
  /^(?:(\d+) ?h(?:ours?|rs?)?[ ,]*(?:and )?)?(?:(\d+) ?(?:m(?:inutes?|ins?)?[ ,]*|$))?(?:(\d+) ?s(?:econds?|ecs?)?)?$/;
/** Made plain, "1½" is "11⁄2". */
const HOURS_AND_FRACTION = /^(\d*) ?([13])[/⁄]([24]) ?h(?:ours?|rs?)?$/;

type BareUnits = Pick<DurationStyle, 'smallUnit' | 'unit'>;

const bareUnitOf = (text: string, {smallUnit, unit}: BareUnits): Unit =>
  readDecimal(text) < SMALL ? smallUnit : unit;

/** The digits before and after the point of a number of hours. Null for any other cell. */
export const pointedHours = (
  text: string,
  units: BareUnits,
): [whole: string, fraction: string] | null => {
  const [, whole, fraction, word] =
    /^(\d*)[.,](\d+) ?([a-z]*)\.?$/.exec(text) ?? [];
  return fraction && (word ? UNITS.get(word) : bareUnitOf(text, units)) === 'h'
    ? [whole, fraction.padEnd(2, '0')]
    : null;
};

/** The number before the colon of "1:30" or "45:00", which may be hours or minutes. NaN for any other cell. */
export const clockLead = (text: string): number => {
  const [, lead, , word] = TWO_PART_CLOCK.exec(text) ?? [];
  return word ? NaN : Number(lead);
};

export const withoutAddedSeconds = (text: string): string =>
  text.replace(/^(\d+:\d\d):00$/, '$1');

const secondsOf = (
  hours: string = '0',
  minutes: string = '0',
  seconds: string = '0',
): number => Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);

/** Reads "45", "1,5 h", "1:30", "1:30:00" or "1h 30m" as seconds. NaN if it is none of them. */
export const readDuration = (cell: string, style: DurationStyle): number => {
  const text = style.secondsAdded
    ? withoutAddedSeconds(plain(cell))
    : plain(cell);
  const unit = bareUnitOf(text, style);
  // Either a minute or most of a day.
  if (unit === 'min' && /^1[.,][0-4]\d\d$/.test(text)) {
    return NaN;
  }
  const pointed = style.pointIsColon && pointedHours(text, style);
  const amount = pointed
    ? secondsOf(...pointed)
    : readAmount(text, SECONDS, unit);
  if (!Number.isNaN(amount)) {
    return Math.round(amount);
  }
  const [, lead, rest, word] = TWO_PART_CLOCK.exec(text) ?? [];
  if (lead) {
    const leadUnit = word
      ? UNITS.get(word)
      : Number(lead) < style.hoursBelow
        ? 'h'
        : 'min';
    const worth = (leadUnit && SECONDS[leadUnit]) ?? NaN;
    return Math.round((Number(lead) + Number(rest) / 60) * worth);
  }
  const [, whole, above, below] = HOURS_AND_FRACTION.exec(text) ?? [];
  if (below) {
    return (Number(whole) + Number(above) / Number(below)) * 3600;
  }
  const parts = THREE_PART_CLOCK.exec(text) ?? SPELLED_OUT.exec(text);
  return parts ? secondsOf(parts[1], parts[2], parts[3]) : NaN;
};
