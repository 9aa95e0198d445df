import type {Reading} from '../recording';
import type {TrackPoint} from '../samples';
import {fixGate} from './fixGate';
import {FASTEST_KMH, SHORTEST_STEP_SEC} from './steps';
import type {TimedFix} from './steps';

/** Whether the device kept a running distance through most of the ride. */
export const hasOdometer = (segments: Reading[][]): boolean => {
  let balance = 0;
  let lowest = Infinity;
  let rises = false;
  for (const segment of segments) {
    for (let index = 0; index < segment.length; index += 1) {
      const {distanceM, lat} = segment[index];
      if (distanceM !== null) {
        balance += 1;
        rises ||= distanceM > lowest;
        lowest = distanceM < lowest ? distanceM : lowest;
      } else if (lat !== null) {
        balance -= 1;
      }
    }
  }
  return rises && balance >= 0;
};

/** The metres gained at each reading of a counter that may stall, catch up, dip or start again. */
const counterGains = (): ((metres: number, t: number) => number) => {
  let counted: number | null = null;
  let countedT = 0;
  return (metres, t) => {
    const gain = metres - (counted ?? metres);
    const possible = (FASTEST_KMH / 3.6) * (t - countedT);
    if (counted !== null && gain <= 0 && -gain < possible) {
      return 0;
    }
    counted = metres;
    countedT = t;
    return gain > 0 && gain <= possible ? gain : 0;
  };
};

const addStretch = (
  track: TrackPoint[],
  readings: Reading[],
  startAt: number,
): void => {
  const place = ({t, lat, lon, accuracyM}: TimedFix): void => {
    let index = track.length - 1;
    while (track[index].t > Math.round(t)) {
      index -= 1;
    }
    const point = track[index];
    point.lat = lat;
    point.lon = lon;
    point.accuracyM = accuracyM;
  };
  const gate = fixGate({anchor: place, step: step => place(step.to)});
  const gainAt = counterGains();
  let last = track.at(-1);
  let lastExactT = -Infinity;
  let placed: Reading | null = null;

  for (let index = 0; index < readings.length; index += 1) {
    const reading = readings[index];
    const t = (reading.at - startAt) / 1000;
    const seconds = t - lastExactT;
    placed = reading.lat === null ? placed : reading;
    if (
      reading.distanceM === null ||
      (seconds < SHORTEST_STEP_SEC && index < readings.length - 1) ||
      (last && Math.round(t) <= last.t)
    ) {
      continue;
    }
    const metres = gainAt(reading.distanceM, t);
    const kmh = (metres / seconds) * 3.6;
    last = {
      t: Math.round(t),
      lat: null,
      lon: null,
      speedKmh: kmh <= FASTEST_KMH ? kmh : 0,
      accuracyM: null,
      distanceM: (last?.distanceM ?? 0) + metres,
    };
    track.push(last);
    lastExactT = t;
    if (placed && placed.lat !== null && placed.lon !== null) {
      gate({t, lat: placed.lat, lon: placed.lon, accuracyM: placed.accuracyM});
    }
    placed = null;
  }
};

/** A track whose distances are the device's own. A point has a position where the GPS filter trusts it. */
export const odometerTrack = (
  segments: Reading[][],
  startAt: number,
): TrackPoint[] => {
  const track: TrackPoint[] = [];
  segments.forEach(readings => addStretch(track, readings, startAt));
  return track;
};
