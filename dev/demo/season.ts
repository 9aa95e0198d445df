import {addMinutes, getISODay} from 'date-fns';
import {randomUUID} from 'node:crypto';
import {dateOf, dayOf, shiftDay, startingAt} from '../../src/training/days';
import type {Day} from '../../src/training/days';
import {aspectsOf} from '../../src/training/disciplines';
import type {Horse} from '../../src/training/records/horse';
import {typedFigures} from '../../src/training/records/session';
import {figuresOf} from '../../src/training/ride/figuresOf';
import {samplesOf} from '../../src/training/ride/samplesOf';
import {seededChance} from '../routes/chance';
import {withRecovery} from '../routes/withRecovery';
import type {SeededSession} from '../server/documents';
import type {Programme, Work} from './programmes';

/** So many weeks of one horse's programme, ending `now`. */
export type Season = {
  horse: Horse;
  programme: Programme;
  weeks: number;
  /** Its sessions start soon after this hour. */
  hour: number;
  now: number;
  seed: number;
};

type NewRecord = {
  id: string;
  horseId: string;
  ownerId: string;
  updatedAt: number;
};

const MIDDLING: [number, number] = [3.1, 3.7];
/** Three weeks that build, and an easy one. */
const WEEK_LOADS = [0.95, 1.1, 1.25, 0.75];
const MISSED_EVERY_DAYS = 17;
const UNTACKING_MIN = 30;
const SETTLING_SEC: [number, number] = [620, 300];

export const newRecordIn = ({horse, now}: Season): NewRecord => ({
  id: randomUUID(),
  horseId: horse.id,
  ownerId: horse.ownerId,
  updatedAt: now,
});

export const workOn = ({programme}: Season, day: Day): Work | null =>
  programme.week[getISODay(dateOf(day)) - 1];

const sessionOf = (
  season: Season,
  work: Work,
  day: Day,
  dayNumber: number,
): SeededSession => {
  const {programme, weeks} = season;
  const seed = season.seed * 1000 + dayNumber;
  const chance = seededChance(seed);
  const reached = (
    [from, to]: [number, number],
    lateness: number = 1,
  ): number => from + (to - from) * (dayNumber / (weeks * 7)) ** lateness;
  const scoreNear = (usual: number, highest: number): number =>
    Math.max(1, Math.min(highest, Math.round(usual + chance.normal() * 0.5)));

  const startMin = season.hour * 60 + 5 * Math.round(chance.between(0, 18));
  const startAt = addMinutes(dateOf(day), startMin).getTime();
  const load = WEEK_LOADS[Math.floor(dayNumber / 7) % WEEK_LOADS.length];
  const minutes =
    5 * Math.round((work.minutes * load * chance.between(0.9, 1.1)) / 5);
  const route = work.route?.(minutes, {
    seed,
    v140Kmh: reached(programme.v140Kmh) + chance.normal() * 0.25,
  });
  const samples =
    route && withRecovery(samplesOf(route).samples, reached(SETTLING_SEC));

  return {
    ...newRecordIn(season),
    ...startingAt(startAt),
    updatedAt: addMinutes(startAt, minutes + UNTACKING_MIN).getTime(),
    ...(samples ? figuresOf(samples) : typedFigures(minutes * 60, null)),
    source: samples ? 'gps' : 'manual',
    samples,
    samplesRevision: samples ? randomUUID() : null,
    discipline: work.discipline,
    kind: work.kind,
    effort: scoreNear(work.effort, 10),
    ratings: Object.fromEntries(
      aspectsOf(work.discipline).map(aspect => [
        aspect,
        scoreNear(reached(programme.scores[aspect] ?? MIDDLING, 3), 5),
      ]),
    ),
    notes: work.notes[(dayNumber + season.seed) % work.notes.length],
  };
};

/** The horse grows fitter as the weeks pass. Rides get their figures from the app's own code. */
export const sessionsOf = (season: Season): SeededSession[] => {
  const days = season.weeks * 7;
  return Array.from({length: days + 1}, (_, dayNumber) => {
    const day = shiftDay(dayOf(season.now), dayNumber - days);
    const work = workOn(season, day);
    const missed = (dayNumber + season.seed) % MISSED_EVERY_DAYS === 5;
    return work && !missed ? [sessionOf(season, work, day, dayNumber)] : [];
  })
    .flat()
    .filter(({updatedAt}) => updatedAt < season.now);
};
