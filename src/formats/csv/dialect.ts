import {format} from 'date-fns/format';
import {median} from 'simple-statistics';
import {DISCIPLINES} from '../../training/disciplines';
import type {Discipline} from '../../training/disciplines';
import {capitalised} from '../../training/readouts';
import {
  clockLead,
  hasNoUnit,
  isBlank,
  KMH,
  METRES,
  readDecimal,
  SECONDS,
} from './amounts';
import type {ClockStyle} from './amounts';
import {meaningOf, plain} from './columns';
import type {Column, Mapping, Unit} from './columns';
import {DATE_ORDERS, dateIn, readDate} from './dates';
import type {DateOrder, WrittenDate} from './dates';
import {quoted} from './questions';
import type {Ask} from './questions';
import type {Table} from './readTable';
import {disciplineIn} from './words';

/** How one log writes things. It is settled for the whole file, never row by row. */
export type Dialect = {
  dateOrder: DateOrder;
  /** Whether a heading says that its times are UTC. */
  inUtc: boolean;
  durationUnit: Unit;
  clockStyle: ClockStyle;
  distanceUnit: Unit;
  speedUnit: Unit;
  /** For the log's own words, in lower case. */
  disciplines: Map<string, Discipline>;
};

type Cell = {row: number; text: string};
type ColumnCells = {cells: Cell[]; unit?: Unit};

const MOST_DISCIPLINE_QUESTIONS = 20;

const placed = ({row, text}: Cell): string => `${quoted(text)} in row ${row}`;

const spelled = (date: WrittenDate, order: DateOrder): string | null => {
  const found = dateIn(date, order);
  return (
    found &&
    format(new Date(found.year, found.month - 1, found.day), 'd MMMM yyyy')
  );
};

const dateOrderOf = ({cells}: ColumnCells, ask: Ask): DateOrder => {
  const open = cells.flatMap(cell => {
    const date = /^\d{4}/.test(cell.text) ? null : readDate(cell.text);
    const fits = date?.orders.filter(order => dateIn(date, order)) ?? [];
    return date && date.orders.length > 1 && fits.length > 0
      ? [{cell, date, fits}]
      : [];
  });
  const fitAll = DATE_ORDERS.filter(order =>
    open.every(({fits}) => fits.includes(order)),
  );
  const possible = fitAll.length > 0 ? fitAll : DATE_ORDERS;
  for (const {cell, date, fits} of possible.length > 1 ? open : []) {
    const options = possible
      .filter(order => fits.includes(order))
      .map((order): [DateOrder, string] => [order, spelled(date, order) ?? '']);
    if (new Set(options.map(([, label]) => label)).size > 1) {
      const text = `Day and month cannot be told apart. Which date is ${placed(cell)}?`;
      return ask({key: 'dateOrder', text}, options);
    }
  }
  return fitAll[0] ?? open[0].fits[0];
};

const unitOf = (
  name: string,
  {cells, unit}: ColumnCells,
  scale: Partial<Record<Unit, number>>,
  options: [Unit, string][],
  ask: Ask,
): Unit => {
  if (unit && scale[unit]) {
    return unit;
  }
  const bare = cells.find(cell => hasNoUnit(cell.text));
  return bare
    ? ask(
        {key: name, text: `The ${name} has no unit. What is ${placed(bare)}?`},
        options,
      )
    : options[0][0];
};

const durationUnitOf = (column: ColumnCells, ask: Ask): Unit => {
  const numbers = (column.unit ? [] : column.cells)
    .map(cell => readDecimal(plain(cell.text)))
    .filter(number => number > 0);
  // No log's usual session lasts fifteen hours, or five minutes.
  const usual = numbers.length > 0 ? median(numbers) : 0;
  if (usual >= 15 && usual <= 300) {
    return 'min';
  }
  return unitOf(
    'duration',
    column,
    SECONDS,
    [
      ['min', 'Minutes'],
      ['h', 'Hours'],
      ['s', 'Seconds'],
    ],
    ask,
  );
};

const clockStyleOf = ({cells, unit}: ColumnCells, ask: Ask): ClockStyle => {
  if (unit === 'm:ss' || unit === 'h:mm' || unit === 'h') {
    return unit === 'm:ss' ? unit : 'h:mm';
  }
  const clocks = cells.filter(cell => clockLead(cell.text) !== null);
  const leads = clocks.map(cell => Number(clockLead(cell.text)));
  const hourLike = leads.some(lead => lead < 10);
  const minuteLike = leads.some(lead => lead > 24);
  if (clocks.length === 0 || hourLike !== minuteLike) {
    return minuteLike ? 'm:ss' : 'h:mm';
  }
  const doubted =
    clocks[
      Math.max(
        0,
        leads.findIndex(lead => lead > 24),
      )
    ];
  return ask(
    {key: 'clockStyle', text: `How long is the duration ${placed(doubted)}?`},
    [
      ['h:mm', 'Hours and minutes'],
      ['m:ss', 'Minutes and seconds'],
    ],
  );
};

const ownDisciplinesOf = (
  {cells}: ColumnCells,
  ask: Ask,
): Map<string, Discipline> => {
  const own = new Map<string, Discipline>();
  const options = DISCIPLINES.map((value): [Discipline, string] => [
    value,
    capitalised(value),
  ]);
  for (const cell of cells.filter(({text}) => !disciplineIn(text))) {
    const word = plain(cell.text);
    if (!own.has(word) && own.size < MOST_DISCIPLINE_QUESTIONS) {
      const text = `Which discipline is ${placed(cell)}?`;
      own.set(word, ask({key: `discipline ${word}`, text}, options));
    }
  }
  return own;
};

/** Works out what the file itself shows, and asks the rest. */
export const dialectOf = (
  {headings, rows}: Table,
  mapping: Mapping,
  ask: Ask,
): Dialect => {
  const column = (key: Column): ColumnCells => {
    const index = mapping[key];
    return index === undefined
      ? {cells: []}
      : {
          unit: meaningOf(headings[index]).unit,
          cells: rows
            .map(({number, cells}) => ({row: number, text: cells[index] ?? ''}))
            .filter(cell => !isBlank(cell.text)),
        };
  };
  const duration = column('duration');
  return {
    dateOrder: dateOrderOf(column('date'), ask),
    inUtc: [mapping.date, mapping.time].some((index = -1) =>
      /(utc|gmt)(?! ?[+-])/i.test(headings[index] ?? ''),
    ),
    durationUnit: durationUnitOf(duration, ask),
    clockStyle: clockStyleOf(duration, ask),
    distanceUnit: unitOf(
      'distance',
      column('distance'),
      METRES,
      [
        ['km', 'Kilometres'],
        ['mi', 'Miles'],
        ['m', 'Metres'],
      ],
      ask,
    ),
    speedUnit: unitOf(
      'top speed',
      column('maxSpeed'),
      KMH,
      [
        ['km/h', 'km/h'],
        ['mph', 'mph'],
        ['m/s', 'm/s'],
      ],
      ask,
    ),
    disciplines: ownDisciplinesOf(column('discipline'), ask),
  };
};
