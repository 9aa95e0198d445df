import {pulseSpeeds} from '../analysis/speedAtPulse';
import {typedFigures} from '../records/session';
import type {Figures} from '../records/session';
import type {Samples} from '../samples';
import {GAP} from './fixGate';
import {heartFigures} from './heart';
import {recoveryFigures} from './recovery';
import {ridingSeconds} from './ridingTime';
import {topSpeedOf} from './speed';

/** Null for a ride with no usable fixes. */
export const distanceOf = ({track}: Samples): number | null =>
  track.length > 1 ? track[track.length - 1].distanceM : null;

/** Fast work in a gap in the signal shows only in the average. */
const maxSpeedOf = ({track}: Samples, avgKmh: number): number => {
  const topKmh = topSpeedOf(track);
  const unseen =
    avgKmh > topKmh &&
    track
      .slice(1)
      .some(
        ({t, speedKmh}, index) =>
          speedKmh > topKmh && t - track[index].t >= GAP.seconds,
      );
  return unseen ? avgKmh : topKmh;
};

/** The figures of a recorded, trimmed or imported ride. Its duration may be outside a session's limits. */
export const figuresOf = (samples: Samples): Figures => {
  const distanceM = distanceOf(samples);
  const totals = typedFigures(ridingSeconds(samples), distanceM);
  return {
    ...totals,
    maxSpeedKmh:
      distanceM === null ? null : maxSpeedOf(samples, totals.avgSpeedKmh ?? 0),
    ...heartFigures(samples),
    ...recoveryFigures(samples),
    ...pulseSpeeds(samples),
  };
};
