import type {Pause, TrackPoint} from '../samples';
import {boxAround, isInside} from './camera';
import type {Box} from './camera';
import {spotOf} from './mercator';
import type {Position, Spot} from './mercator';

/** A ride as a map needs it. */
export type Trail = {
  track: readonly TrackPoint[];
  pauses: readonly Pause[];
  /** Where it starts. */
  origin: Spot;
};

/** A trail's points from index `from` up to, and without, index `to`. */
type Part = Trail & {from: number; to: number};

export type TimedSpot = Spot & {t: number};

/** A longer trail is read at intervals, so that drawing it costs no more than this many points. */
const POINT_BUDGET = 3000;

export const isPlaced = (point: TrackPoint): point is TrackPoint & Position =>
  point.lat !== null && point.lon !== null;

export const distanceAtEnd = ({track}: Trail): number =>
  track.length > 0 ? track[track.length - 1].distanceM : 0;

/** The index of the first point that has reached a time or a distance, or the track's length. */
const indexReaching = (
  {track}: Trail,
  measure: 't' | 'distanceM',
  value: number,
): number => {
  let [low, high] = [0, track.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (track[middle][measure] < value) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
};

/** Where the horse was on reaching a time or a distance. Past the end, the last position. */
export const spotReaching = (
  trail: Trail,
  measure: 't' | 'distanceM',
  value: number,
): Spot => {
  const reached = Math.min(
    indexReaching(trail, measure, value),
    trail.track.length - 1,
  );
  for (let index = reached; index >= 0; index--) {
    const point = trail.track[index];
    if (isPlaced(point)) {
      return spotOf(point, trail.origin.x);
    }
  }
  return trail.origin;
};

/** Reads each stretch between pauses, both its ends included. */
const readStretches = (
  trail: Part,
  strideAfter: (spot: Spot) => number,
): TimedSpot[][] => {
  const ends = trail.pauses.map(({toT}) =>
    Math.min(indexReaching(trail, 't', toT), trail.to),
  );
  const stretches: TimedSpot[][] = [];
  let index = trail.from;
  for (const end of [...ends, trail.to]) {
    const spots: TimedSpot[] = [];
    while (index < end) {
      const point = trail.track[index];
      let stride = 1;
      if (isPlaced(point)) {
        const spot = spotOf(point, trail.origin.x);
        spots.push({x: spot.x, y: spot.y, t: point.t});
        stride = Math.min(strideAfter(spot), end - 1 - index) || 1;
      }
      index += stride;
    }
    if (spots.length > 0) {
      stretches.push(spots);
    }
  }
  return stretches;
};

const strideOver = (points: number): number =>
  Math.max(1, Math.ceil(points / POINT_BUDGET));

/** A part of a trail, read at even intervals. */
export type Outline = Part & {stretches: TimedSpot[][]; box: Box};

export const outlineOf = (trail: Trail, from: number, to: number): Outline => {
  const part = {...trail, from, to};
  const stride = strideOver(to - from);
  const stretches = readStretches(part, () => stride);
  return {...part, stretches, box: boxAround(stretches.flat())};
};

/** The stretches, read more closely inside `box` when it holds only part of a long trail. */
export const stretchesNear = (outline: Outline, box: Box): TimedSpot[][] => {
  const far = strideOver(outline.to - outline.from);
  const seen = outline.stretches.flat().filter(spot => isInside(spot, box));
  const near = Math.min(far, strideOver(seen.length * far));
  return near === far
    ? outline.stretches
    : readStretches(outline, spot => (isInside(spot, box) ? near : far));
};
