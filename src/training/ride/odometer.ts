import type {Reading} from '../recording';
import {HALT_BELOW_KMH} from '../records/horse';
import {atStoredPrecision} from '../samples';
import type {TrackPoint} from '../samples';
import {fixGate} from './fixGate';
import {FASTEST_KMH, SHORTEST_STEP_SEC} from './steps';
import type {TimedFix} from './steps';

/** With more positions than this in a row and no distance, the device had stopped counting. */
const MOST_UNCOUNTED = 15;
/** A counter that falls by more has started again. */
const DEEPEST_DIP_M = 50;
const RISES_PER_FALL = 3;

/** Whether a device's distances are a running total. Some write 0 throughout, and some the length of each step. */
export const odometerRuns = (stretches: Reading[][]): boolean => {
  let [rises, falls, last] = [0, 0, NaN];
  for (const readings of stretches) {
    for (let index = 0; index < readings.length; index += 1) {
      const metres = readings[index].distanceM ?? last;
      rises += metres > last ? 1 : 0;
      falls += metres < last ? 1 : 0;
      last = metres;
    }
  }
  return rises > falls * RISES_PER_FALL;
};

export const odometerCovers = (readings: Reading[]): boolean => {
  let uncounted = 0;
  for (let index = 0; index < readings.length; index += 1) {
    const {distanceM, lat} = readings[index];
    uncounted = distanceM === null ? uncounted + Number(lat !== null) : 0;
    if (uncounted > MOST_UNCOUNTED) {
      return false;
    }
  }
  return true;
};

/** The metres gained at each reading of a counter that may stall, catch up, dip or start again. */
const counterGains = (): ((metres: number, t: number) => number) => {
  let counted = Infinity;
  let countedT = 0;
  return (metres, t) => {
    const gain = metres - counted;
    if (gain <= 0 && gain > -DEEPEST_DIP_M) {
      return 0;
    }
    const possible = (FASTEST_KMH / 3.6) * (t - countedT);
    counted = metres;
    countedT = t;
    return gain > 0 && gain <= possible ? gain : 0;
  };
};

/** Shares the last point's gain among the steps over which the counter stood, unless it is too little to show that the horse went on. */
const spreadCatchUp = (points: TrackPoint[], stalledAt: number): void => {
  const from = points[stalledAt];
  const to = points[points.length - 1];
  const perSecond = (to.distanceM - from.distanceM) / (to.t - from.t);
  const kmh = perSecond * 3.6;
  if (kmh < HALT_BELOW_KMH || kmh > FASTEST_KMH) {
    return;
  }
  for (const point of points.slice(stalledAt + 1)) {
    point.speedKmh = kmh;
    point.distanceM = to.distanceM - perSecond * (to.t - point.t);
  }
};

/** Adds an unpaused stretch by the device's own distances. A point has a position where the GPS filter trusts it. */
export const addByOdometer = (
  track: TrackPoint[],
  readings: Reading[],
  startAt: number,
): void => {
  const points: TrackPoint[] = [];
  const place = ({t, lat, lon, accuracyM}: TimedFix): void => {
    let index = points.length - 1;
    let point = points[index];
    while (point.t > t + 0.5) {
      index -= 1;
      point = points[index];
    }
    point.lat = lat;
    point.lon = lon;
    point.accuracyM = accuracyM;
  };
  const gate = fixGate({anchor: place, step: step => place(step.to)});
  const gainAt = counterGains();
  let distanceM = track.at(-1)?.distanceM ?? 0;
  let lastExactT = -Infinity;
  let gainedAt = 0;
  let placed: Reading | null = null;
  let end = readings.length - 1;
  while (end > 0 && readings[end].distanceM === null) {
    end -= 1;
  }

  for (let index = 0; index <= end; index += 1) {
    const reading = readings[index];
    const t = (reading.at - startAt) / 1000;
    const seconds = t - lastExactT;
    placed = reading.lat === null ? placed : reading;
    const due =
      seconds >= SHORTEST_STEP_SEC ||
      (index === end && Math.round(t) > Math.round(lastExactT));
    if (reading.distanceM === null || !due) {
      continue;
    }
    const metres = gainAt(reading.distanceM, t);
    const kmh = (metres / seconds) * 3.6;
    distanceM += metres;
    const count = points.push({
      t: Math.round(t),
      lat: null,
      lon: null,
      speedKmh: kmh <= FASTEST_KMH ? kmh : 0,
      accuracyM: null,
      distanceM,
    });
    lastExactT = t;
    if (metres > 0) {
      if (gainedAt < count - 2) {
        spreadCatchUp(points, gainedAt);
      }
      gainedAt = count - 1;
    }
    if (placed && placed.lat !== null && placed.lon !== null) {
      gate.add({
        t,
        lat: placed.lat,
        lon: placed.lon,
        accuracyM: placed.accuracyM,
      });
    }
    placed = null;
  }
  gate.end();
  points.forEach(point => track.push(atStoredPrecision(point)));
};
