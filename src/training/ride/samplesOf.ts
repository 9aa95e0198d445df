import {PlainError} from '../PlainError';
import type {Reading, Recording} from '../recording';
import type {HrSample, Pause, Samples, TrackPoint} from '../samples';
import {addPulse} from './heart';
import {addByOdometer, odometerCovers, odometerRuns} from './odometer';
import {trackFold} from './trackFold';

/** Samples, and the moment in milliseconds since 1970 that their `t` counts from. */
export type TimedSamples = {startAt: number; samples: Samples};

const byTime = (readings: Reading[]): Reading[] => {
  let lastAt = -Infinity;
  for (let index = 0; index < readings.length; index += 1) {
    const {at} = readings[index];
    if (at < lastAt) {
      return [...readings].sort((a, b) => a.at - b.at);
    }
    lastAt = at;
  }
  return readings;
};

/** Devices end a lap on one second and begin the next on the following one. */
const LONGEST_SEAM_MS = 1000;

/** The segments in order of time, joined where they touch or overlap. */
const stretchesOf = ({segments}: Recording): Reading[][] => {
  const sorted = segments
    .filter(readings => readings.length > 0)
    .map(byTime)
    .sort((a, b) => a[0].at - b[0].at);
  const groups: Reading[][][] = [];
  let endAt = -Infinity;
  for (const readings of sorted) {
    if (readings[0].at - endAt > LONGEST_SEAM_MS) {
      groups.push([]);
    }
    groups[groups.length - 1].push(readings);
    endAt = Math.max(endAt, readings[readings.length - 1].at);
  }
  return groups.map(group =>
    group.length === 1 ? group[0] : byTime(group.flat()),
  );
};

const addByGps = (
  track: TrackPoint[],
  readings: Reading[],
  startAt: number,
): void => {
  const fold = trackFold(track);
  for (let index = 0; index < readings.length; index += 1) {
    const {at, lat, lon, accuracyM} = readings[index];
    if (lat !== null && lon !== null) {
      fold.add({t: (at - startAt) / 1000, lat, lon, accuracyM});
    }
  }
  fold.endStretch();
};

/** Filters what a device wrote as the recorder would have, had it been on that ride. */
export const samplesOf = (recording: Recording): TimedSamples => {
  const stretches = stretchesOf(recording);
  if (stretches.length === 0) {
    throw new PlainError('This recording has no points with a time.');
  }
  const startAt = Math.round(stretches[0][0].at);
  // Adding 0 turns -0 into 0.
  const secondOf = (at: number): number =>
    Math.round((at - startAt) / 1000) + 0;

  const counts = odometerRuns(stretches);
  const track: TrackPoint[] = [];
  const heart: HrSample[] = [];
  const pauses: Pause[] = [];
  let finishT = 0;
  for (const readings of stretches) {
    const toT = secondOf(readings[0].at);
    if (toT > finishT) {
      pauses.push({fromT: finishT, toT});
    }
    finishT = secondOf(readings[readings.length - 1].at);
    for (let index = 0; index < readings.length; index += 1) {
      const {at, bpm} = readings[index];
      if (bpm !== null) {
        addPulse(heart, secondOf(at), bpm);
      }
    }
    const add = counts && odometerCovers(readings) ? addByOdometer : addByGps;
    add(track, readings, startAt);
  }
  return {startAt, samples: {finishT, pauses, track, heart}};
};
