import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {PlainError} from '../../training/PlainError';
import {MIN_DURATION_SEC} from '../../training/records/session';
import type {FileContent} from '../fileContent';
import type {Progress} from '../Progress';
import {readFit} from './readFit';
import {readGpx} from './readGpx';
import {readTcx} from './readTcx';
import {ridesOf} from './ridesOf';
import type {FileRide, Take} from './Take';

const takesIn = (
  {kind, bytes}: FileContent,
  progress: Progress,
): Promise<Take[]> => {
  switch (kind) {
    case 'fit':
      return readFit(bytes);
    case 'gpx':
      return readGpx(legacyHookDecode(bytes), progress);
    case 'tcx':
      return readTcx(legacyHookDecode(bytes), progress);
    case 'csv':
      throw new PlainError('This is not a GPX, TCX or FIT file.');
  }
};

const isScrap = ({recording}: FileRide): boolean =>
  recording.segments.reduce(
    (ms, segment) => ms + segment[segment.length - 1].at - segment[0].at,
    0,
  ) <
  MIN_DURATION_SEC * 1000;

/** At least one ride. False starts and stray points beside a real ride are left out. */
export const readRides = async (
  content: FileContent,
  progress: Progress,
): Promise<FileRide[]> => {
  const takes = await takesIn(content, progress);
  const all = takes.flatMap(ridesOf);
  if (all.length === 0) {
    throw new PlainError(
      takes.some(take => take.readings.length > 0)
        ? 'This ride has no real times: the clock of the device was not set.'
        : 'This file is empty: it has no points with times.',
    );
  }
  const rides = all.filter(ride => !isScrap(ride));
  return rides.length > 0 ? rides : [all[0]];
};
