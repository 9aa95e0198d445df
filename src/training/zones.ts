import type {Horse} from './records/horse';
import type {BpmSeconds, Session} from './records/session';

export type ZoneBasis = Pick<Horse, 'maxHr' | 'zoneLimits'>;

/** The lowest whole pulse of each of zones 2 to 5. */
export const zoneFloors = ({maxHr, zoneLimits}: ZoneBasis): number[] =>
  zoneLimits.map(percent => Math.ceil((percent * maxHr) / 100));

/** The zone of a pulse, from 0 for Z1 to 4 for Z5. */
export const zoneOf = (bpm: number, floors: number[]): number =>
  floors.filter(floor => bpm >= floor).length;

/** Seconds in each of the five zones, under the horse's present limits. */
export const zoneSeconds = (
  bpmSeconds: BpmSeconds | null,
  basis: ZoneBasis,
): number[] => {
  const floors = zoneFloors(basis);
  const zones = [0, 0, 0, 0, 0];
  bpmSeconds?.seconds.forEach((seconds, offset) => {
    zones[zoneOf(bpmSeconds.lowestBpm + offset, floors)] += seconds;
  });
  return zones;
};

/** The riding time that had a heart rate. */
export const measuredSeconds = (bpmSeconds: BpmSeconds | null): number =>
  bpmSeconds?.seconds.reduce((sum, seconds) => sum + seconds, 0) ?? 0;

/** The two scales differ about threefold for one ride, so scores add only within one. */
export type Intensity = {scale: 'heartRate' | 'effort'; score: number};

export const effortScore = ({
  durationSec,
  effort,
}: Pick<Session, 'durationSec' | 'effort'>): number | null =>
  effort === null ? null : ((durationSec / 60) * effort) / 2;

/** Null for a session with too little heart rate and no effort. */
export const intensityOf = (
  session: Pick<Session, 'durationSec' | 'effort' | 'bpmSeconds'>,
  basis: ZoneBasis,
): Intensity | null => {
  if (measuredSeconds(session.bpmSeconds) * 2 >= session.durationSec) {
    const weighted = zoneSeconds(session.bpmSeconds, basis).reduce(
      (sum, seconds, zone) => sum + seconds * (zone + 1),
      0,
    );
    return {scale: 'heartRate', score: weighted / 60};
  }
  const score = effortScore(session);
  return score === null ? null : {scale: 'effort', score};
};

/** The five ranges that four lower limits make. A range of pulses ends `gap` under the next. */
export const showZoneRanges = (floors: number[], gap: number): string[] => [
  `under ${floors[0]}`,
  ...floors.slice(1).map((next, zone) => `${floors[zone]}–${next - gap}`),
  `from ${floors.at(-1)}`,
];
