import {atStoredPrecision} from '../samples';
import type {TrackPoint} from '../samples';
import {arcFactors} from './arcs';
import {fixGate} from './fixGate';
import {haltFilter} from './haltFilter';
import {bendBetween} from './steps';
import type {Step, TimedFix} from './steps';
import {zigzagFactors} from './zigzag';

type TrackFold = {
  add(fix: TimedFix): void;
  /** Ends a stretch, at Pause or Finish. Nothing is counted from here to the next fix. */
  endStretch(): void;
};

/** Filters raw fixes onto the end of a track, one at a time and at a constant cost. */
export const trackFold = (track: TrackPoint[]): TrackFold => {
  const arcOf = arcFactors();
  const zigzagOf = zigzagFactors();
  let distanceM = track.at(-1)?.distanceM ?? 0;
  let lastT = track.at(-1)?.t ?? -1;
  let previous: Step | null = null;

  const put = (fix: TimedFix, speedKmh: number): void => {
    const t = Math.round(fix.t);
    if (t > lastT) {
      lastT = t;
      const {lat, lon, accuracyM} = fix;
      track.push(
        atStoredPrecision({t, lat, lon, speedKmh, accuracyM, distanceM}),
      );
    }
  };

  const halts = haltFilter((step, ridden) => {
    const factor = ridden ? arcOf(step) * zigzagOf(step) : 0;
    distanceM += step.metres * factor;
    put(step.to, step.kmh * factor);
  });
  const gate = fixGate({
    anchor: fix => {
      halts.settle();
      put(fix, 0);
    },
    step: step => {
      step.bend = previous?.to === step.from ? bendBetween(previous, step) : 0;
      previous = step;
      halts.add(step);
    },
  });

  return {
    add: gate.add,
    endStretch: () => {
      gate.end();
      halts.settle();
    },
  };
};
