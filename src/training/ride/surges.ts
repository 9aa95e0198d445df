import {isPlaced} from '../map/trail';
import type {TrackPoint} from '../samples';
import {bendBetween, CANTER_KMH, stepBetween} from './steps';

/** A speed is held when the steps around it keep this share of it for this long. */
const HELD = {share: 0.83, seconds: 10};
/** While a receiver shows that it is still settling, a speed must be held for longer. */
const SETTLING = {withinSec: 60, heldSec: 20, dipKmh: 8};
/** At a walk the receiver's noise alone looks rough. */
const FASTEST_WALK_KMH = 8;
/** How far a horse's gain per second changes from one step to the next, as a share of the speed that it reaches. */
const SHARPEST_LURCH = 0.3;
/** What a galloping horse gains sideways in a second. */
const SHARPEST_SWERVE_KMH = 5;

/** A step, with what it gained each second on the one before: along the way, and sideways. */
type Move = {kmh: number; seconds: number; gain: number; swerve: number};

const moveTo = (track: readonly TrackPoint[], index: number): Move => {
  const before: TrackPoint | undefined = track[index - 2];
  const from = track[index - 1];
  const to = track[index];
  const seconds = to.t - from.t;
  const apartSec = before ? (to.t - before.t) / 2 : seconds;
  const bend =
    before && isPlaced(before) && isPlaced(from) && isPlaced(to)
      ? bendBetween(stepBetween(before, from), stepBetween(from, to))
      : 0;
  return {
    kmh: to.speedKmh,
    seconds,
    gain: (to.speedKmh - from.speedKmh) / apartSec,
    swerve:
      (Math.abs(bend) * Math.sqrt(from.speedKmh * to.speedKmh)) / apartSec,
  };
};

/** The steps to each side of one that, at 2 s each, lie within so many seconds of its middle. */
const reachOf = (seconds: number): number => seconds / 2 - 1;
const REACH = reachOf(HELD.seconds);

const movesAround = (
  track: readonly TrackPoint[],
  index: number,
  reach: number,
): Move[] => {
  const last = Math.min(track.length - 1, Math.max(index, reach + 1) + reach);
  const first = Math.max(1, last - 2 * reach);
  return Array.from({length: last + 1 - first}, (_, step) =>
    moveTo(track, first + step),
  );
};

/** Answers for nearly every point of a ride, without building its moves. */
const isHeld = (
  track: readonly TrackPoint[],
  index: number,
  kmh: number,
): boolean => {
  const least = kmh * HELD.share;
  const first = index > REACH ? index - REACH : 1;
  const end = Math.min(index + REACH + 1, track.length);
  let left = HELD.seconds;
  let lastT = track[first - 1].t;
  for (let at = first; at < end && left > 0; at += 1) {
    const {t, speedKmh} = track[at];
    left -= speedKmh >= least ? t - lastT : 0;
    lastT = t;
  }
  return left <= 0;
};

/** The speed itself if the moves hold it for so long, and otherwise the highest that they keep up. */
const heldFor = (seconds: number, moves: Move[], kmh: number): number => {
  let left = seconds;
  const slowest = [...moves]
    .sort((a, b) => b.kmh - a.kmh)
    .find(move => (left -= move.seconds) <= 0);
  return slowest && slowest.kmh < kmh * HELD.share ? slowest.kmh : kmh;
};

const isRough = (moves: Move[], kmh: number): boolean =>
  moves.some(
    ({gain, swerve}, index) =>
      index > 0 &&
      (Math.abs(gain - moves[index - 1].gain) > kmh * SHARPEST_LURCH ||
        (kmh > CANTER_KMH && swerve > SHARPEST_SWERVE_KMH)),
  );

const seesaws = (moves: Move[]): boolean =>
  moves
    .slice(2)
    .some(
      ({kmh}, index) =>
        Math.min(moves[index].kmh, kmh) - moves[index + 1].kmh >
        SETTLING.dipKmh,
    );

/** A gallop that comes from nowhere at the first fix, and does not run smoothly after that either. */
const boltsAtStart = (
  track: readonly TrackPoint[],
  moves: Move[],
  kmh: number,
): boolean =>
  track[1].speedKmh - track[0].speedKmh > CANTER_KMH &&
  isRough(moves.slice(1), kmh);

/**
 * The speed at a point, less any surge: a receiver that slides to a new place
 * over several fixes. A horse's short burst is smooth and straight, so a speed
 * is lowered only where it is both brief and rough.
 */
export const withoutSurge = (
  track: readonly TrackPoint[],
  index: number,
  kmh: number,
): number => {
  if (kmh <= FASTEST_WALK_KMH || track.length < 2) {
    return kmh;
  }
  if (track[index].t - track[0].t < SETTLING.withinSec) {
    const reach = reachOf(SETTLING.heldSec);
    const moves = movesAround(track, index, reach);
    const held = heldFor(SETTLING.heldSec, moves, kmh);
    if (
      held < kmh &&
      (seesaws(moves) || (index <= reach && boltsAtStart(track, moves, kmh)))
    ) {
      return held;
    }
  }
  if (isHeld(track, index, kmh)) {
    return kmh;
  }
  const moves = movesAround(track, index, REACH);
  return isRough(moves, kmh) ? heldFor(HELD.seconds, moves, kmh) : kmh;
};
