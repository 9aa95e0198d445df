import {startingAt} from '../../training/days';
import {PlainError} from '../../training/PlainError';
import {showDate, showDuration} from '../../training/readouts';
import {
  MAX_DISTANCE_M,
  MAX_DURATION_SEC,
  MIN_DURATION_SEC,
  NO_REMARKS,
  typedFigures,
} from '../../training/records/session';
import type {Figures} from '../../training/records/session';
import {figuresOf} from '../../training/ride/figuresOf';
import {addPulse, isPulse} from '../../training/ride/heart';
import {samplesOf} from '../../training/ride/samplesOf';
import type {TimedSamples} from '../../training/ride/samplesOf';
import {isSameSession} from '../../training/sameSession';
import type {HrSample} from '../../training/samples';
import {addFinding, asNewcomer} from '../FoundSession';
import type {Findings, FoundSession} from '../FoundSession';
import {packSamples} from '../packedSamples';
import type {FileRide, StatedTotals} from './Take';

const filtered = ({recording, atRest}: FileRide): TimedSamples => {
  const {startAt, samples} = samplesOf(recording);
  const resting = atRest.flatMap(({at, bpm}) =>
    bpm !== null && at > startAt
      ? [{t: Math.round((at - startAt) / 1000), bpm}]
      : [],
  );
  if (resting.length === 0) {
    return {startAt, samples};
  }
  const heart: HrSample[] = [];
  [...samples.heart, ...resting]
    .sort((a, b) => a.t - b.t)
    .forEach(({t, bpm}) => addPulse(heart, t, bpm));
  return {startAt, samples: {...samples, heart}};
};

const pulseOrNull = (bpm: number | null): number | null =>
  bpm !== null && isPulse(bpm) ? Math.round(bpm) : null;

const completed = (measured: Figures, stated: StatedTotals): Figures => {
  const {distanceM, avgSpeedKmh} = typedFigures(
    measured.durationSec,
    measured.distanceM ?? stated.distanceM,
  );
  const {avgHr, maxHr} = measured.avgHr === null ? stated : measured;
  return {
    ...measured,
    distanceM,
    avgSpeedKmh,
    avgHr: pulseOrNull(avgHr),
    maxHr: pulseOrNull(maxHr) ?? measured.maxHr,
  };
};

const checkLimits = ({durationSec, distanceM}: Figures): void => {
  if (durationSec < MIN_DURATION_SEC || durationSec > MAX_DURATION_SEC) {
    const lasts =
      durationSec < 60 ? `${durationSec} s` : showDuration(durationSec);
    throw new PlainError(
      `This ride lasts ${lasts}. A session lasts from 1 min to 24 h.`,
    );
  }
  if (distanceM !== null && !(distanceM >= 0 && distanceM <= MAX_DISTANCE_M)) {
    throw new PlainError(
      'The distance of this ride is not from 0 to 2,000 km.',
    );
  }
};

const measureRide = (ride: FileRide, now: number): FoundSession => {
  const {startAt, samples} = ride.kept ?? filtered(ride);
  const start = startingAt(startAt, ride.utcOffsetMin ?? undefined);
  if (startAt > now) {
    throw new PlainError(
      `This ride starts in the future, on ${showDate(start.day)}.`,
    );
  }
  const measured = figuresOf(samples);
  const figures = ride.stated ? completed(measured, ride.stated) : measured;
  checkLimits(figures);
  const sampled = samples.track.length + samples.heart.length > 0;
  return {
    start,
    timed: true,
    figures,
    discipline: null,
    remarks: NO_REMARKS,
    samples: sampled ? packSamples(samples) : null,
  };
};

/** Some apps write a ride twice, raw and smoothed. */
const eachOnce = (found: FoundSession[]): FoundSession[] =>
  found
    .sort((a, b) => a.start.startAt - b.start.startAt)
    .filter(
      (ride, index) =>
        index === 0 ||
        !isSameSession(asNewcomer(ride), asNewcomer(found[index - 1])),
    );

/** Gives each ride the figures that the recorder would have given it. */
export const measureRides = (rides: FileRide[], now: number): Findings => {
  const findings: Findings = {sessions: [], problems: []};
  rides.forEach((ride, index) => {
    const label = rides.length > 1 ? `Ride ${index + 1}: ` : '';
    addFinding(findings, label, () => measureRide(ride, now));
  });
  return {...findings, sessions: eachOnce(findings.sessions)};
};
