import {METRES_PER} from '../../training/units';
import {plain, UNITS} from './columns';
import type {Unit} from './columns';

/** What one of each unit is worth. An "m" is minutes in a duration and metres in a distance. */
export type Scale = Partial<Record<Unit, number>>;
export const SECONDS: Scale = {s: 1, min: 60, m: 60, h: 3600};
export const METRES: Scale = {...METRES_PER, m: 1};
export const KMH: Scale = {'km/h': 1, mph: METRES_PER.mi / 1000, 'm/s': 3.6};

const DECIMAL = /^\+?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/;
const GROUPED = /^([1-9]\d{0,2}([ ,.'’])\d{3}(?:\2\d{3})*)([.,]\d+)?$/;

/** The ways in which people and programs write "nothing". */
export const isBlank = (cell: string): boolean =>
  /^\s*(?:(?:[-–—]+|#?n\/?a|null|none|nan)\s*)?$/i.test(cell);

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
