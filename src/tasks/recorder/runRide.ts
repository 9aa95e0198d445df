import type {LocationAccess} from '../../device/Location';
import {packSamples} from '../../formats/packedSamples';
import {saveSession} from '../../store/sessions';
import type {Query} from '../../store/Store';
import type {RideNotes} from '../../store/unsavedRide';
import {blankHorse} from '../../training/records/horse';
import {addPulse} from '../../training/ride/heart';
import {livePulse} from '../../training/ride/livePulse';
import type {PulseLimits} from '../../training/ride/livePulse';
import {liveTrack} from '../../training/ride/liveTrack';
import {
  finished,
  isFinished,
  passedTo,
  paused,
  resumed,
  riddenBy,
  ridingSince,
} from '../../training/ride/ride';
import type {Ride} from '../../training/ride/ride';
import {observed} from '../Observed';
import {alertsOn} from './alerts';
import {instrumentsOf} from './instruments';
import type {Listening} from './instruments';
import {journalIn} from './journal';
import type {Live, OpenRide, RideKit} from './OpenRide';
import {timekeeper} from './timekeeper';

/** With no readings to store, the time itself is stored this often. */
const ALIVE_EVERY_SEC = 2;

/** Runs a ride from its notes, new or read back, until `onClosed`. */
export const runRide = (
  kit: RideKit,
  {ride: first, aliveT, fixes, heart}: RideNotes,
  onClosed: () => void,
): OpenRide => {
  const {clock, link} = kit;
  const journal = journalIn(kit.store, clock);
  const gps = liveTrack(fixes, first.pauses);
  const readPulse = livePulse(heart);
  const alert = alertsOn(kit.phone);

  let ride = first;
  let t = aliveT;
  let notedT = -Infinity;
  let interrupted = false;
  let closed = false;
  let location: LocationAccess = 'granted';
  let limits: PulseLimits = blankHorse(ride.horseId, 0);

  const listening = (): Listening => {
    if (closed || interrupted || ride.phase === 'review') {
      return 'off';
    }
    return ride.indoor || isFinished(ride) ? 'pulse' : 'pulseAndGps';
  };
  const readTime = timekeeper(
    clock,
    {t, startAt: ride.startAt},
    () =>
      (listening() === 'pulseAndGps' && location === 'granted') ||
      link.state.get().bpm !== null,
  );
  const readLive = (): Live => ({
    ...gps.readAt(t),
    ...readPulse(link.state.get().bpm, ride, limits),
    durationSec: riddenBy(ride, t),
    restedSec: t - ride.stoppedT,
    location,
    interrupted,
  });
  const state = observed(ride);
  const live = observed(readLive());

  /** Brings `t` and the ride up to now, and gives the exact time. */
  const advance = (): number => {
    const {t: exact, startAt} = readTime();
    t = Math.round(exact);
    ride = passedTo(startAt === ride.startAt ? ride : {...ride, startAt}, t);
    return exact;
  };

  const note = (readings?: Partial<RideNotes>): void => {
    notedT = t;
    journal.note({ride, aliveT: t, fixes: [], heart: [], ...readings});
  };

  const publish = (): void => {
    listen(listening());
    if (ride !== state.get() || t - notedT >= ALIVE_EVERY_SEC) {
      note();
    }
    live.set(readLive());
    state.set(ride);
  };

  const listen = instrumentsOf(kit, ride, {
    onSecond: () => {
      advance();
      publish();
      alert(t, live.get().overCeiling, [
        link.state.get().status === 'lost',
        location !== 'granted',
        journal.failing.get(),
        live.get().strayed,
      ]);
    },
    onFix: ({lat, lon, accuracyM}, ageMs) => {
      const fix = {t: advance() - ageMs / 1000, lat, lon, accuracyM};
      if (gps.add(fix, ridingSince(ride))) {
        note({fixes: [fix]});
      }
    },
    onPulse: bpm => {
      advance();
      if (ride.phase !== 'review' && addPulse(heart, t, bpm)) {
        note({heart: heart.slice(-1)});
      }
    },
    onAccess: access => (location = access),
    onLimits: known => (limits = known),
  });

  const change = (next: () => Ride): void => {
    advance();
    ride = next();
    interrupted = false;
    if (ride.phase !== 'riding') {
      gps.endStretch();
    }
    if (isFinished(ride)) {
      location = 'granted';
    }
    publish();
  };

  const hasRecovery = (): boolean =>
    !interrupted &&
    ride.phase !== 'review' &&
    heart.length > 0 &&
    link.state.get().strap !== null;

  const close = async (replacement?: Query<void>): Promise<void> => {
    if (!closed) {
      await journal.close(replacement);
      closed = true;
      listen('off');
      onClosed();
    }
  };

  advance();
  interrupted = ride.phase === 'paused' || ride.phase === 'review';
  publish();
  return {
    horseId: ride.horseId,
    state,
    live,
    storageFull: journal.failing,
    pause: () => change(() => paused(ride, t)),
    resume: () => change(() => resumed(ride, t)),
    finish: () => change(() => finished(ride, t, hasRecovery())),
    skipRecovery: () => change(() => finished(ride, t, false)),
    trim: trim => {
      ride = {...ride, trim};
      publish();
    },
    samples: () => ({
      finishT: ride.stoppedT,
      pauses: ride.pauses,
      track: [...live.get().track],
      heart: [...heart],
    }),
    save: (session, samples) =>
      close(db => saveSession(db, session, packSamples(samples))),
    discard: () => close(),
  };
};
