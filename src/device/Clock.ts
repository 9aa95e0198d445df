declare const performance: {now(): number};

/** Ends a subscription or a timer. */
export type Stop = () => void;

/** The time that rides are measured by. Records are stamped with real time, not with this. */
export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
  /** Milliseconds from any origin. Setting the phone's clock does not move it, but sleep may stop it. */
  steady(): number;
  /** Calls `tick` each time `ms` of this clock's time has passed. */
  every(ms: number, tick: () => void): Stop;
}

export const systemClock: Clock = {
  now: Date.now,
  steady: () => performance.now(),
  every: (ms, tick) => {
    const timer = setInterval(tick, ms);
    return () => clearInterval(timer);
  },
};
