import {isBlank} from './amounts';
import {COLUMNS, meaningOf} from './columns';
import type {Mapping, Unit} from './columns';
import {readDate} from './dates';
import type {Row, Table} from './readTable';

const SUM_LABEL =
  /^\s*((sub|grand )?totals?|sum|summe|summa|totaal|average)\b/i;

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

/** Makes one column of the durations, where a log has one for hours and another for minutes. */
export const withOneDuration = (table: Table): Table => {
  const meanings = table.headings.map(meaningOf);
  const columnIn = (wanted: Unit): number =>
    meanings.findIndex(
      ({column, unit}) => column === 'duration' && unit === wanted,
    );
  const [hours, minutes] = [columnIn('h'), columnIn('min')];
  if (hours < 0 || minutes < 0) {
    return table;
  }
  const replaced = (cells: string[], duration: string): string[] =>
    cells.map((cell, index) =>
      index === Math.min(hours, minutes)
        ? duration
        : index === Math.max(hours, minutes)
          ? ''
          : cell,
    );
  return {
    ...table,
    headings: replaced(table.headings, COLUMNS.duration.heading),
    rows: table.rows.map(({number, cells}) => ({
      number,
      cells: replaced(cells, joined(cells[hours], cells[minutes])),
    })),
  };
};
