import type {TrackPoint} from '../samples';
import {fixGate} from './fixGate';
import type {TrustedFixes} from './fixGate';
import {haltFilter} from './haltFilter';
import type {TimedFix} from './steps';

export type TrackFold = {
  /** The points so far. It only ever grows at its end, and no point in it changes. */
  track: TrackPoint[];
  add(fix: TimedFix): void;
  /** Ends a stretch, at Pause or Finish. Nothing is counted from here to the next fix. */
  endStretch(): void;
};

/** Turns raw fixes into a track, one at a time and at a constant cost. */
export const trackFold = (): TrackFold => {
  const track: TrackPoint[] = [];
  let distanceM = 0;
  let lastT = -1;

  const put = (fix: TimedFix, speedKmh: number): void => {
    const t = Math.round(fix.t);
    if (t > lastT) {
      lastT = t;
      const {lat, lon, accuracyM} = fix;
      track.push({t, lat, lon, speedKmh, accuracyM, distanceM});
    }
  };

  const halts = haltFilter((step, ridden) => {
    distanceM += ridden ? step.metres : 0;
    put(step.to, ridden ? step.kmh : 0);
  });
  const trusted: TrustedFixes = {
    anchor: fix => {
      halts.settle();
      put(fix, 0);
    },
    step: halts.add,
  };
  let gate = fixGate(trusted);

  return {
    track,
    add: fix => gate(fix),
    endStretch: () => {
      halts.settle();
      gate = fixGate(trusted);
    },
  };
};
