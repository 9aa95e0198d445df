import type {Clock} from '../../src/device/Clock';

export type SteppedClock = Clock & {
  /** Lets time pass, and runs each timer at its own moment on the way. */
  advance(ms: number): void;
  /** Sets the phone's clock, with no time passing. */
  setNow(now: number): void;
};

type Timer = {due: number; ms: number; tick: () => void};

/** A clock that moves only when told to. */
export const steppedClock = (startAt: number): SteppedClock => {
  const timers = new Set<Timer>();
  let steady = 0;
  let origin = startAt;

  const firstDue = (by: number): Timer | undefined => {
    let first: Timer | undefined;
    for (const timer of timers) {
      if (timer.due <= by && (!first || timer.due < first.due)) {
        first = timer;
      }
    }
    return first;
  };

  return {
    now: () => origin + steady,
    steady: () => steady,
    every: (ms, tick) => {
      const timer = {due: steady + ms, ms, tick};
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },
    advance: ms => {
      const end = steady + ms;
      for (let timer = firstDue(end); timer; timer = firstDue(end)) {
        steady = timer.due;
        timer.due += timer.ms;
        timer.tick();
      }
      steady = end;
    },
    setNow: now => {
      origin = now - steady;
    },
  };
};

const PUMP_MS = 100;

/**
 * A clock that runs `speed()` times as fast as real time. Its date is held to
 * the real one, which the recorder takes for a clock that is being set back, so
 * a fast ride's start moves into the past and it never ends in the future.
 */
export const fastClock = (speed: () => number): Clock => {
  let pumpedAt = Date.now();
  const clock = steppedClock(pumpedAt);
  setInterval(() => {
    const real = Date.now();
    clock.advance(Math.max(0, real - pumpedAt));
    for (let gained = 0; gained < (speed() - 1) * PUMP_MS; gained += PUMP_MS) {
      clock.advance(PUMP_MS);
    }
    clock.setNow(real);
    pumpedAt = real;
  }, PUMP_MS);
  return clock;
};
