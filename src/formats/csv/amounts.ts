import {METRES_PER} from '../../training/units';
import {plain, UNITS} from './columns';
import type {Unit} from './columns';

export type ClockStyle = 'h:mm' | 'm:ss';

/** What one of each unit is worth. An "m" is minutes in a duration and metres in a distance. */
type Scale = Partial<Record<Unit, number>>;
export const SECONDS: Scale = {s: 1, min: 60, m: 60, h: 3600};
export const METRES: Scale = {...METRES_PER, m: 1};
export const KMH: Scale = {'km/h': 1, mph: METRES_PER.mi / 1000, 'm/s': 3.6};

const DECIMAL = /^\+?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/;
const GROUPED = /^([1-9]\d{0,2}([ ,.'’])\d{3}(?:\2\d{3})*)([.,]\d+)?$/;
const TWO_PART_CLOCK = /^(\d+):([0-5]\d)(?:[.,]\d+)? ?([a-z]*)$/;
const THREE_PART_CLOCK = /^(\d+):([0-5]\d):([0-5]\d)(?:[.,]\d+)?(?: ?h)?$/;
const SPELLED_OUT =
  /^(?:(\d+) ?h(?:ours?|rs?)?[ ,]*)?(?:(\d+) ?(?:m(?:inutes?|ins?)?[ ,]*|$))?(?:(\d+) ?s(?:econds?|ecs?)?)?$/;

/** The ways in which people and programs write "nothing". */
export const isBlank = (cell: string): boolean =>
  /^\s*(?:(?:[-–—]+|#?n\/?a|null|none|nan)\s*)?$/i.test(cell);

export const hasNoUnit = (cell: string): boolean =>
  /^[^:a-df-z]*\d$/.test(plain(cell));

/** Reads "12,5" and "12.5". With `whole`, as for metres, "12,500" is twelve thousand five hundred. */
export const readDecimal = (text: string, whole: boolean = false): number => {
  const grouped = (whole || !DECIMAL.test(text)) && GROUPED.exec(text);
  const digits = grouped
    ? grouped[1].replace(/\D/g, '') + (grouped[3] ?? '')
    : text;
  return DECIMAL.test(digits) ? Number(digits.replace(',', '.')) : NaN;
};

/** A number in the unit written beside it, or else in its column's. NaN if it is none. */
export const readAmount = (cell: string, scale: Scale, usual: Unit): number => {
  const text = plain(cell);
  const word = /[a-z/]{1,12}\.?$/.exec(text);
  const unit = word ? UNITS.get(word[0].replace('.', '')) : usual;
  const worth = (unit && scale[unit]) ?? NaN;
  const whole = worth === 1 && (unit === 'm' || unit === 's');
  return readDecimal(text.slice(0, word?.index).trim(), whole) * worth;
};

/** The number before the colon of "1:30" or "45:00", which may be hours or minutes. */
export const clockLead = (cell: string): number | null => {
  const clock = cell.includes(':') ? TWO_PART_CLOCK.exec(plain(cell)) : null;
  return clock && !clock[3] ? Number(clock[1]) : null;
};

const secondsOf = (
  hours: string = '0',
  minutes: string = '0',
  seconds: string = '0',
): number => Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);

/** Reads "45", "1,5 h", "1:30", "1:30:00" or "1h 30m" as seconds. NaN if it is none of them. */
export const readDuration = (
  cell: string,
  unit: Unit,
  style: ClockStyle,
): number => {
  const text = plain(cell);
  // Either a minute or most of a day.
  if (unit === 'min' && /^1[.,][0-4]\d\d$/.test(text)) {
    return NaN;
  }
  const amount = readAmount(text, SECONDS, unit);
  if (!Number.isNaN(amount)) {
    return Math.round(amount);
  }
  const [, lead, rest, word] = TWO_PART_CLOCK.exec(text) ?? [];
  if (lead) {
    const leadUnit = word ? UNITS.get(word) : style === 'h:mm' ? 'h' : 'min';
    const worth = (leadUnit && SECONDS[leadUnit]) ?? NaN;
    return Math.round((Number(lead) + Number(rest) / 60) * worth);
  }
  const parts = THREE_PART_CLOCK.exec(text) ?? SPELLED_OUT.exec(text);
  return parts ? secondsOf(parts[1], parts[2], parts[3]) : NaN;
};
