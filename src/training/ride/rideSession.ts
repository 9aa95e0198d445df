import {startingAt} from '../days';
import {NO_REMARKS, typedFigures} from '../records/session';
import type {Figures, Session} from '../records/session';
import type {Samples} from '../samples';
import {distanceOf, figuresOf} from './figuresOf';
import type {Ride} from './ride';
import type {Span} from './ridingTime';
import {keptSpan, trimmed} from './trim';

export type Measured = {session: Session; samples: Samples};

type Unmeasured = Omit<Session, keyof Figures | 'day'> &
  Pick<Session, 'distanceM'>;

/** A session cut down to a span of its samples. Its start and figures follow, but a typed distance stays unless some of the way is cut. */
export const trimmedSession = (
  session: Unmeasured,
  whole: Samples,
  span: Span,
): Measured => {
  const samples = trimmed(whole, span);
  const start = startingAt(
    session.startAt + keptSpan(whole, span).fromT * 1000,
    session.utcOffsetMin,
  );
  const figures = figuresOf(samples);
  const typedM =
    figures.distanceM === distanceOf(whole) ? session.distanceM : null;
  const {distanceM, avgSpeedKmh} = typedFigures(
    figures.durationSec,
    typedM ?? figures.distanceM,
  );
  return {
    session: {...session, ...start, ...figures, distanceM, avgSpeedKmh},
    samples,
  };
};

/** A finished ride as the session that Review starts from. */
export const rideSession = (
  {id, startAt, utcOffsetMin, trim}: Ride,
  whole: Samples,
  chosen: Pick<Session, 'horseId' | 'ownerId' | 'discipline'>,
): Measured =>
  trimmedSession(
    {
      ...chosen,
      id,
      startAt,
      utcOffsetMin,
      source: 'gps',
      distanceM: null,
      ...NO_REMARKS,
      samplesRevision: null,
      updatedAt: startAt,
    },
    whole,
    trim ?? {fromT: 0, toT: whole.finishT},
  );
