import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import {PlainError} from '../../training/PlainError';
import {wrongKind} from '../refusals';
import {matchHeadings, plain, UNITS} from './columns';
import {readDate} from './dates';

/** `number` is the one that a spreadsheet shows beside the row. */
export type Row = {number: number; cells: string[]};

export type Table = {
  headings: string[];
  rows: Row[];
  separator: string;
  /** The number of the last row, if the file stops in the middle of it. */
  cutRow?: number;
};

const MAX_ROWS = 50_000;
/** A spreadsheet may write all its empty rows, and this is how many it has. */
const MAX_LINES = 2 ** 20;
const MAX_COLUMNS = 500;
/** How far down the headings may stand. */
const TOP_ROWS = 40;
const TOP_LENGTH = 65_536;
const SEPARATORS = ['\t', ';', ',', '|'];

const tooManyRows = (): PlainError =>
  new PlainError('This file has too many rows: the limit is 50,000.');

const filledIn = ({cells}: Row): number =>
  cells.filter(cell => cell.trim() !== '').length;

/** The rows that are not empty, up to `limit` or to one whose quotation marks do not close. */
const splitRows = (
  text: string,
  separator: string,
  limit: number,
): {rows: Row[]; brokenAt: number | null} => {
  const rows: Row[] = [];
  let number = 0;
  let brokenAt: number | null = null;
  // Splitting on \n alone also takes mixed line ends: a \r left over is trimmed with its cell.
  const newline = /^[^\r\n]*\r+[^\r\n]/.test(text) ? '\r' : '\n';
  Papa.parse<string[]>(text, {
    delimiter: separator,
    newline,
    fastMode: false,
    step: ({data: cells, errors}, parser) => {
      if (number > MAX_LINES) {
        throw tooManyRows();
      }
      number += 1;
      if (errors.length > 0) {
        brokenAt ??= number;
      } else if (cells.some(cell => /[^\s`]/.test(cell))) {
        rows.push({number, cells});
      }
      if (brokenAt !== null || rows.length >= limit) {
        parser.abort();
      }
    },
  });
  return {rows, brokenAt};
};

type Top = {separator: string; header?: Row; first?: Row; score: number};

/** The headings are the row that names most columns, or else the one above the first date. */
const topOf = (text: string, separator: string): Top => {
  const rows = splitRows(text, separator, TOP_ROWS).rows.filter(
    row => filledIn(row) > 1 && row.cells.length <= MAX_COLUMNS,
  );
  const named = rows.map(row => Object.keys(matchHeadings(row.cells)).length);
  const most = Math.max(...named);
  if (most > 1) {
    const header = rows[named.indexOf(most)];
    return {separator, header, first: header, score: most * MAX_COLUMNS};
  }
  const widest = Math.max(...rows.map(filledIn));
  const wide = rows.filter(row => filledIn(row) * 2 > widest);
  const dated = wide.find(row => row.cells.some(readDate));
  const header = wide.filter(row => row.number < (dated?.number ?? 0)).at(-1);
  return dated
    ? {
        separator,
        header,
        first: header ?? dated,
        score: filledIn(header ?? dated),
      }
    : {
        separator,
        header: wide[0],
        first: wide[0],
        score: wide.length / (TOP_ROWS + 1),
      };
};

const isUnitsRow = ({cells}: Row): boolean =>
  cells.some(cell => UNITS.has(plain(cell).replace(/[()[\]]/g, ''))) &&
  !cells.some(readDate);

/** Finds the separator and the headings, past a title or empty rows. */
export const readTable = (bytes: Uint8Array, encoding?: string): Table => {
  let text = legacyHookDecode(bytes, encoding);
  const start = text.slice(0, TOP_LENGTH);
  const {separator, header, first} = SEPARATORS.map(sign =>
    topOf(start, sign),
  ).reduce((best, top) => (top.score > best.score ? top : best));
  if (!first) {
    throw wrongKind('This file is text with no columns.');
  }
  if (first.cells[1].startsWith(' ')) {
    text = text.replace(new RegExp(`([${separator}]) +"(?!"\\w)`, 'g'), '$1"');
  }

  const limit = MAX_ROWS + first.number + 2;
  const {rows: all, brokenAt} = splitRows(text, separator, limit);
  if (brokenAt !== null) {
    throw new PlainError(
      `Row ${brokenAt}: a quotation mark is not closed, or the file is cut off.`,
    );
  }
  const rows = all.filter(row => row.number >= first.number);
  const names = header ? rows.shift()?.cells : undefined;
  const units =
    rows[0] && isUnitsRow(rows[0]) ? rows.shift()?.cells : undefined;
  if (rows.length > MAX_ROWS) {
    throw tooManyRows();
  }
  const headings = (names ?? first.cells).map((_, index) =>
    `${names?.[index].trim() ?? ''} ${units?.[index] ?? ''}`.trim(),
  );
  const isShort = ({cells}: Row): boolean => cells.length < headings.length;
  const cut =
    !/[\r\n]/.test(text.slice(-1)) && rows.find(isShort) === rows.at(-1);
  return {
    headings,
    rows,
    separator,
    cutRow: cut ? rows.at(-1)?.number : undefined,
  };
};
