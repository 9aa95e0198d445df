import {isBlank} from './amounts';
import {COLUMNS, lettersOf, matchHeadings, meaningOf} from './columns';
import type {Mapping} from './columns';
import {readDate, readTime} from './dates';
import type {Row, Table} from './readTable';

const SUM_LABEL =
  /^\s*((sub|grand )?totals?|sum|summe|summa|totaal|average)\b/i;
const END_HEADING = /^(end|finish|stop)(ed|time)?$/;

/** False for a total, the headings over again, and a month's name or a day off alone in the date's column. */
export const isEntry = (
  row: Row,
  {headings, cutRow}: Table,
  {date = -1}: Mapping,
): boolean => {
  const dateCell = row.cells[date] ?? '';
  const filled = row.cells.filter(cell => cell.trim() !== '');
  const isSum =
    (!/\d/.test(dateCell) || SUM_LABEL.test(dateCell)) &&
    SUM_LABEL.test(filled[0]);
  const isAlone =
    filled.length === 1 &&
    filled[0] === dateCell &&
    (readDate(dateCell) !== null || /^\D+\d*\s*$/.test(dateCell)) &&
    row.number !== cutRow;
  const isHeading = dateCell !== '' && dateCell.trim() === headings[date];
  return !isSum && !isAlone && !isHeading;
};

/** "1" and "30" add up, while "1.5" and "90" say the same twice. */
const joined = (hours: string = '', minutes: string = ''): string => {
  const inHours = isBlank(hours) ? '' : `${hours.trim()} h`;
  if (isBlank(minutes)) {
    return inHours;
  }
  const addsUp = Number.isInteger(Number(hours)) && Number(minutes) < 60;
  return `${addsUp ? inHours : ''} ${minutes.trim()} min`;
};

const between = (start: string = '', end: string = ''): string => {
  const seconds =
    (readTime(end)?.seconds ?? NaN) - (readTime(start)?.seconds ?? NaN);
  if (isBlank(end)) {
    return '';
  }
  return seconds > 0 ? `${seconds} s` : `${start.trim()} to ${end.trim()}`;
};

/** The first of `columns` becomes the duration's, and the others are emptied. */
const withDuration = (
  table: Table,
  columns: number[],
  durationIn: (cells: string[]) => string,
): Table => {
  const first = Math.min(...columns);
  const replaced = (cells: string[], duration: string): string[] =>
    cells.map((cell, index) =>
      index === first ? duration : columns.includes(index) ? '' : cell,
    );
  return {
    ...table,
    headings: replaced(table.headings, COLUMNS.duration.heading),
    rows: table.rows.map(({number, cells}) => ({
      number,
      cells: replaced(cells, durationIn(cells)),
    })),
  };
};

/** Makes one column of durations where a log has hours and minutes apart, or only a start and an end. */
export const withOneDuration = (table: Table): Table => {
  const {headings} = table;
  const [hours, minutes] = ['h', 'min'].map(wanted =>
    headings
      .map(meaningOf)
      .findIndex(({column, unit}) => column === 'duration' && unit === wanted),
  );
  if (hours >= 0 && minutes >= 0) {
    return withDuration(table, [hours, minutes], cells =>
      joined(cells[hours], cells[minutes]),
    );
  }
  const {time, duration} = matchHeadings(headings);
  const end = headings.findIndex(heading =>
    END_HEADING.test(lettersOf(heading)),
  );
  return duration === undefined && time !== undefined && end >= 0
    ? withDuration(table, [end], cells => between(cells[time], cells[end]))
    : table;
};
