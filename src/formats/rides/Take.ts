import type {Reading, Recording} from '../../training/recording';
import type {TimedSamples} from '../../training/ride/samplesOf';

/** In milliseconds since 1970. A break that never ends is the time after the finish. */
export type Break = {from: number; to: number};

/** A file's own totals. Each counts only where the readings say nothing. */
export type StatedTotals = {
  startAt: number;
  durationSec: number;
  distanceM: number | null;
  avgHr: number | null;
  maxHr: number | null;
};

/** One track or activity as its file has it, with the readings in any order. */
export type Take = {
  readings: Reading[];
  breaks: Break[];
  utcOffsetMin: number | null;
  /** One for each lap or leg. */
  laps: StatedTotals[];
  kept: TimedSamples | null;
};

/** A ride that a file holds, ready for the recorder's filters. */
export type FileRide = {
  recording: Recording;
  /** Read in a pause or after the finish. Only their pulse is kept. */
  atRest: Reading[];
  /** Null when the file does not tell the rider's time zone. */
  utcOffsetMin: number | null;
  stated: StatedTotals | null;
  /** The samples of a ride that Canterline exported. They have been filtered once already. */
  kept: TimedSamples | null;
};

export const blankTake = (): Take => ({
  readings: [],
  breaks: [],
  utcOffsetMin: null,
  laps: [],
  kept: null,
});

/** A reading that says only that the timer was running. */
export const tick = (at: number): Reading => ({
  at,
  lat: null,
  lon: null,
  accuracyM: null,
  bpm: null,
  distanceM: null,
});

export const totalOfLaps = (laps: StatedTotals[]): StatedTotals | null => {
  const timed = laps.filter(lap => lap.startAt > 0 && lap.durationSec > 0);
  if (timed.length === 0) {
    return null;
  }
  const sum = (part: (lap: StatedTotals) => number): number =>
    timed.reduce((total, lap) => total + part(lap), 0);
  const beats = sum(lap => (lap.avgHr ?? 0) * lap.durationSec);
  const measuredSec = sum(lap => (lap.avgHr ? lap.durationSec : 0));
  return {
    startAt: timed[0].startAt,
    durationSec: Math.round(sum(lap => lap.durationSec)),
    distanceM: sum(lap => lap.distanceM ?? 0) || null,
    avgHr: Math.round(beats / measuredSec) || null,
    maxHr: timed.reduce((top, lap) => Math.max(top, lap.maxHr ?? 0), 0) || null,
  };
};
