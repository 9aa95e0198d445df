import type {Progress} from '../Progress';
import {plannedRoute} from '../refusals';
import {blankTake} from './Take';
import type {StatedTotals, Take} from './Take';
import {numberIn, offsetIn, timeIn, walkXml} from './walkXml';
import type {Fields} from './walkXml';

const blankLap = (startAt: number): StatedTotals => ({
  startAt,
  durationSec: 0,
  distanceM: null,
  avgHr: null,
  maxHr: null,
});

/** One take for each activity with all its legs. A new track within a lap follows a pause; a new lap does not. */
export const readTcx = async (
  text: string,
  progress: Progress,
): Promise<Take[]> => {
  const takes: Take[] = [];
  let take = blankTake();
  let lap = blankLap(NaN);
  let courses = 0;
  let inLegs = false;
  let lastInLap: number | null = null;
  let pausedAt: number | null = null;

  const startTake = (): void => {
    take = blankTake();
    takes.push(take);
  };
  const startLap = ({StartTime}: Fields): void => {
    lap = blankLap(timeIn(StartTime));
    take.laps.push(lap);
    take.utcOffsetMin ??= offsetIn(StartTime);
    lastInLap = null;
  };
  const opening = {
    // The format puts these after all single activities.
    MultiSportSession: (): void => {
      inLegs = true;
      startTake();
    },
    Activity: (): void => (inLegs ? undefined : startTake()),
    Course: (): void => {
      take = blankTake();
      courses += 1;
    },
    Lap: startLap,
    Transition: startLap,
    Track: (): void => {
      pausedAt = lastInLap;
    },
  };
  const whole = {
    TotalTimeSeconds: ({totaltimeseconds}: Fields): void => {
      lap.durationSec = numberIn(totaltimeseconds) ?? 0;
    },
    DistanceMeters: ({distancemeters}: Fields): void => {
      lap.distanceM ??= numberIn(distancemeters);
    },
    AverageHeartRateBpm: ({value}: Fields): void => {
      lap.avgHr = numberIn(value);
    },
    MaximumHeartRateBpm: ({value}: Fields): void => {
      lap.maxHr = numberIn(value);
    },
    Trackpoint: (point: Fields): void => {
      const at = timeIn(point.time);
      if (!(at > 0)) {
        return;
      }
      if (pausedAt !== null) {
        take.breaks.push({from: pausedAt, to: at});
      }
      pausedAt = null;
      lastInLap = at;
      take.readings.push({
        at,
        lat: numberIn(point.latitudedegrees),
        lon: numberIn(point.longitudedegrees),
        accuracyM: null,
        bpm: numberIn(point.value ?? point.heartratebpm) || null,
        distanceM: numberIn(point.distancemeters),
      });
    },
  };

  const root = 'TrainingCenterDatabase';
  await walkXml(text, {root, opening, whole}, progress);
  if (takes.length === 0 && courses > 0) {
    throw plannedRoute();
  }
  return takes;
};
