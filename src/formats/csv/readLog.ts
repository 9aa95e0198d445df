import {getBOMEncoding} from '@exodus/bytes/encoding-lite.js';
import {PlainError} from '../../training/PlainError';
import {addFinding} from '../FoundSession';
import type {Findings} from '../FoundSession';
import type {Progress} from '../Progress';
import {matchHeadings, plain} from './columns';
import type {Column, Mapping} from './columns';
import {dialectOf} from './dialect';
import type {Dialect} from './dialect';
import {isEntry, withOneDuration} from './layout';
import {askInto} from './questions';
import type {Answers, Ask, Question} from './questions';
import {readRow} from './readRow';
import {readTable} from './readTable';
import type {Row, Table} from './readTable';

/** What the rider has said about a log. Without a mapping, the headings decide. */
export type LogChoices = {answers: Answers; mapping?: Mapping};

export const NO_CHOICES: LogChoices = {answers: {}};

/** A CSV log with all that is known about how to read it. */
export type Log = {
  table: Table;
  mapping: Mapping;
  dialect: Dialect;
  /** Answered or not. */
  questions: Question[];
};

export const REQUIRED_COLUMNS: Column[] = ['date', 'duration'];

const ROWS_PER_STEP = 200;
const MOST_HORSES = 30;
const EVERY_HORSE = '';

const ALPHABETS: [string, string][] = [
  ['windows-1252', 'Western European'],
  ['windows-1250', 'Central European'],
  ['windows-1251', 'Cyrillic'],
  ['utf-8', 'Unicode'],
];

const legibleTable = (bytes: Uint8Array, ask: Ask): Table => {
  const table = readTable(bytes);
  const garbled = [table.headings, ...table.rows.map(row => row.cells)].some(
    cells => cells.some(cell => cell.includes('\uFFFD')),
  );
  const text = 'This file does not say which alphabet it uses. Which is it?';
  return garbled && !getBOMEncoding(bytes)
    ? readTable(bytes, ask({key: 'alphabet', text, harmless: true}, ALPHABETS))
    : table;
};

const rowsOfOneHorse = (rows: Row[], {horse}: Mapping, ask: Ask): Row[] => {
  if (horse === undefined) {
    return rows;
  }
  const nameIn = (row: Row): string => row.cells[horse]?.trim() ?? '';
  const names = new Map(rows.map(row => [plain(nameIn(row)), nameIn(row)]));
  names.delete('');
  if (names.size < 2) {
    return rows;
  }
  const text = 'This log has several horses. Whose rows do you want?';
  const wanted = ask({key: 'horse', text, harmless: true}, [
    [EVERY_HORSE, 'All rows'],
    ...[...names].slice(0, MOST_HORSES),
  ]);
  return rows.filter(
    row => wanted === EVERY_HORSE || plain(nameIn(row)) === wanted,
  );
};

export const openLog = (bytes: Uint8Array, choices: LogChoices): Log => {
  const questions: Question[] = [];
  const ask = askInto(questions, choices.answers);
  const whole = withOneDuration(legibleTable(bytes, ask));
  const mapping = choices.mapping ?? matchHeadings(whole.headings);
  const entries = whole.rows.filter(row => isEntry(row, whole, mapping));
  if (entries.length === 0) {
    throw new PlainError(
      'This log is empty: it has no rows under its headings.',
    );
  }
  const table = {...whole, rows: rowsOfOneHorse(entries, mapping, ask)};
  return {table, mapping, dialect: dialectOf(table, mapping, ask), questions};
};

/** The first thing that the rider must settle before the log can be read. Null if none. */
export const openPoint = ({mapping, questions}: Log): string | null => {
  const lacking = REQUIRED_COLUMNS.find(key => mapping[key] === undefined);
  return lacking
    ? `No heading names the ${lacking}. Which column is it?`
    : (questions.find(({answer}) => answer === undefined)?.text ?? null);
};

/** The headings of columns that hold something and are not read. */
export const unusedHeadings = ({table, mapping}: Log): string[] =>
  table.headings.filter(
    (heading, index) =>
      heading !== '' &&
      !Object.values(mapping).includes(index) &&
      table.rows.some(row => row.cells[index]?.trim()),
  );

/** A separator inside a note, or a decimal comma, moves every later cell one column on. */
const checkWidth = ({cells}: Row, {table, mapping}: Log): void => {
  const extra = cells.slice(table.headings.length);
  const splitAt = (index: number = -2): boolean =>
    table.separator === ',' &&
    /^\s*\d+,\d+$/.test(`${cells[index]},${cells[index + 1]}`);
  if (
    extra.some(cell => cell.trim() !== '') ||
    (extra.length > 0 &&
      (splitAt(mapping.distance) || splitAt(mapping.duration)))
  ) {
    throw new PlainError(
      'it has more cells than there are headings. Put quotation marks around a cell that holds the separator.',
    );
  }
};

export const addRow = (
  findings: Findings,
  row: Row,
  log: Log,
  now: number,
): void =>
  addFinding(findings, `Row ${row.number}: `, () => {
    if (row.number === log.table.cutRow) {
      throw new PlainError('the file is cut off in this row.');
    }
    checkWidth(row, log);
    return readRow(row.cells, log.mapping, log.dialect, now);
  });

export const readLog = async (
  log: Log,
  now: number,
  progress: Progress,
): Promise<Findings> => {
  const findings: Findings = {sessions: [], problems: []};
  const {rows} = log.table;
  for (let index = 0; index < rows.length; index += 1) {
    if (index % ROWS_PER_STEP === 0) {
      await progress(index / rows.length);
    }
    addRow(findings, rows[index], log, now);
  }
  return findings;
};
