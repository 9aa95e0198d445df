import type {Units} from '../records/profile';
import {METRES_PER} from '../units';
import {isInside} from './camera';
import type {Box} from './camera';
import {worldMetres, worldPoints} from './mercator';
import type {Spot} from './mercator';
import {roundDown} from './scale';
import {spotReaching} from './trail';
import type {Trail} from './trail';

/** `loop` stands for a start and a finish in one place. A number is a distance in the rider's unit. */
export type Landmark = {sign: 'start' | 'finish' | 'loop' | number; at: Spot};

/** `ridden` counts whole kilometres or miles. */
type Progress = {ridden: number; finished: boolean};
type View = {box: Box; zoom: number; units: Units};

/** In points on screen. */
const CLEARANCE = 26;
const WIDEST_SPACING = 170;
const MOST_DISTANCES = 15;
/** Distances say nothing about laps of an arena, so none is marked this near the start. */
const YARD_M = 150;

const apart = (a: Spot, b: Spot): number => Math.hypot(a.x - b.x, a.y - b.y);

const distancesAlong = (
  trail: Trail,
  ridden: number,
  {box, zoom, units}: View,
): Landmark[] => {
  const world = worldMetres(trail.origin);
  const pointsPerUnit = (METRES_PER[units] / world) * worldPoints(zoom);
  const every = (step: number): Landmark[] => {
    const marks = Array.from(
      {length: Math.floor(ridden / step)},
      (_, index) => {
        const sign = (index + 1) * step;
        return {
          sign,
          at: spotReaching(trail, 'distanceM', sign * METRES_PER[units]),
        };
      },
    ).filter(
      ({at}) => isInside(at, box) && apart(at, trail.origin) * world > YARD_M,
    );
    return marks.length > MOST_DISTANCES ? every(roundDown(step * 2.5)) : marks;
  };
  return every(roundDown(Math.max(1, WIDEST_SPACING / pointsPerUnit)));
};

/** The ends and round distances of a trail, leaving out each that would cover an earlier one. */
export const landmarksOf = (
  trail: Trail,
  {ridden, finished}: Progress,
  view: View,
): Landmark[] => {
  const placed: Landmark[] = [{sign: 'start', at: trail.origin}];
  const isClear = (spot: Spot): boolean =>
    placed.every(
      ({at}) => apart(at, spot) * worldPoints(view.zoom) > CLEARANCE,
    );
  if (finished) {
    const at = spotReaching(trail, 't', Infinity);
    if (isClear(at)) {
      placed.push({sign: 'finish', at});
    } else {
      placed[0].sign = 'loop';
    }
  }
  for (const landmark of distancesAlong(trail, ridden, view)) {
    if (isClear(landmark.at)) {
      placed.push(landmark);
    }
  }
  return placed;
};
