import type {Pause, TrackPoint} from '../samples';
import {medianSpeedAt} from './speed';
import {SHORTEST_STEP_SEC, stepBetween} from './steps';
import type {TimedFix} from './steps';
import {trackFold} from './trackFold';

/** With no usable fix for this long, the position and speed are unknown. */
const SIGNAL_LOST_SEC = 20;
/** Steps that the filter has doubted for this long are most likely a halt. */
const HALTED_SEC = 7;
/** Further than a horse is led around a vet gate. */
const STRAYED_M = 300;

export type TrackReadout = {
  /** The same array for the whole ride. It grows at its end. */
  track: TrackPoint[];
  distanceM: number;
  /** Both are null without a signal. */
  here: TimedFix | null;
  speedKmh: number | null;
  /** There was a signal, and it has gone. */
  signalLost: boolean;
  /** The horse has left the place where the ride was paused, so Resume may have been forgotten. */
  strayed: boolean;
};

type LiveTrack = {
  /** Tells whether the fix became part of the ride. `ridingSince` is null in a pause. */
  add(fix: TimedFix, ridingSince: number | null): boolean;
  endStretch(): void;
  readAt(t: number): TrackReadout;
};

/** The track of a ride in progress, taken up from the fixes that it already has. */
export const liveTrack = (earlier: TimedFix[], pauses: Pause[]): LiveTrack => {
  const track: TrackPoint[] = [];
  const fold = trackFold(track);
  const {endStretch} = fold;
  let passed = 0;
  for (const fix of earlier) {
    for (
      ;
      Math.round(fix.t) >= (pauses[passed]?.toT ?? Infinity);
      passed += 1
    ) {
      endStretch();
    }
    fold.add(fix);
  }
  endStretch();

  let takenT = earlier.at(-1)?.t ?? -Infinity;
  let newest: TimedFix | null = null;
  let restPlace: TimedFix | null = null;
  let strayed = false;

  const speedAt = ({t}: TimedFix): number =>
    t - (track.at(-1)?.t ?? -Infinity) > HALTED_SEC
      ? 0
      : medianSpeedAt(track, track.length - 1);

  return {
    add: (fix, ridingSince) => {
      newest = fix;
      restPlace = ridingSince === null ? (restPlace ?? fix) : null;
      strayed =
        restPlace !== null &&
        (strayed || stepBetween(restPlace, fix).metres > STRAYED_M);
      const due =
        Math.round(fix.t) >= (ridingSince ?? Infinity) &&
        fix.t >= 0 &&
        fix.t - takenT >= SHORTEST_STEP_SEC;
      if (due) {
        takenT = fix.t;
        fold.add(fix);
      }
      return due;
    },
    endStretch,
    readAt: t => {
      const here = newest && t - newest.t <= SIGNAL_LOST_SEC ? newest : null;
      return {
        track,
        distanceM: track.at(-1)?.distanceM ?? 0,
        here,
        speedKmh: here && speedAt(here),
        signalLost: here !== newest,
        strayed,
      };
    },
  };
};
