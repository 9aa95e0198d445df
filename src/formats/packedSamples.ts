import {PbfReader, PbfWriter} from 'pbf';
import {asPlainError, PlainError} from '../training/PlainError';
import {STEPS_PER} from '../training/samples';
import type {
  HrSample,
  PackedSamples,
  Samples,
  TrackPoint,
} from '../training/samples';

// docs/data-and-sync.md gives the layout. Any change to it needs a new version.
const VERSION = 1;

/** A wait of this many seconds or more follows its pulse. A shorter one shares its number. */
const LONG_WAIT = 3;
const WAITS = LONG_WAIT + 1;

const DAMAGED = 'The track and heart rate of this session are damaged.';

const packTrack = ({finishT, pauses, track}: Samples): Uint8Array => {
  const {degree, kmh, metre} = STEPS_PER;
  const out = new PbfWriter();
  out.writeVarint(VERSION);
  out.writeVarint(finishT);
  out.writeVarint(pauses.length);
  for (const {fromT, toT} of pauses) {
    out.writeVarint(fromT);
    out.writeVarint(toT);
  }
  out.writeVarint(track.length);
  const writeStep = (from: number, to: number): number => {
    const whole = Math.round(to);
    out.writeSVarint(whole - from);
    return whole;
  };
  let [t, lat, lon, speed, distance] = [0, 0, 0, 0, 0];
  for (let i = 0; i < track.length; i += 1) {
    const point = track[i];
    const accuracy =
      point.accuracyM === null ? 0 : Math.round(point.accuracyM) + 1;
    if (point.lat === null || point.lon === null) {
      out.writeVarint(accuracy * 2);
    } else {
      out.writeVarint(accuracy * 2 + 1);
      lat = writeStep(lat, point.lat * degree);
      lon = writeStep(lon, point.lon * degree);
    }
    t = writeStep(t, point.t);
    speed = writeStep(speed, point.speedKmh * kmh);
    distance = writeStep(distance, point.distanceM * metre);
  }
  return out.finish().slice();
};

const packHeart = (heart: HrSample[]): Uint8Array => {
  const out = new PbfWriter();
  out.writeVarint(VERSION);
  out.writeVarint(heart.length);
  let last: HrSample = {t: 0, bpm: 0};
  for (let i = 0; i < heart.length; i += 1) {
    const wait = heart[i].t - last.t;
    const short = wait >= 0 && wait < LONG_WAIT;
    out.writeSVarint(
      (heart[i].bpm - last.bpm) * WAITS + (short ? wait : LONG_WAIT),
    );
    if (!short) {
      out.writeSVarint(wait);
    }
    last = heart[i];
  }
  return out.finish().slice();
};

export const packSamples = (samples: Samples): PackedSamples => ({
  track: packTrack(samples),
  heart: packHeart(samples.heart),
});

/** Each item takes a byte at least, so a damaged count cannot ask for much memory. */
const readCount = (from: PbfReader): number => {
  const count = from.readVarint();
  if (count > from.length) {
    throw new PlainError(DAMAGED);
  }
  return count;
};

const readTrack = (from: PbfReader): Omit<Samples, 'heart'> => {
  const {degree, kmh, metre} = STEPS_PER;
  const finishT = from.readVarint();
  const pauses = Array.from({length: readCount(from)}, () => ({
    fromT: from.readVarint(),
    toT: from.readVarint(),
  }));
  const count = readCount(from);
  const track = new Array<TrackPoint>(count);
  let [t, lat, lon, speed, distance] = [0, 0, 0, 0, 0];
  for (let i = 0; i < count; i += 1) {
    const head = from.readVarint();
    const placed = head % 2;
    if (placed) {
      lat += from.readSVarint();
      lon += from.readSVarint();
    }
    t += from.readSVarint();
    speed += from.readSVarint();
    distance += from.readSVarint();
    track[i] = {
      t,
      lat: placed ? lat / degree : null,
      lon: placed ? lon / degree : null,
      speedKmh: speed / kmh,
      accuracyM: head < 2 ? null : (head - placed) / 2 - 1,
      distanceM: distance / metre,
    };
  }
  return {finishT, pauses, track};
};

const readHeart = (from: PbfReader): HrSample[] => {
  const count = readCount(from);
  const heart = new Array<HrSample>(count);
  let [t, bpm] = [0, 0];
  for (let i = 0; i < count; i += 1) {
    const step = from.readSVarint();
    const wait = step < 0 ? LONG_WAIT - ((-1 - step) % WAITS) : step % WAITS;
    bpm += (step - wait) / WAITS;
    t += wait === LONG_WAIT ? from.readSVarint() : wait;
    heart[i] = {t, bpm};
  }
  return heart;
};

const readWhole = <T>(bytes: Uint8Array, read: (from: PbfReader) => T): T => {
  try {
    const from = new PbfReader(bytes);
    if (from.readVarint() !== VERSION) {
      throw new PlainError(
        'This ride was saved by a newer Canterline. Update the app to see it.',
      );
    }
    const result = read(from);
    if (from.pos !== from.length) {
      throw new PlainError(DAMAGED);
    }
    return result;
  } catch (error) {
    throw asPlainError(error, DAMAGED);
  }
};

/** Fails with a `PlainError` on damaged bytes, and on those of a newer app. */
export const unpackSamples = (packed: PackedSamples): Samples => ({
  ...readWhole(packed.track, readTrack),
  heart: readWhole(packed.heart, readHeart),
});
