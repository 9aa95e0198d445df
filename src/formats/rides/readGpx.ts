import type {Progress} from '../Progress';
import {plannedRoute} from '../refusals';
import {withOwnExtension} from './gpxExtension';
import {blankTake} from './Take';
import type {Break, Take} from './Take';
import {numberIn, offsetIn, timeIn, walkXml} from './walkXml';
import type {Fields} from './walkXml';

type Span = {first: number; last: number};
type Track = {take: Take; spans: Span[]; extension: Fields | null};

/** Cluetrust's `distance` is a running total. Other apps use the same name for one step. */
const odometerTags = (text: string): [string, string][] => {
  const declared = /xmlns:([\w.-]+)\s*=\s*["'][^"']*cluetrust/.exec(
    text.slice(0, 10_000),
  );
  return [[`${declared?.[1] ?? 'gpxdata'}:distance`, 'odometer']];
};

const breaksBetween = (spans: Span[]): Break[] => {
  const breaks: Break[] = [];
  let reached: number | null = null;
  const timed = spans.filter(span => span.first <= span.last);
  for (const {first, last} of timed.sort((a, b) => a.first - b.first)) {
    if (reached !== null && first > reached) {
      breaks.push({from: reached, to: first});
    }
    reached = Math.max(reached ?? last, last);
  }
  return breaks;
};

/** One take for each track. The time between two segments is a pause. */
export const readGpx = async (
  text: string,
  progress: Progress,
): Promise<Take[]> => {
  const tracks: Track[] = [];
  let track: Track;
  let span: Span;
  let untimed = 0;

  const trkseg = (): void => {
    span = {first: Infinity, last: -Infinity};
    track.spans.push(span);
  };
  const trk = (): void => {
    track = {take: blankTake(), spans: [], extension: null};
    tracks.push(track);
    trkseg();
  };
  const rtept = (): void => {
    untimed += 1;
  };
  const trkpt = (point: Fields): void => {
    const at = timeIn(point.time);
    if (!(at > 0)) {
      return rtept();
    }
    if (track.take.readings.length === 0) {
      track.take.utcOffsetMin = offsetIn(point.time);
    }
    span.first = Math.min(span.first, at);
    span.last = Math.max(span.last, at);
    track.take.readings.push({
      at,
      lat: numberIn(point.lat),
      lon: numberIn(point.lon),
      accuracyM: numberIn(
        point.accuracy_horizontal ?? point.hacc ?? point.accuracy,
      ),
      bpm: numberIn(point.hr ?? point.heartrate ?? point.heartratebpm) || null,
      distanceM: numberIn(point.odometer),
    });
  };
  const CanterlineRide = (fields: Fields): void => {
    track.extension = fields;
  };

  trk();
  await walkXml(
    text,
    {
      root: 'gpx',
      opening: {trk, trkseg, rtept},
      whole: {trkpt, CanterlineRide},
      aliases: odometerTags(text),
    },
    progress,
  );

  const takes = tracks.map(({take, spans, extension}) =>
    withOwnExtension({...take, breaks: breaksBetween(spans)}, extension),
  );
  if (untimed > 0 && takes.every(take => take.readings.length < 2)) {
    throw plannedRoute();
  }
  return takes;
};
