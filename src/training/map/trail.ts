import {indexReaching} from '../indexReaching';
import type {Pause, TrackPoint} from '../samples';
import {spotOf} from './mercator';
import type {Position, Spot} from './mercator';

/** A ride as a map needs it. */
export type Trail = {
  track: readonly TrackPoint[];
  pauses: readonly Pause[];
  /** Where it starts. */
  origin: Spot;
};

export const isPlaced = (point: TrackPoint): point is TrackPoint & Position =>
  point.lat !== null && point.lon !== null;

export const distanceAtEnd = ({track}: Trail): number =>
  track.length > 0 ? track[track.length - 1].distanceM : 0;

/** Where the horse was on reaching a time or a distance. Past the end, the last position. */
export const spotReaching = (
  trail: Trail,
  measure: 't' | 'distanceM',
  value: number,
): Spot => {
  const reached = Math.min(
    indexReaching(trail.track, measure, value),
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
