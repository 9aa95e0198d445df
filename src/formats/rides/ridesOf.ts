import type {Reading} from '../../training/recording';
import {isUtcOffset} from '../../training/records/session';
import {
  countFirstStrides,
  EARLIEST_AT,
  inOrder,
  unmarkedPauses,
} from './mendReadings';
import {tick, totalOfLaps} from './Take';
import type {Break, FileRide, Take} from './Take';

/** Handheld receivers add each outing to the same track. */
const NEXT_RIDE_AFTER_MS = 8 * 3_600_000;

const outingsIn = (readings: Reading[]): Reading[][] => {
  const outings: Reading[][] = [];
  let from = 0;
  for (let to = 1; to <= readings.length; to += 1) {
    if (
      to === readings.length ||
      readings[to].at - readings[to - 1].at > NEXT_RIDE_AFTER_MS
    ) {
      outings.push(readings.slice(from, to));
      from = to;
    }
  }
  return outings;
};

/** Each segment runs exactly from the end of one break to the start of the next. */
const cutAt = (
  readings: Reading[],
  breaks: Break[],
): Pick<FileRide, 'recording' | 'atRest'> => {
  const segments: Reading[][] = [];
  const atRest: Reading[] = [];
  const lastAt = readings[readings.length - 1].at;
  let next = 0;
  let runsFrom = readings[0].at;

  const runUpTo = (end: number): void => {
    for (; readings[next].at < runsFrom; next += 1) {
      atRest.push(readings[next]);
    }
    const segment = readings[next].at === runsFrom ? [] : [tick(runsFrom)];
    for (; next < readings.length && readings[next].at <= end; next += 1) {
      segment.push(readings[next]);
    }
    if (segment[segment.length - 1].at < end) {
      segment.push(tick(end));
    }
    segments.push(segment);
  };

  const stops = breaks
    .filter(({from, to}) => from < to && from < lastAt)
    .sort((a, b) => a.from - b.from);
  for (const {from, to} of [...stops, {from: lastAt, to: Infinity}]) {
    if (from >= runsFrom) {
      runUpTo(from);
    }
    runsFrom = Math.max(runsFrom, to);
  }
  countFirstStrides(segments);
  return {recording: {segments}, atRest: atRest.concat(readings.slice(next))};
};

/** The rides in a take: one as a rule, and none if it has neither readings nor totals. */
export const ridesOf = (take: Take): FileRide[] => {
  const {kept} = take;
  const offset = take.utcOffsetMin ?? NaN;
  const utcOffsetMin = isUtcOffset(offset) ? offset : null;
  const totals = totalOfLaps(take.laps);
  const readings = inOrder(take.readings);

  if (readings.length < 2 && totals && totals.startAt >= EARLIEST_AT) {
    const {startAt, durationSec} = totals;
    const ends = [tick(startAt), tick(startAt + durationSec * 1000)];
    return [{...cutAt(ends, []), utcOffsetMin, stated: totals, kept}];
  }
  if (kept) {
    const started = inOrder([tick(kept.startAt), ...readings]);
    return [{...cutAt(started, take.breaks), utcOffsetMin, stated: null, kept}];
  }

  const outings = outingsIn(readings);
  const stated = outings.length === 1 ? totals : null;
  return outings.map(outing => {
    const unmarked = stated
      ? unmarkedPauses(outing, take.breaks, stated.durationSec)
      : [];
    const breaks = [...take.breaks, ...unmarked];
    return {...cutAt(outing, breaks), utcOffsetMin, stated, kept};
  });
};
