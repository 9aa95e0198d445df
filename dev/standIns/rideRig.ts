import type {Clock} from '../../src/device/Clock';
import {steadyRoute} from '../routes/routes';
import {settledPulse, STANDING_BPM} from '../routes/withRecovery';
import {fastClock} from './clocks';
import {replayLocation} from './location';
import type {ReplayLocation} from './location';
import {simulatedSensor, STEADY_BPM} from './sensor';
import type {SimulatedSensor} from './sensor';

export type PulseSource = 'steady' | 'route';

type RideRig = {
  rideClock: Clock;
  location: ReplayLocation;
  sensor: SimulatedSensor;
  /** How many times as fast as real time. At the route's end the clock slows to real time until Finish. */
  setSpeed(speed: number): void;
  setPulseSource(source: PulseSource): void;
};

const FRESH_MS = 10_000;

/** The route's own pulse, which settles as a horse's does once the route breaks off. */
const pulseOfRoute = (
  location: ReplayLocation,
  clock: Clock,
): (() => number) => {
  let last = {bpm: STANDING_BPM, at: 0};
  return () => {
    const playhead = location.playhead();
    if (playhead && playhead.ageMs < FRESH_MS) {
      const {bpm} = playhead.reading;
      last = {bpm: bpm || last.bpm, at: clock.steady()};
      return bpm ?? 0;
    }
    return settledPulse(last.bpm, (clock.steady() - last.at) / 1000);
  };
};

/** The clock, GPS and strap of a preview: the 3 km route at 120 bpm, in real time. */
export const rideRig = (): RideRig => {
  let speed = 1;
  const rideClock = fastClock(() => (location.playhead()?.ended ? 1 : speed));
  const location: ReplayLocation = replayLocation(rideClock);
  const sensor = simulatedSensor(rideClock);
  location.setRoute(steadyRoute());
  return {
    rideClock,
    location,
    sensor,
    setSpeed: next => {
      speed = next;
    },
    setPulseSource: source =>
      sensor.setPulse(
        source === 'route'
          ? pulseOfRoute(location, rideClock)
          : () => STEADY_BPM,
      ),
  };
};
