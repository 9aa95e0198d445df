import {isBlank, readDecimal} from './amounts';
import {meaningOf, plain} from './columns';
import type {Unit} from './columns';
import {quoted} from './questions';
import type {Ask} from './questions';
import type {Table} from './readTable';

export type Cell = {row: number; text: string; plain: string};

/** The filled cells of one column, and the unit that its heading names. */
export type ColumnCells = {cells: Cell[]; unit?: Unit};

export const columnAt = (
  {headings, rows}: Table,
  index: number | undefined,
): ColumnCells =>
  index === undefined
    ? {cells: []}
    : {
        unit: meaningOf(headings[index]).unit,
        cells: rows
          .filter(({cells}) => !isBlank(cells[index] ?? ''))
          .map(({number, cells}) => ({
            row: number,
            text: cells[index],
            plain: plain(cells[index]),
          })),
      };

export const placed = ({row, text}: Cell): string =>
  `${quoted(text)} in row ${row}`;

/** The unit of a column's bare numbers: the heading's, or else the rider's answer. */
export const unitOf = (
  {name, key = name}: {name: string; key?: string},
  {cells, unit}: ColumnCells,
  options: [Unit, string][],
  ask: Ask,
): Unit => {
  if (unit && options.some(([known]) => known === unit)) {
    return unit;
  }
  const bare = cells.find(cell => readDecimal(cell.plain) > 0);
  return bare
    ? ask(
        {key, text: `The ${name} has no unit. What is ${placed(bare)}?`},
        options,
      )
    : options[0][0];
};
