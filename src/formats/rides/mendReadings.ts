import {sum} from 'simple-statistics';
import type {Reading} from '../../training/recording';
import type {Break} from './Take';

/** Earlier times come from a clock that was not yet set. */
export const EARLIEST_AT = Date.UTC(1995, 0, 1);

const SHORTEST_PAUSE_MS = 10_000;
const FIRST_STRIDES_M = 25;
const CANTER_M_PER_MS = 0.007;
const STANDSTILL_M = 50;
const STANDSTILL_M_PER_MS = 0.0007;

const dropFalsePosition = (reading: Reading): void => {
  const {lat, lon} = reading;
  if (
    lat === null ||
    lon === null ||
    !(lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180)
  ) {
    reading.lat = null;
    reading.lon = null;
  }
};

/** In order of time, with all that was said about one moment in one reading. */
export const inOrder = (readings: Reading[]): Reading[] => {
  const ordered: Reading[] = [];
  let last: Reading | null = null;
  readings.sort((a, b) => a.at - b.at);
  for (let index = 0; index < readings.length; index += 1) {
    const reading = readings[index];
    dropFalsePosition(reading);
    if (last !== null && last.at === reading.at) {
      if (last.lat === null) {
        last.lat = reading.lat;
        last.lon = reading.lon;
        last.accuracyM = reading.accuracyM;
      }
      last.bpm ??= reading.bpm;
      last.distanceM ??= reading.distanceM;
    } else if (reading.at >= EARLIEST_AT) {
      ordered.push(reading);
      last = reading;
    }
  }
  return ordered;
};

const lengthOf = ({from, to}: Break): number => to - from;

/**
 * Some files leave a pause unmarked. It shows as a silence in which the device
 * counted no distance, and as that much less time on the device's timer.
 */
export const unmarkedPauses = (
  readings: Reading[],
  marked: Break[],
  timerSec: number,
): Break[] => {
  const finish = marked.find(({to}) => to === Infinity)?.from;
  const spanMs = (finish ?? readings[readings.length - 1].at) - readings[0].at;
  const pauses = marked.filter(({from, to}) => from < to && to < Infinity);
  const pausedMs = sum(pauses.map(lengthOf));
  let untimedMs = spanMs - pausedMs - timerSec * 1000;
  if (untimedMs < SHORTEST_PAUSE_MS) {
    return [];
  }
  const silences: Break[] = [];
  for (let index = 1; index < readings.length; index += 1) {
    const before = readings[index - 1];
    const after = readings[index];
    const movedM = (after.distanceM ?? 0) - (before.distanceM ?? Infinity);
    const ms = after.at - before.at;
    if (
      ms >= SHORTEST_PAUSE_MS &&
      movedM < Math.min(STANDSTILL_M, ms * STANDSTILL_M_PER_MS)
    ) {
      silences.push({from: before.at, to: after.at});
    }
  }
  return silences
    .filter(
      ({from, to}) => !marked.some(pause => pause.from < to && from < pause.to),
    )
    .sort((a, b) => lengthOf(b) - lengthOf(a))
    .filter(silence => {
      const fits = lengthOf(silence) < untimedMs + SHORTEST_PAUSE_MS;
      untimedMs -= fits ? lengthOf(silence) : 0;
      return fits;
    });
};

/**
 * A device's first reading after Start or Resume already holds the first few
 * metres. They count when the segment begins at the distance reached before it.
 */
export const countFirstStrides = (segments: Reading[][]): void => {
  let reachedM = 0;
  for (const segment of segments) {
    const counted = segment.filter(reading => reading.distanceM !== null);
    const aheadM = (counted.at(0)?.distanceM ?? 0) - reachedM;
    const lastM = counted.at(-1)?.distanceM ?? reachedM;
    const waitedMs = (counted.at(0) ?? segment[0]).at - segment[0].at;
    if (aheadM > 0 && aheadM <= FIRST_STRIDES_M + waitedMs * CANTER_M_PER_MS) {
      segment[0].distanceM = reachedM;
    }
    reachedM = lastM;
  }
};
