import {spotOf} from '../../src/training/map/mercator';
import {outlineOf} from '../../src/training/map/outline';
import {isPlaced} from '../../src/training/map/trail';

/** A point every 2 s at each `[lat, lon]`, `stepM` apart. */
export const trackThrough = (places, stepM = 10) =>
  places.map(([lat, lon], index) => ({
    t: index * 2,
    lat,
    lon,
    speedKmh: stepM * 1.8,
    accuracyM: 4,
    distanceM: index * stepM,
  }));

/** Due east along the equator, 10 m a point. */
export const eastward = points =>
  trackThrough(
    Array.from({length: points}, (_, index) => [0, index / 11_131.95]),
  );

export const wholeOutline = (track, pauses = []) =>
  outlineOf(
    {track, pauses, origin: spotOf(track.find(isPlaced))},
    0,
    track.length,
  );

export const WHOLE_WORLD = {left: -1, top: 0, right: 2, bottom: 1};
