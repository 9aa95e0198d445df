import type {SessionStart} from '../../training/days';
import {ascends} from '../../training/records/fields';
import {isPulse} from '../../training/ride/heart';
import type {Samples} from '../../training/samples';
import {showNumber} from '../../training/typedNumbers';
import {damaged} from '../refusals';
import {EARLIEST_AT, inOrder} from './mendReadings';
import type {Take} from './Take';
import {numberIn, timeIn} from './walkXml';
import type {Fields} from './walkXml';

/**
 * GPX has a place only for what was measured at a position. This element holds
 * the rest: every pulse, the exact pauses, the finish, and distance without GPS.
 * Its lists have entries such as `12:140`, each led by seconds since the start.
 */
export const ownExtension = (
  {startAt, utcOffsetMin}: SessionStart,
  {finishT, pauses, track, heart}: Samples,
): string => {
  const parts = {
    start: [new Date(startAt).toISOString()],
    offset: [utcOffsetMin],
    finish: [finishT],
    points: [track.filter(point => point.lat !== null).length],
    pauses: pauses.map(({fromT, toT}) => `${fromT}:${toT}`),
    heart: heart.map(({t, bpm}) => `${t}:${bpm}`),
    steps: track.map(
      ({t, distanceM, speedKmh}) =>
        `${t}:${showNumber(distanceM)}:${showNumber(speedKmh)}`,
    ),
  };
  const lines = Object.entries(parts).map(
    ([name, list]) => `<cl:${name}>${list.join(' ')}</cl:${name}>\n`,
  );
  return `<cl:CanterlineRide>\n${lines.join('')}</cl:CanterlineRide>`;
};

const unreadable = (): Error =>
  damaged('its pauses, distances or heart rates cannot be read');

const PAIR = /^\d+:\d+$/;
const STEP = /^\d+(:\d+(\.\d+)?){2}$/;

const entriesIn = (list: string | undefined, shape: RegExp): number[][] =>
  (list?.split(/\s+/) ?? []).map(entry => {
    if (!shape.test(entry)) {
      throw unreadable();
    }
    return entry.split(':').map(Number);
  });

const neverFalls = (values: number[]): boolean =>
  values.every((value, index) => value >= (values[index - 1] ?? 0));

const isSound = ({finishT, pauses, track, heart}: Samples): boolean =>
  Number.isInteger(finishT) &&
  neverFalls([...pauses.flatMap(({fromT, toT}) => [fromT, toT]), finishT]) &&
  neverFalls([...track.map(({t}) => t), finishT]) &&
  neverFalls(track.map(({distanceM}) => distanceM)) &&
  ascends(heart.map(({t}) => t)) &&
  heart.every(({bpm}) => isPulse(bpm));

/** Once another program has added, removed or retimed points, the extension no longer holds. */
export const withOwnExtension = (take: Take, fields: Fields | null): Take => {
  if (!fields || numberIn(fields.points) !== take.readings.length) {
    return take;
  }
  const startAt = timeIn(fields.start);
  const places = new Map(
    inOrder(take.readings).map(point => [point.at, point]),
  );
  const samples: Samples = {
    finishT: Number(fields.finish),
    pauses: entriesIn(fields.pauses, PAIR).map(([fromT, toT]) => ({
      fromT,
      toT,
    })),
    heart: entriesIn(fields.heart, PAIR).map(([t, bpm]) => ({t, bpm})),
    track: entriesIn(fields.steps, STEP).map(([t, distanceM, speedKmh]) => {
      const {
        lat = null,
        lon = null,
        accuracyM = null,
      } = places.get(startAt + t * 1000) ?? {};
      places.delete(startAt + t * 1000);
      return {t, lat, lon, speedKmh, accuracyM, distanceM};
    }),
  };
  if (!(startAt >= EARLIEST_AT) || !isSound(samples)) {
    throw unreadable();
  }
  const utcOffsetMin = numberIn(fields.offset);
  return places.size > 0
    ? take
    : {...take, utcOffsetMin, kept: {startAt, samples}};
};
