import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import type {Discipline} from './disciplines';
import type {Session} from './records/session';
import {indexAt} from './ride/ridingTime';

export type LoggedSession = Pick<
  Session,
  'startAt' | 'day' | 'durationSec' | 'distanceM'
> & {
  discipline: Discipline | null;
  /** Whether a device measured it. */
  recorded: boolean;
};

/** `timed` is false when only its date is known. */
export type Newcomer = LoggedSession & {timed: boolean};

const ratio = (a: number, b: number): number => Math.min(a, b) / Math.max(a, b);

const endOf = ({startAt, durationSec}: LoggedSession): number =>
  startAt + durationSec * 1000;

/** Formats disagree on when a ride starts and on whether its pauses count, but not on its distance. */
const coincide = (a: LoggedSession, b: LoggedSession): boolean => {
  const sharedMs =
    Math.min(endOf(a), endOf(b)) - Math.max(a.startAt, b.startAt);
  return (
    sharedMs / 1000 > Math.min(a.durationSec, b.durationSec) / 2 &&
    (ratio(a.durationSec, b.durationSec) >= 0.5 ||
      ratio(a.distanceM ?? 0, b.distanceM ?? 0) >= 0.9)
  );
};

export const isSameSession = (
  newcomer: Newcomer,
  logged: LoggedSession,
): boolean => {
  const asLong = Math.abs(newcomer.durationSec - logged.durationSec) < 60;
  if (!newcomer.timed) {
    const discipline = newcomer.discipline ?? logged.discipline;
    return (
      asLong &&
      newcomer.day === logged.day &&
      (logged.recorded || discipline === (logged.discipline ?? discipline))
    );
  }
  return newcomer.recorded || logged.recorded
    ? coincide(newcomer, logged)
    : asLong &&
        Math.abs(newcomer.startAt - logged.startAt) < millisecondsInMinute;
};

/**
 * Gives a function that finds the logged session which a newcomer repeats.
 * Each is found once only, so two like rows against one session leave one new.
 */
export const twinFinder = <Logged extends LoggedSession>(
  log: Logged[],
): ((newcomer: Newcomer) => Logged | null) => {
  const unclaimed = log
    .map(session => ({t: session.startAt, session}))
    .sort((a, b) => a.t - b.t);
  return newcomer => {
    let nearest = {index: -1, apartMs: Infinity};
    const end = indexAt(unclaimed, newcomer.startAt + millisecondsInDay);
    let index = indexAt(unclaimed, newcomer.startAt - millisecondsInDay);
    for (; index < end && nearest.apartMs > 0; index += 1) {
      const {session} = unclaimed[index];
      const apartMs =
        Math.abs(session.startAt - newcomer.startAt) +
        Math.abs(endOf(session) - endOf(newcomer));
      if (apartMs < nearest.apartMs && isSameSession(newcomer, session)) {
        nearest = {index, apartMs};
      }
    }
    return nearest.index < 0
      ? null
      : unclaimed.splice(nearest.index, 1)[0].session;
  };
};
