import {isExists} from 'date-fns/isExists';
import {isUtcOffset} from '../../training/records/session';
import {plain} from './columns';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export type TimeOfDay = {seconds: number; utcOffsetMin: number | null};

/** A date's three numbers as written, and the orders that its spelling allows. */
export type WrittenDate = {
  parts: number[];
  orders: readonly DateOrder[];
  time: TimeOfDay | null;
};

export type CalendarDate = {year: number; month: number; day: number};

const MONTHS = [
  /^(jan|jän|ene|gen)/,
  /^f[eé][bv]/,
  /^(m[aä]r|mrt)/,
  /^a[pvb]r/,
  /^(ma[yijg]|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|ao[uû]|ago)/,
  /^se[pt]/,
  /^o[cktu]t/,
  /^nov/,
  /^d[eéi][czs]/,
];
const WEEKDAY = /\b(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\b/;
const TIME_AT_END = /(?:t|,? +(?:at )?)(\d{1,2}(?::\d\d.*| ?[ap]m))$/;
const CLOCK =
  /^(\d{1,2}?)(?:[:.h]?(\d\d)(?:[:.](\d\d)(?:[.,]\d+)?)?|h)? ?(?:([ap])\.?m\.?|h|uhr)? ?((?:z|utc|gmt|[+-]).*)?$/;
const RANGE =
  /^([\d:.]{1,5} ?(?:[ap]m)?) ?(?:[-–]|to) ?([\d:.]{1,5} ?([ap]m|))$/;

/** Spreadsheets count days from here. */
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);
const DAY_SEC = 86_400;

/** Reads "UTC+02:00", "-0500" or "Z" as minutes ahead of UTC. */
export const readOffset = (cell: string): number | null => {
  const found = /^(?:z|utc|gmt)? ?(?:([+-])(\d\d?):?([0-5]\d)?)?$/.exec(
    plain(cell),
  );
  const [, sign, hours = 0, minutes = 0] = found ?? [];
  const size = Number(hours) * 60 + Number(minutes);
  const offset = sign === '-' ? 0 - size : size;
  return found && isUtcOffset(offset) ? offset : null;
};

const dayFraction = (digits: string): TimeOfDay => ({
  seconds: Math.min(DAY_SEC - 1, Math.round(Number(`0.${digits}`) * DAY_SEC)),
  utcOffsetMin: null,
});

/** Reads "17:30", "9.05", "17h30", "5:30 pm", "17:30:12+02:00", or a spreadsheet's fraction of a day. */
export const readTime = (cell: string): TimeOfDay | null => {
  const text = plain(cell);
  if (/^0[.,](\d|\d{3,}|25|75)$/.test(text)) {
    return dayFraction(text.slice(2));
  }
  const [, hours, minutes = 0, seconds = 0, half, zone] =
    CLOCK.exec(text) ?? [];
  const utcOffsetMin = zone ? readOffset(zone) : null;
  const valid =
    Number(hours) <= (half ? 12 : 23) &&
    Number(minutes) < 60 &&
    Number(seconds) < 60 &&
    (!zone || utcOffsetMin !== null);
  const hour = half
    ? (Number(hours) % 12) + (half === 'p' ? 12 : 0)
    : Number(hours);
  return valid
    ? {
        seconds: hour * 3600 + Number(minutes) * 60 + Number(seconds),
        utcOffsetMin,
      }
    : null;
};

/** Also reads the start of "9:00-10:15" or "4 to 5 pm". "17:30-05:00" is no range, but has a zone. */
export const readStart = (cell: string): TimeOfDay | null => {
  const [, from, to, half] = RANGE.exec(plain(cell)) ?? [];
  const end = to && readTime(to);
  const start =
    end &&
    [from + half, from]
      .map(readTime)
      .find(
        time =>
          time &&
          (time.seconds < end.seconds || (!half && /^[1-9]\b/.test(to))),
      );
  return start || (readTime(cell) ?? readDate(cell)?.time ?? null);
};

const readSerial = (text: string): WrittenDate => {
  const [days, fraction] = text.split(/[.,]/);
  const date = new Date(SERIAL_EPOCH + Number(days) * DAY_SEC * 1000);
  return {
    parts: [date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate()],
    orders: ['ymd'],
    time: Number(fraction) > 0 ? dayFraction(fraction) : null,
  };
};

const readSpelling = (text: string): Omit<WrittenDate, 'time'> | null => {
  const words =
    /^(\d{4})-?(\d\d)-?(\d\d)$/.exec(text)?.slice(1) ??
    text
      .replace(WEEKDAY, '')
      .replace(/(\d)(?:st|nd|rd|th)\b(?: of)?/, '$1')
      .match(/\d+|[a-zà-ÿ]+/g);
  if (words?.length !== 3) {
    return null;
  }
  const named = words.findIndex(word => Number.isNaN(Number(word)));
  const parts = words.map((word, index) =>
    index === named
      ? MONTHS.findIndex(month => month.test(word)) + 1
      : Number(word),
  );
  if (parts.some(Number.isNaN) || parts[named] === 0) {
    return null;
  }
  if (named !== 0 && words[0].length === 4) {
    return {parts, orders: ['ymd']};
  }
  if (named >= 0) {
    return named === 2 ? null : {parts, orders: [named === 0 ? 'mdy' : 'dmy']};
  }
  const yearMayLead = /^\d\d-\d\d-\d\d$/.test(text);
  return {parts, orders: yearMayLead ? DATE_ORDERS : ['dmy', 'mdy']};
};

/** Null for a cell that is not spelled like a date. */
export const readDate = (cell: string): WrittenDate | null => {
  const text = plain(cell.slice(0, 80));
  if (/^[3-6]\d{4}([.,]\d+)?$/.test(text)) {
    return readSerial(text);
  }
  const clock = TIME_AT_END.exec(text);
  const time = clock && readTime(clock[1]);
  const date = readSpelling(text.slice(0, clock?.index));
  return date && (time || !clock) ? {...date, time} : null;
};

/** Null if there is no such day. `order` counts only where the spelling leaves a choice. */
export const dateIn = (
  {parts, orders}: WrittenDate,
  order: DateOrder,
): CalendarDate | null => {
  const used = orders.length === 1 ? orders[0] : order;
  const written = parts[used.indexOf('y')];
  const century = written < 70 ? 2000 : 1900;
  const year = written < 100 ? century + written : written;
  const month = parts[used.indexOf('m')];
  const day = parts[used.indexOf('d')];
  return year > 1970 && year < 10_000 && isExists(year, month - 1, day)
    ? {year, month, day}
    : null;
};
