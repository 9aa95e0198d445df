import type {Samples} from '../samples';
import {RECOVERY_SEC} from './recovery';
import {within} from './ridingTime';
import type {Span} from './ridingTime';

/** A ride neither starts nor ends in a pause, so a cut that falls in one moves to its edge. */
export const keptSpan = ({finishT, pauses}: Samples, wanted: Span): Span => {
  const fromT = pauses.reduce(
    (t, pause) => (pause.fromT <= t && t < pause.toT ? pause.toT : t),
    Math.max(0, wanted.fromT),
  );
  const toT = pauses.reduceRight(
    (t, pause) => (pause.fromT < t && t <= pause.toT ? pause.fromT : t),
    Math.min(finishT, wanted.toT),
  );
  return {fromT, toT: Math.max(fromT, toT)};
};

/**
 * The ride as if Start and Finish had been pressed at the ends of `keptSpan`.
 * The 10 minutes of pulse after a new end become its recovery. The first point
 * keeps its speed, so that a gallop cut part way is not taken for a surge.
 */
export const trimmed = (samples: Samples, wanted: Span): Samples => {
  const span = keptSpan(samples, wanted);
  const {fromT, toT} = span;
  const track = within(samples.track, span);
  const heartEnd = toT === samples.finishT ? Infinity : toT + RECOVERY_SEC;
  return {
    finishT: toT - fromT,
    pauses: samples.pauses
      .filter(pause => pause.fromT > fromT && pause.toT < toT)
      .map(pause => ({fromT: pause.fromT - fromT, toT: pause.toT - fromT})),
    track: track.map(({t, lat, lon, speedKmh, accuracyM, distanceM}) => ({
      t: t - fromT,
      lat,
      lon,
      speedKmh,
      accuracyM,
      distanceM: distanceM - track[0].distanceM,
    })),
    heart: within(samples.heart, {fromT, toT: heartEnd}).map(({t, bpm}) => ({
      t: t - fromT,
      bpm,
    })),
  };
};

/** A part of a ride in seconds of riding time, which leaves the pauses out. */
export type Cut = {fromSec: number; toSec: number};

export const spanOfCut = (samples: Samples, {fromSec, toSec}: Cut): Span => {
  const secondAfter = (ridden: number): number =>
    samples.pauses.reduce(
      (t, {fromT, toT}) => (fromT < t ? t + toT - fromT : t),
      ridden,
    );
  return keptSpan(samples, {
    fromT: secondAfter(fromSec),
    toT: secondAfter(toSec),
  });
};

export const cutOfSpan = ({pauses}: Samples, span: Span): Cut => {
  const riddenAt = (t: number): number =>
    pauses.reduce(
      (left, {fromT, toT}) => left - Math.max(0, Math.min(t, toT) - fromT),
      t,
    );
  return {fromSec: riddenAt(span.fromT), toSec: riddenAt(span.toT)};
};

/** From the first step to the last, without the standing before and after. Null if the horse never moved. */
export const movingSpan = ({track}: Samples): Span | null => {
  const first = track.findIndex(point => point.distanceM > 0);
  const last = track.find(point => point.distanceM === track.at(-1)?.distanceM);
  return first > 0 && last ? {fromT: track[first - 1].t, toT: last.t} : null;
};
