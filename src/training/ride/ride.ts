import {startingAt} from '../days';
import type {Pause} from '../samples';
import {RECOVERY_SEC} from './recovery';
import {ridingSeconds} from './ridingTime';
import type {Span} from './ridingTime';

export type RidePhase = 'riding' | 'paused' | 'recovery' | 'review';

/** A ride from Start until it is saved or discarded. */
export type Ride = {
  /** Becomes the session's id. */
  id: string;
  horseId: string;
  indoor: boolean;
  /** When it began by the phone's clock as that is set now. */
  startAt: number;
  utcOffsetMin: number;
  phase: RidePhase;
  /** The pauses that have ended. */
  pauses: Pause[];
  /** When the riding last stopped, by Pause or Finish. */
  stoppedT: number;
  /** The part to keep, once the rider has trimmed it. */
  trim: Span | null;
};

export const newRide = (
  chosen: Pick<Ride, 'id' | 'horseId' | 'indoor'>,
  now: number,
): Ride => ({
  ...chosen,
  startAt: Math.round(now),
  utcOffsetMin: startingAt(now).utcOffsetMin,
  phase: 'riding',
  pauses: [],
  stoppedT: 0,
  trim: null,
});

/** When the present stretch of riding began. Null while the ride is stopped. */
export const ridingSince = ({phase, pauses}: Ride): number | null =>
  phase === 'riding' ? (pauses.at(-1)?.toT ?? 0) : null;

export const isFinished = ({phase}: Ride): boolean =>
  phase === 'recovery' || phase === 'review';

/** The riding time up to a second of the ride. */
export const riddenBy = (ride: Ride, t: number): number =>
  ridingSeconds({
    finishT: ride.phase === 'riding' ? t : ride.stoppedT,
    pauses: ride.pauses,
  });

export const paused = (ride: Ride, t: number): Ride =>
  ride.phase === 'riding' ? {...ride, phase: 'paused', stoppedT: t} : ride;

/** After Finish too: the time since then becomes a pause. */
export const resumed = (ride: Ride, t: number): Ride =>
  ride.phase === 'riding'
    ? ride
    : {
        ...ride,
        phase: 'riding',
        pauses:
          t > ride.stoppedT
            ? [...ride.pauses, {fromT: ride.stoppedT, toT: t}]
            : ride.pauses,
        trim: null,
      };

/** Moves on to Review once the recovery has run its time. */
export const passedTo = (ride: Ride, t: number): Ride =>
  ride.phase === 'recovery' && t > ride.stoppedT + RECOVERY_SEC
    ? {...ride, phase: 'review'}
    : ride;

/** In a pause, the work ended when the pause began, so the recovery counts from there. */
export const finished = (ride: Ride, t: number, recovers: boolean): Ride =>
  passedTo({...paused(ride, t), phase: recovers ? 'recovery' : 'review'}, t);
