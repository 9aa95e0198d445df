import {median} from 'simple-statistics';
import {readDecimal, SECONDS} from './amounts';
import {placed, unitOf} from './columnCells';
import type {Cell, ColumnCells} from './columnCells';
import type {Unit} from './columns';
import {clockLead, pointedHours, SMALL, withoutAddedSeconds} from './durations';
import type {DurationStyle} from './durations';
import type {Ask} from './questions';

/** Hardly a session lasts under five minutes, or fifteen hours. */
const RARE = {minutesUnder: 5, hoursFrom: 15};
const HOURS_IN_DAY = 24;

const UNIT_OPTIONS: [Unit, string][] = [
  ['min', 'Minutes'],
  ['h', 'Hours'],
  ['s', 'Seconds'],
];

const howLong = (cell: Cell): string =>
  `How long is the duration ${placed(cell)}?`;

const bareUnitsOf = (
  {cells, unit: stated}: ColumnCells,
  ask: Ask,
): Pick<DurationStyle, 'smallUnit' | 'unit'> => {
  const unit = stated === 'h.mm' ? 'h' : stated;
  if (unit && SECONDS[unit]) {
    return {smallUnit: unit, unit};
  }
  const numbers = cells.map(cell => readDecimal(cell.plain));
  const unitWhere = (key: string, test: (number: number) => boolean): Unit => {
    const chosen = cells.filter((_, index) => test(numbers[index]));
    return unitOf({key, name: 'duration'}, {cells: chosen}, UNIT_OPTIONS, ask);
  };
  const large = numbers.filter(number => number >= SMALL);
  const usual = large.length > 0 ? median(large) : 0;
  const inMinutes = usual >= RARE.hoursFrom && usual <= RARE.minutesUnder * 60;
  const doubtedUnder = inMinutes ? RARE.minutesUnder : SMALL;
  return {
    smallUnit: unitWhere('duration', number => number < doubtedUnder),
    unit: inMinutes
      ? 'min'
      : unitWhere('longDuration', number => number >= SMALL),
  };
};

const areHours = (key: string, cell: Cell, ask: Ask): boolean =>
  ask({key, text: howLong(cell)}, [
    ['h:mm', 'Hours and minutes'],
    ['m:ss', 'Minutes and seconds'],
  ]) === 'h:mm';

type Clock = Cell & {lead: number};

const hoursBelowOf = (
  clocks: Clock[],
  unit: Unit | undefined,
  ask: Ask,
): number => {
  const leading = (from: number, below: number): Clock | undefined =>
    clocks.find(({lead}) => lead >= from && lead < below);
  const minuteLike =
    leading(HOURS_IN_DAY + 1, Infinity) ||
    clocks.some(({plain}) => /:\d\d:(?!00)/.test(plain)) ||
    (unit === 'min' && !leading(0, RARE.minutesUnder));
  const short = leading(1, SMALL);
  if (short && minuteLike && !areHours('shortClock', short, ask)) {
    return 1;
  }
  const hourLike = leading(0, SMALL);
  if (minuteLike && !hourLike) {
    return SMALL;
  }
  const doubted = leading(
    hourLike && !minuteLike ? RARE.hoursFrom : SMALL,
    HOURS_IN_DAY + 1,
  );
  return doubted && !areHours('clockStyle', doubted, ask)
    ? SMALL
    : HOURS_IN_DAY + 1;
};

const clockStyleOf = (
  {cells, unit}: ColumnCells,
  ask: Ask,
): Pick<DurationStyle, 'hoursBelow' | 'secondsAdded'> => {
  if (unit?.startsWith('h')) {
    return {hoursBelow: Infinity, secondsAdded: false};
  }
  const written = cells.filter(({plain}) => plain.includes(':'));
  const secondsAdded =
    written.every(({plain}) => withoutAddedSeconds(plain) !== plain) &&
    written.some(({plain}) => parseInt(plain, 10) >= RARE.hoursFrom);
  const clocks = written.map(cell => ({
    ...cell,
    lead: clockLead(
      secondsAdded ? withoutAddedSeconds(cell.plain) : cell.plain,
    ),
  }));
  return {
    hoursBelow: unit === 'm:ss' ? 0 : hoursBelowOf(clocks, unit, ask),
    secondsAdded,
  };
};

/** "1.5" and "1.75" hours can only be decimal, while "1.30" and "0.45" are as likely a clock's. */
const isPointAColon = (
  {cells, unit}: ColumnCells,
  units: Pick<DurationStyle, 'smallUnit' | 'unit'>,
  ask: Ask,
): boolean => {
  const fractions = cells.map(
    ({plain}) => pointedHours(plain, units)?.[1] ?? '00',
  );
  if (!fractions.every(digits => /^[0-5]\d$/.test(digits))) {
    return false;
  }
  const doubted =
    cells[fractions.findIndex(digits => !/00|25|50/.test(digits))];
  return (
    unit === 'h.mm' ||
    (doubted !== undefined &&
      ask({key: 'hourPoint', text: howLong(doubted)}, [
        ['decimal', 'Hours with decimals'],
        ['minutes', 'Hours and minutes'],
      ]) === 'minutes')
  );
};

export const durationStyleOf = (
  column: ColumnCells,
  ask: Ask,
): DurationStyle => {
  const units = bareUnitsOf(column, ask);
  return {
    ...units,
    ...clockStyleOf(column, ask),
    pointIsColon: isPointAColon(column, units, ask),
  };
};
