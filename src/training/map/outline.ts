import {indexReaching} from '../indexReaching';
import {boxAround} from './camera';
import type {Box} from './camera';
import {spotOf} from './mercator';
import type {Spot} from './mercator';
import {isPlaced} from './trail';
import type {Trail} from './trail';

export type TrackSpot = Spot & {t: number; index: number};

/** Part of a trail, read at every `stride` points, in stretches between its pauses. */
export type Outline = Trail & {
  stride: number;
  stretches: TrackSpot[][];
  box: Box;
};

/** A longer trail is read at intervals, so that drawing it costs no more than this many points. */
const POINT_BUDGET = 3000;

const strideOver = (points: number): number =>
  Math.max(1, Math.ceil(points / POINT_BUDGET));

/** Reads from index `from` to just before `to`, both ends included whatever the stride. */
const readSpots = (
  {track, origin}: Trail,
  from: number,
  to: number,
  stride: number,
): TrackSpot[] => {
  const spots: TrackSpot[] = [];
  for (let index = from; index < to; index++) {
    const point = track[index];
    if (isPlaced(point)) {
      const {x, y} = spotOf(point, origin.x);
      spots.push({x, y, t: point.t, index});
      index = Math.max(index, Math.min(index + stride, to - 1) - 1);
    }
  }
  return spots;
};

/** Of the points from index `from` to just before `to`. */
export const outlineOf = (trail: Trail, from: number, to: number): Outline => {
  const stride = strideOver(to - from);
  const resumes = trail.pauses
    .map(({toT}) => indexReaching(trail.track, 't', toT))
    .filter(index => index > from && index < to);
  const stretches = [from, ...resumes]
    .map((start, n) => readSpots(trail, start, resumes[n] ?? to, stride))
    .filter(spots => spots.length > 0);
  return {...trail, stride, stretches, box: boxAround(stretches.flat())};
};

const mayCross = (a: Spot, b: Spot, box: Box): boolean =>
  (a.x >= box.left || b.x >= box.left) &&
  (a.x <= box.right || b.x <= box.right) &&
  (a.y >= box.top || b.y >= box.top) &&
  (a.y <= box.bottom || b.y <= box.bottom);

/** Each unbroken pass through a box. The fewer points they hold, the more closely they are read. */
export const passesThrough = (outline: Outline, box: Box): TrackSpot[][] => {
  const passes: TrackSpot[][] = [];
  let points = 0;
  for (const spots of outline.stretches) {
    let inside = false;
    for (let n = 1; n < spots.length; n++) {
      const crossing = mayCross(spots[n - 1], spots[n], box);
      if (crossing && !inside) {
        passes.push([spots[n - 1]]);
      }
      if (crossing) {
        passes[passes.length - 1].push(spots[n]);
        points += outline.stride;
      }
      inside = crossing;
    }
  }
  const stride = strideOver(points);
  return stride >= outline.stride
    ? passes
    : passes.map(pass =>
        readSpots(
          outline,
          pass[0].index,
          pass[pass.length - 1].index + 1,
          stride,
        ),
      );
};
