import {format} from 'date-fns/format';
import {median} from 'simple-statistics';
import {DISCIPLINES} from '../../training/disciplines';
import type {Discipline} from '../../training/disciplines';
import {capitalised} from '../../training/readouts';
import {METRES, readAmount} from './amounts';
import type {Scale} from './amounts';
import {columnAt, placed, unitOf} from './columnCells';
import type {Cell, ColumnCells} from './columnCells';
import type {Column, Mapping, Unit} from './columns';
import {DATE_ORDERS, dateIn, readDate} from './dates';
import type {DateOrder, WrittenDate} from './dates';
import type {DurationStyle} from './durations';
import {durationStyleOf} from './durationStyleOf';
import type {Ask} from './questions';
import type {Table} from './readTable';
import {disciplineIn} from './words';

/** How one log writes things. It is settled for the whole file, never row by row. */
export type Dialect = {
  dateOrder: DateOrder;
  /** Whether a heading says that its times are UTC. */
  inUtc: boolean;
  durationStyle: DurationStyle;
  distanceUnit: Unit;
  distanceScale: Scale;
  speedUnit: Unit;
  /** For the log's own words, in lower case. */
  disciplines: Map<string, Discipline>;
};

const MOST_DISCIPLINE_QUESTIONS = 20;
/** A usual distance of fewer "m" than this may be in miles. */
const FEW_METRES = 200;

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

const distanceScaleOf = (
  {cells, unit = 'km'}: ColumnCells,
  ask: Ask,
): Scale => {
  const inM = cells
    .filter(({plain}) => unit === 'm' || /[^k]m$/.test(plain))
    .map(cell => ({cell, amount: readAmount(cell.plain, {m: 1}, unit)}))
    .filter(({amount}) => amount > 0);
  if (inM.length === 0 || median(inM.map(({amount}) => amount)) >= FEW_METRES) {
    return METRES;
  }
  const text = `An “m” can be metres or miles. What is ${placed(inM[0].cell)}?`;
  const meant = ask({key: 'm', text}, [
    ['m', 'Metres'],
    ['mi', 'Miles'],
  ]);
  return {...METRES, m: METRES[meant]};
};

const ownDisciplinesOf = (cells: Cell[], ask: Ask): Map<string, Discipline> => {
  const own = new Map<string, Discipline>();
  const options = DISCIPLINES.map((value): [Discipline, string] => [
    value,
    capitalised(value),
  ]);
  for (const cell of cells.filter(({text}) => !disciplineIn(text))) {
    const word = cell.plain;
    if (!own.has(word) && own.size < MOST_DISCIPLINE_QUESTIONS) {
      const text = `Which discipline is ${placed(cell)}?`;
      own.set(word, ask({key: `discipline ${word}`, text}, options));
    }
  }
  return own;
};

/** Works out what the file itself shows, and asks the rest. */
export const dialectOf = (
  table: Table,
  mapping: Mapping,
  ask: Ask,
): Dialect => {
  const column = (key: Column): ColumnCells => columnAt(table, mapping[key]);
  const [duration, distance] = [column('duration'), column('distance')];
  const ridden = new Set(duration.cells.map(({row}) => row));
  return {
    dateOrder: dateOrderOf(column('date'), ask),
    inUtc: [mapping.date, mapping.time].some((index = -1) =>
      /(utc|gmt)(?! ?[+-])/i.test(table.headings[index] ?? ''),
    ),
    durationStyle: durationStyleOf(duration, ask),
    distanceUnit: unitOf(
      {name: 'distance'},
      distance,
      [
        ['km', 'Kilometres'],
        ['mi', 'Miles'],
        ['m', 'Metres'],
      ],
      ask,
    ),
    distanceScale: distanceScaleOf(distance, ask),
    speedUnit: unitOf(
      {name: 'top speed'},
      column('maxSpeed'),
      [
        ['km/h', 'km/h'],
        ['mph', 'mph'],
        ['m/s', 'm/s'],
      ],
      ask,
    ),
    disciplines: ownDisciplinesOf(
      column('discipline').cells.filter(({row}) => ridden.has(row)),
      ask,
    ),
  };
};
