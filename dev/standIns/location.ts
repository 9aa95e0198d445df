import type {Clock} from '../../src/device/Clock';
import type {Fix, Location, LocationAccess} from '../../src/device/Location';
import type {Reading, Recording} from '../../src/training/recording';

export type ReplayLocation = Location & {
  /** Each watch plays the route from its start. With none, fixes come only from `send`. */
  setRoute(route: Recording | null): void;
  /** Anything but `granted` withdraws access from those who watch. */
  setAccess(access: LocationAccess): void;
  /** What the rider will answer to the system's question. */
  setAnswer(answer: LocationAccess): void;
  send(fix: Fix): void;
  /** Where the newest watch is in the route. Null while nothing is playing. */
  playhead(): Playhead | null;
};

type Playhead = {reading: Reading; ageMs: number; ended: boolean};

type Watch = {
  onFix: (fix: Fix) => void;
  onLost: (access: LocationAccess) => void;
  since: number;
  played: number;
};

export const replayLocation = (clock: Clock): ReplayLocation => {
  let watches: Watch[] = [];
  let readings: Reading[] = [];
  let access: LocationAccess = 'granted';
  let answer: LocationAccess = 'granted';

  const ageOf = (reading: Reading, watch: Watch): number =>
    clock.steady() - watch.since - (reading.at - readings[0].at);

  const play = (watch: Watch): void => {
    while (watch.played < readings.length) {
      const reading = readings[watch.played];
      const age = ageOf(reading, watch);
      if (age < 0) {
        return;
      }
      watch.played += 1;
      const {lat, lon, accuracyM} = reading;
      if (access === 'granted' && lat !== null && lon !== null) {
        watch.onFix({at: clock.now() - age, lat, lon, accuracyM});
      }
    }
  };

  return {
    access: async () => access,
    askAccess: async () => (access = access === 'askable' ? answer : access),
    watch: (onFix, onLost) => {
      const watch = {onFix, onLost, since: clock.steady(), played: 0};
      watches = [...watches, watch];
      if (access !== 'granted') {
        onLost(access);
      }
      const stop = clock.every(1000, () => play(watch));
      return () => {
        stop();
        watches = watches.filter(other => other !== watch);
      };
    },
    setRoute: route => {
      readings = route?.segments.flat() ?? [];
      watches.forEach(watch =>
        Object.assign(watch, {since: clock.steady(), played: 0}),
      );
    },
    setAccess: next => {
      access = next;
      if (next !== 'granted') {
        watches.forEach(watch => watch.onLost(next));
      }
    },
    setAnswer: next => {
      answer = next;
    },
    send: fix => watches.forEach(watch => watch.onFix(fix)),
    playhead: () => {
      const watch = watches.at(-1);
      if (!watch || watch.played === 0) {
        return null;
      }
      const reading = readings[watch.played - 1];
      const ended = watch.played === readings.length;
      return {reading, ageMs: ageOf(reading, watch), ended};
    },
  };
};
