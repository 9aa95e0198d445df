import {showCount, showDistance} from '../readouts';
import type {Units} from '../records/profile';
import {worldMetres} from './mercator';
import {distanceAtEnd, spotReaching} from './trail';
import type {Trail} from './trail';

const SAME_PLACE_M = 100;
const BEARINGS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

const whereItEnds = (trail: Trail, units: Units): string => {
  const end = spotReaching(trail, 't', Infinity);
  const east = end.x - trail.origin.x;
  const north = trail.origin.y - end.y;
  const midway = {x: end.x, y: end.y + north / 2};
  const metres = Math.hypot(east, north) * worldMetres(midway);
  const eighths = Math.round((Math.atan2(east, north) * 4) / Math.PI);
  return metres < SAME_PLACE_M
    ? 'at the start'
    : `${showDistance(metres, units)} ${BEARINGS[(eighths + 8) % 8]} of the start`;
};

/** What the map shows, for a screen reader. */
export const mapSummary = (
  trail: Trail,
  units: Units,
  finished: boolean,
): string => {
  const distance = showDistance(distanceAtEnd(trail), units);
  const pauses = trail.pauses.length
    ? ` with ${showCount(trail.pauses.length, 'pause')}`
    : '';
  const end = `${finished ? 'finishing' : 'now'} ${whereItEnds(trail, units)}`;
  return `Map of the ride: ${distance}${pauses}, ${end}.`;
};
