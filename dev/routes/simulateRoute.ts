import type {Reading, Recording} from '../../src/training/recording';
import {METRES_PER_DEGREE} from '../../src/training/ride/steps';
import {seededChance, wandering} from './chance';
import {loopOf} from './paths';
import type {Path} from './paths';
import {STANDING_BPM} from './withRecovery';

/** A stretch at one speed. Nothing is recorded in a `paused` one. */
export type Leg = {
  kmh: number;
  seconds: number;
  paused?: boolean;
  /** How many km/h the horse gains or loses each second to reach that speed. */
  changeKmh?: number;
};

export type RouteOptions = {
  seed?: number;
  /** Milliseconds since 1970. */
  startAt?: number;
  /** The speed at which this horse's pulse settles at 140. A fitter horse's is higher. */
  v140Kmh?: number;
  /** The way taken, in place of a loop over the heath. */
  path?: Path;
  /** The standard deviation of the GPS error. */
  errorM?: number;
};

/** Open heath in the New Forest. */
const YARD = {lat: 50.885, lon: -1.68};
const EAST_SCALE = Math.cos((YARD.lat * Math.PI) / 180);
const LONGEST_LOOP_M = 40_000;
const SPEED_CHANGE_KMH_PER_SEC = 6;
const PULSE_LAG_SEC = {rising: 15, falling: 40};

/** A reading each second along the legs, with a GPS error that wanders and a pulse that lags the speed. */
export const simulateRoute = (
  legs: Leg[],
  {
    seed = 1,
    startAt = Date.UTC(2026, 8, 12, 8),
    v140Kmh = 22,
    path,
    errorM = 1.2,
  }: RouteOptions = {},
): Recording => {
  const chance = seededChance(seed);
  const length = legs.reduce((m, leg) => m + (leg.kmh / 3.6) * leg.seconds, 0);
  const placeAt =
    path ?? loopOf(length / (Math.ceil(length / LONGEST_LOOP_M) || 1), chance);
  const eastError = wandering(chance, errorM, 60);
  const northError = wandering(chance, errorM, 60);
  const pulseError = wandering(chance, 2, 20);
  const pulseFor = (speed: number): number =>
    Math.min(215, STANDING_BPM + ((140 - STANDING_BPM) * speed) / v140Kmh);

  let [second, metres, kmh] = [0, 0, legs[0].kmh];
  let bpm = STANDING_BPM;
  const reading = (): Reading => {
    const {x, y} = placeAt(metres);
    return {
      at: startAt + second * 1000,
      lat: YARD.lat + (y + northError()) / METRES_PER_DEGREE,
      lon: YARD.lon + (x + eastError()) / METRES_PER_DEGREE / EAST_SCALE,
      accuracyM: Math.ceil(errorM * 3),
      bpm: Math.round(bpm + pulseError()),
      distanceM: null,
    };
  };

  const segments = [[reading()]];
  for (const leg of legs) {
    const segment = leg.paused ? null : segments[segments.length - 1];
    for (const end = second + leg.seconds; second < end;) {
      const wanted = leg.kmh - kmh;
      kmh +=
        Math.sign(wanted) *
        Math.min(Math.abs(wanted), leg.changeKmh ?? SPEED_CHANGE_KMH_PER_SEC);
      const behind = pulseFor(kmh) - bpm;
      bpm += behind / PULSE_LAG_SEC[behind > 0 ? 'rising' : 'falling'];
      metres += kmh / 3.6;
      second += 1;
      segment?.push(reading());
    }
    if (leg.paused) {
      segments.push([reading()]);
    }
  }
  return {segments};
};
