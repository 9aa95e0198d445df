import Papa from 'papaparse';
import type {Units} from '../../training/records/profile';
import type {Session} from '../../training/records/session';
import {showNumber} from '../../training/typedNumbers';
import {fromKmh, fromMetres, SPEED_UNIT} from '../../training/units';
import {COLUMNS} from './columns';
import type {Column} from './columns';
import {guarded, showRatings} from './words';

/** Spreadsheets that write 12,5 expect semicolons between the cells. */
export type LogStyle = {units: Units; decimalMark: '.' | ','};

type Written = {
  column: Column;
  unit?: string;
  cell: (session: Session) => string;
};

const clockOf = (ms: number): string =>
  new Date(ms).toISOString().slice(11, 19).replace(/:00$/, '');

const writtenColumns = ({units, decimalMark}: LogStyle): Written[] => {
  const number = (value: number | null, decimals: number = 2): string =>
    showNumber(value, decimals).replace('.', decimalMark);
  return [
    {column: 'date', cell: ({day}) => day},
    {
      column: 'time',
      cell: ({startAt, utcOffsetMin}) =>
        clockOf(startAt + utcOffsetMin * 60_000),
    },
    {column: 'discipline', cell: ({discipline}) => discipline},
    {
      column: 'duration',
      unit: 'min',
      cell: ({durationSec}) => number(durationSec / 60),
    },
    {
      column: 'distance',
      unit: units,
      cell: ({distanceM}) =>
        number(distanceM && fromMetres(distanceM, units), 4),
    },
    {column: 'effort', cell: ({effort}) => number(effort)},
    {column: 'notes', cell: ({notes}) => guarded(notes)},
    {column: 'kind', cell: ({kind}) => kind ?? ''},
    {column: 'ratings', cell: ({ratings}) => showRatings(ratings)},
    {
      column: 'maxSpeed',
      unit: SPEED_UNIT[units],
      cell: ({maxSpeedKmh}) =>
        number(maxSpeedKmh && fromKmh(maxSpeedKmh, units)),
    },
    {column: 'avgHr', unit: 'bpm', cell: ({avgHr}) => number(avgHr)},
    {column: 'maxHr', unit: 'bpm', cell: ({maxHr}) => number(maxHr)},
    {
      column: 'recoveryHr',
      unit: 'bpm',
      cell: ({recoveryHr}) => number(recoveryHr),
    },
    {
      column: 'zone',
      cell: ({utcOffsetMin: offset}) =>
        `UTC${offset < 0 ? '-' : '+'}${clockOf(Math.abs(offset) * 60_000)}`,
    },
  ];
};

const linesOf = (rows: string[][], {decimalMark}: LogStyle): string =>
  `${Papa.unparse(rows, {
    delimiter: decimalMark === ',' ? ';' : ',',
    // A spreadsheet set to another separator must not cut a note in two.
    quotes: (cell: string) => /[;\t]|,\D/.test(cell),
  })}\r\n`;

/** The byte order mark makes spreadsheets read the file as UTF-8. */
export const logHeader = (style: LogStyle): string => {
  const headings = writtenColumns(style).map(
    ({column, unit}) => COLUMNS[column].heading + (unit ? ` (${unit})` : ''),
  );
  return `\uFEFF${linesOf([headings], style)}`;
};

export const logLines = (sessions: Session[], style: LogStyle): string => {
  const columns = writtenColumns(style);
  return linesOf(
    sessions.map(session => columns.map(({cell}) => cell(session))),
    style,
  );
};
