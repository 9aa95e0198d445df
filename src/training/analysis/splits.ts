import {ridingSeconds} from '../ride/ridingTime';
import type {Span} from '../ride/ridingTime';
import type {Samples, TrackPoint} from '../samples';
import {distanceBy, loopsOf, meanPulseIn, riddenOnlyIn} from './spans';

export type Split = Span & {
  /** Without its pauses. */
  durationSec: number;
  distanceM: number | null;
  speedKmh: number | null;
  avgHr: number | null;
};

/** A shorter rest of the ride is part of the last split. */
const LEAST_REST_M = 20;

/** The span's ends may lie between two seconds, which keeps the speed of a fast split exact. */
const splitOver = (
  samples: Samples,
  exact: Span,
  distanceM: number | null,
): Split => {
  const span = {fromT: Math.round(exact.fromT), toT: Math.round(exact.toT)};
  const exactSec = ridingSeconds(riddenOnlyIn(samples, exact));
  return {
    ...span,
    durationSec: ridingSeconds(riddenOnlyIn(samples, span)),
    distanceM,
    speedKmh:
      distanceM === null || exactSec < 1 ? null : (distanceM / exactSec) * 3.6,
    avgHr: meanPulseIn(samples, span),
  };
};

/** The moments at which the track passes each multiple of a length. */
const passingTimes = (track: TrackPoint[], lengthM: number): number[] => {
  const times: number[] = [];
  const lastMarkM = track[track.length - 1].distanceM - LEAST_REST_M;
  let index = 1;
  for (let count = 1; count * lengthM <= lastMarkM; count++) {
    const markM = count * lengthM;
    while (track[index].distanceM < markM) {
      index++;
    }
    const from = track[index - 1];
    const to = track[index];
    const share = (markM - from.distanceM) / (to.distanceM - from.distanceM);
    times.push(from.t + share * (to.t - from.t));
  }
  return times;
};

/** The ride by kilometre or mile. The splits' times and distances add up to the ride's. */
export const distanceSplitsOf = (
  samples: Samples,
  lengthM: number,
): Split[] => {
  const {track, finishT} = samples;
  if (track.length < 2) {
    return [];
  }
  const starts = [0, ...passingTimes(track, lengthM)];
  const restM =
    track[track.length - 1].distanceM - (starts.length - 1) * lengthM;
  return starts.map((fromT, index) =>
    index + 1 < starts.length
      ? splitOver(samples, {fromT, toT: starts[index + 1]}, lengthM)
      : splitOver(samples, {fromT, toT: finishT}, restM),
  );
};

/** The ride by loop between its pauses. */
export const loopSplitsOf = (samples: Samples): Split[] => {
  const {track} = samples;
  const loops = loopsOf(samples);
  const reached = [0, ...loops.map(({toT}) => distanceBy(track, toT))];
  return loops.map((loop, index) =>
    splitOver(
      samples,
      loop,
      track.length < 2 ? null : reached[index + 1] - reached[index],
    ),
  );
};
