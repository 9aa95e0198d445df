import type {Clock, Stop} from '../../device/Clock';
import type {HeartRateSensor} from '../../device/HeartRateSensor';
import {HEART_GAP_SEC, isPulse} from '../../training/ride/heart';

const RETRY_MS = 5000;
/** An attempt that has neither failed nor brought a reading by then is given up. */
const CONNECTING_MS = 20_000;
const SILENCE_MS = HEART_GAP_SEC * 1000;

type PulseListener = {
  /** Valid readings only. */
  onPulse(bpm: number): void;
  onBattery(percent: number): void;
  /** The readings have stopped. */
  onLost(): void;
};

/**
 * Connects to a strap and keeps trying. A link can die without a word, so one
 * that sends nothing is made anew. One that sends 0 is alive, and is left to
 * find the pulse again.
 */
export const stayConnected = (
  sensor: HeartRateSensor,
  clock: Clock,
  strapId: string,
  {onPulse, onBattery, onLost}: PulseListener,
): Stop => {
  let retryAt = 0;
  let lostAt = Infinity;

  const lose = (): void => {
    if (lostAt !== Infinity) {
      lostAt = Infinity;
      onLost();
    }
  };

  const attempt = (): Stop => {
    const since = clock.steady();
    retryAt = since + CONNECTING_MS;
    return sensor.connect(strapId, {
      onPulse: bpm => {
        retryAt = clock.steady() + SILENCE_MS;
        if (isPulse(bpm)) {
          lostAt = retryAt;
          onPulse(bpm);
        }
      },
      onBattery,
      onDrop: () => {
        retryAt = since + RETRY_MS;
        lose();
      },
    });
  };

  let disconnect = attempt();
  const stopChecks = clock.every(1000, () => {
    if (clock.steady() >= lostAt) {
      lose();
    }
    if (clock.steady() >= retryAt) {
      disconnect();
      disconnect = attempt();
    }
  });

  return () => {
    stopChecks();
    disconnect();
  };
};
