import type {RecorderServices} from '../../src/tasks/recorder/recorder';
import {steppedClock} from './clocks';
import type {SteppedClock} from './clocks';
import {replayLocation} from './location';
import type {ReplayLocation} from './location';
import {memoryPreferences} from './preferences';
import {simulatedSensor} from './sensor';
import type {SimulatedSensor} from './sensor';

type SteppedRig = RecorderServices & {
  rideClock: SteppedClock;
  location: ReplayLocation;
  sensor: SimulatedSensor;
  vibrations: number[][];
  /** Why the app is being kept running now. */
  runningFor: string[];
};

/** All that a recorder needs, with no screen and on a clock that is stepped by hand. */
export const steppedRig = (now: number): SteppedRig => {
  const rideClock = steppedClock(now);
  const vibrations: number[][] = [];
  const runningFor: string[] = [];
  return {
    rideClock,
    location: replayLocation(rideClock),
    sensor: simulatedSensor(rideClock),
    preferences: memoryPreferences(),
    phone: {
      vibrate: pattern => vibrations.push(pattern),
      keepRunning: reason => {
        runningFor.push(reason);
        return () => runningFor.splice(runningFor.indexOf(reason), 1);
      },
    },
    vibrations,
    runningFor,
  };
};
