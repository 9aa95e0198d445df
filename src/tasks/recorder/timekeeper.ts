import type {Clock} from '../../device/Clock';

/** The two clocks are never read at quite the same moment. */
const SLACK_MS = 1000;
/** A phone that is kept awake may still doze between readings, but not for this long. */
const LONGEST_DOZE_MS = 30_000;

type RideTime = {
  /** Real seconds since the start. */
  t: number;
  /** The start by the phone's clock as that is set now. */
  startAt: number;
};

/**
 * Keeps a ride's time by the steady clock. When the phone's clock parts from
 * it, either that was set, which moves the start and no figure, or the phone
 * slept and the steady clock stood still, which counts.
 */
export const timekeeper = (
  clock: Clock,
  known: RideTime,
  isKeptAwake: () => boolean,
): (() => RideTime) => {
  let {startAt} = known;
  let origin = clock.steady() - Math.max(known.t * 1000, clock.now() - startAt);
  return () => {
    const steady = clock.steady();
    const ahead = Math.round(clock.now() - startAt - (steady - origin));
    if (ahead < -SLACK_MS || (ahead > LONGEST_DOZE_MS && isKeptAwake())) {
      startAt += ahead;
    } else if (ahead > SLACK_MS) {
      origin -= ahead;
    }
    return {t: (steady - origin) / 1000, startAt};
  };
};
