import type {Units} from '../records/profile';
import {METRES_PER} from '../units';
import type {Box} from './camera';
import {worldMetres} from './mercator';
import type {Spot} from './mercator';

export type Scale = {metres: number; points: number; label: string};

const LONGEST_BAR = 100;
const SMALL_UNIT: Record<Units, {name: string; metres: number}> = {
  km: {name: 'm', metres: 1},
  mi: {name: 'ft', metres: 0.3048},
};

/** The largest of 1, 2, 5, 10, 20, 50... that is at most `limit`. */
export const roundDown = (limit: number): number => {
  const power = 10 ** Math.floor(Math.log10(limit));
  return power * ([5, 2].find(digit => digit * power <= limit) ?? 1);
};

/** The longest round distance that fits the scale bar. */
export const scaleOf = (metresPerPoint: number, units: Units): Scale => {
  const longest = metresPerPoint * LONGEST_BAR;
  const unit =
    longest < METRES_PER[units]
      ? SMALL_UNIT[units]
      : {name: units, metres: METRES_PER[units]};
  const count = roundDown(longest / unit.metres);
  const metres = count * unit.metres;
  return {
    metres,
    points: metres / metresPerPoint,
    label: `${count} ${unit.name}`,
  };
};

const stepsOver = (
  from: number,
  to: number,
  anchor: number,
  step: number,
): number[] => {
  const first = anchor + Math.floor((from - anchor) / step) * step;
  const length = Math.ceil((to - first) / step) + 1;
  return Array.from({length}, (_, index) => first + index * step);
};

const toAndFro = (along: number[], across: number[]): [number, number][] =>
  along.flatMap((value, index) => {
    const ends = [across[0], across[across.length - 1]];
    return (index % 2 ? ends.reverse() : ends).map<[number, number]>(end => [
      value,
      end,
    ]);
  });

/** Squares of `metres` a side with a corner on `origin`, as two lines that wind across the box. */
export const gridOver = (box: Box, origin: Spot, metres: number): Spot[][] => {
  const step = metres / worldMetres(origin);
  const xs = stepsOver(box.left, box.right, origin.x, step);
  const ys = stepsOver(box.top, box.bottom, origin.y, step);
  return [
    toAndFro(xs, ys).map(([x, y]) => ({x, y})),
    toAndFro(ys, xs).map(([y, x]) => ({x, y})),
  ];
};
