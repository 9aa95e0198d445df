import {z} from 'zod';
import {ASPECTS, aspectsOf, DISCIPLINES, WORK_KINDS} from '../disciplines';
import type {Aspect} from '../disciplines';
import {
  bpm,
  day,
  id,
  instant,
  MAX_BPM,
  MIN_BPM,
  textUpTo,
  underHorse,
} from './fields';

export const MIN_DURATION_SEC = 60;
export const MAX_DURATION_SEC = 24 * 3600;
export const MAX_DISTANCE_M = 2_000_000;
export const MAX_NOTES_LENGTH = 1000;

/** The world's clocks run from 12 h behind UTC to 14 h ahead. */
const OFFSETS_MIN = {least: -720, most: 840};

export const isUtcOffset = (minutes: number): boolean =>
  minutes >= OFFSETS_MIN.least && minutes <= OFFSETS_MIN.most;

const DURATION_RANGE = 'A session lasts from 1 min to 24 h.';
const DISTANCE_RANGE = 'Enter a distance from 0 to 2,000 km (1,242 mi).';
const EFFORT_RANGE = 'Effort is a whole number from 1 to 10.';

const amount = z.number().nonnegative();

const ratingsSchema = z.partialRecord(z.enum(ASPECTS), z.int().min(1).max(5));
export type Ratings = z.infer<typeof ratingsSchema>;

/** Riding time at each pulse: `seconds[i]` was spent at `lowestBpm + i`. Zones derive from it. */
const bpmSecondsSchema = z.object({
  lowestBpm: bpm,
  seconds: z.array(z.int().nonnegative()).max(MAX_BPM - MIN_BPM + 1),
});
export type BpmSeconds = z.infer<typeof bpmSecondsSchema>;

/** The pulse at Finish and after 1, 2 and 5 minutes. After 10 it is `recoveryHr`. */
const recoverySchema = z.object({
  atFinish: bpm.nullable(),
  after1: bpm.nullable(),
  after2: bpm.nullable(),
  after5: bpm.nullable(),
});
export type Recovery = z.infer<typeof recoverySchema>;

/** What samples give, kept with the session so that lists and Insights read no samples. */
export const figuresSchema = z.object({
  durationSec: z
    .int(DURATION_RANGE)
    .min(MIN_DURATION_SEC, DURATION_RANGE)
    .max(MAX_DURATION_SEC, DURATION_RANGE),
  distanceM: z
    .number(DISTANCE_RANGE)
    .min(0, DISTANCE_RANGE)
    .max(MAX_DISTANCE_M, DISTANCE_RANGE)
    .nullable(),
  avgSpeedKmh: amount.nullable(),
  maxSpeedKmh: amount.nullable(),
  avgHr: bpm.nullable(),
  maxHr: bpm.nullable(),
  bpmSeconds: bpmSecondsSchema.nullable(),
  recoveryHr: bpm.nullable(),
  recovery: recoverySchema.nullable(),
  v140Kmh: amount.nullable(),
  v200Kmh: amount.nullable(),
});
export type Figures = z.infer<typeof figuresSchema>;

export const sessionSchema = figuresSchema
  .extend({
    ...underHorse,
    source: z.enum(['manual', 'gps']),
    discipline: z.enum(DISCIPLINES, 'Choose a discipline.'),
    kind: z.enum(WORK_KINDS).nullable(),
    startAt: instant,
    /** The local date of the start. The session belongs to it wherever it is read. */
    day,
    /** How far the rider's clock was ahead of UTC at the start. */
    utcOffsetMin: z.int().min(OFFSETS_MIN.least).max(OFFSETS_MIN.most),
    effort: z
      .int(EFFORT_RANGE)
      .min(1, EFFORT_RANGE)
      .max(10, EFFORT_RANGE)
      .nullable(),
    ratings: ratingsSchema,
    notes: textUpTo(MAX_NOTES_LENGTH),
    /** Changes with the samples, as on a trim. Null without samples. */
    samplesRevision: id.nullable(),
  })
  .refine(
    ({ratings, discipline}) =>
      (Object.keys(ratings) as Aspect[]).every(aspect =>
        aspectsOf(discipline).includes(aspect),
      ),
    {path: ['ratings'], error: 'A rating belongs to another discipline.'},
  );
export type Session = z.infer<typeof sessionSchema>;

/** The figures of a session that has a duration, perhaps a distance, and no samples. */
export const typedFigures = (
  durationSec: number,
  distanceM: number | null,
): Figures => ({
  durationSec,
  distanceM,
  avgSpeedKmh:
    distanceM === null || durationSec === 0
      ? null
      : (distanceM / durationSec) * 3.6,
  maxSpeedKmh: null,
  avgHr: null,
  maxHr: null,
  bpmSeconds: null,
  recoveryHr: null,
  recovery: null,
  v140Kmh: null,
  v200Kmh: null,
});

/** What only the rider can say of a session. */
export type Remarks = Pick<Session, 'kind' | 'effort' | 'ratings' | 'notes'>;

export const NO_REMARKS: Remarks = {
  kind: null,
  effort: null,
  ratings: {},
  notes: '',
};
