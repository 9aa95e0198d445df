import {daysUpTo, isWithin, shiftDay, weekOf} from '../days';
import type {Day, DayRange} from '../days';
import type {BpmSeconds, Session} from '../records/session';
import {trainedSeconds} from '../totals';
import {intensityOf} from '../zones';
import type {Intensity, ZoneBasis} from '../zones';

export const WORKLOAD_WEEKS = 12;

type WorkedSession = Pick<
  Session,
  'day' | 'durationSec' | 'effort' | 'bpmSeconds'
>;

export type WorkWeek = DayRange & {
  sessions: number;
  durationSec: number;
  /** Each session is scored on one scale, or on neither. */
  intensity: Record<Intensity['scale'], {score: number; sessions: number}>;
};

export type Workload = {
  /** Oldest first, empty weeks and this one included. */
  weeks: WorkWeek[];
  /** The time at each pulse over all the weeks. */
  bpmSeconds: BpmSeconds | null;
};

export const workloadWindow = (today: Day): DayRange =>
  daysUpTo(weekOf(today).to, 7 * WORKLOAD_WEEKS);

const pooledPulses = (sessions: WorkedSession[]): BpmSeconds | null => {
  const parts = sessions.flatMap(({bpmSeconds}) => bpmSeconds ?? []);
  if (parts.length === 0) {
    return null;
  }
  const lowestBpm = Math.min(...parts.map(part => part.lowestBpm));
  const end = Math.max(
    ...parts.map(part => part.lowestBpm + part.seconds.length),
  );
  const seconds: number[] = new Array(end - lowestBpm).fill(0);
  for (const part of parts) {
    const shift = part.lowestBpm - lowestBpm;
    for (let offset = 0; offset < part.seconds.length; offset += 1) {
      seconds[shift + offset] += part.seconds[offset];
    }
  }
  return {lowestBpm, seconds};
};

const workWeek = (
  range: DayRange,
  all: WorkedSession[],
  basis: ZoneBasis,
): WorkWeek => {
  const sessions = all.filter(({day}) => isWithin(day, range));
  const intensity = {
    heartRate: {score: 0, sessions: 0},
    effort: {score: 0, sessions: 0},
  };
  for (const session of sessions) {
    const scored = intensityOf(session, basis);
    if (scored) {
      intensity[scored.scale].score += scored.score;
      intensity[scored.scale].sessions += 1;
    }
  }
  return {
    ...range,
    sessions: sessions.length,
    durationSec: trainedSeconds(sessions),
    intensity,
  };
};

/** From the sessions of the `workloadWindow`. */
export const workloadOf = (
  sessions: WorkedSession[],
  basis: ZoneBasis,
  today: Day,
): Workload => ({
  weeks: Array.from({length: WORKLOAD_WEEKS}, (_, index) => {
    const weeksAgo = WORKLOAD_WEEKS - 1 - index;
    return workWeek(weekOf(shiftDay(today, -7 * weeksAgo)), sessions, basis);
  }),
  bpmSeconds: pooledPulses(sessions),
});
