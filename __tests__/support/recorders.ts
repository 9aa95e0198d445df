import {memorySqlFile} from '../../dev/node/sqlFiles';
import {steadyRoute} from '../../dev/routes/routes';
import {STRAPS} from '../../dev/standIns/sensor';
import {steppedRig} from '../../dev/standIns/steppedRig';
import {saveHorse} from '../../src/store/horses';
import {openStore} from '../../src/store/sqlite/openStore';
import {openRecorder} from '../../src/tasks/recorder/recorder';
import {rideSession} from '../../src/training/ride/rideSession';
import {aHorse} from './records';
import {settled} from './waiting';

export const START = Date.UTC(2026, 8, 12, 8);

/** A real SQLite file on a disk that can fill up, or lose its app after so many statements. */
const onDisk = (file, disk) => ({
  ...file,
  execute: async (sql, params) => {
    disk.statementsLeft -= 1;
    if (disk.statementsLeft < 0) {
      return new Promise(() => undefined);
    }
    if (disk.full && sql === 'commit') {
      throw new Error('database or disk is full');
    }
    return file.execute(sql, params);
  },
  executeRaw: (sql, params) => file.executeRaw(sql, params),
});

const launch = async (file, rig) => {
  const disk = {full: false, statementsLeft: Infinity};
  const store = await openStore(async () => onDisk(file, disk), 'rider');
  const recorder = await openRecorder(store, rig);
  await settled();
  return {
    ...rig,
    disk,
    store,
    recorder,
    start: ({indoor = false} = {}) => recorder.start('storm', indoor),
    pass: async seconds => {
      for (let second = 0; second < seconds; second += 1) {
        rig.rideClock.advance(1000);
        await settled();
      }
    },
    /** Ends the app where it stands, and opens it again so much later. */
    reopenAfter: async seconds => {
      disk.statementsLeft = 0;
      await settled();
      await file.execute('rollback').catch(() => undefined);
      const next = steppedRig(rig.rideClock.now() + seconds * 1000);
      next.location.setRoute(steadyRoute({seed: 2}));
      return launch(file, {...next, preferences: rig.preferences});
    },
  };
};

/** The real recorder and store, with the horse "storm", on stand-ins that play the 3 km route at 120 bpm. */
export const recordingPhone = async ({
  horse = {},
  route = steadyRoute(),
  paired = true,
} = {}) => {
  const rig = steppedRig(START);
  rig.location.setRoute(route);
  const phone = await launch(await memorySqlFile('rides'), rig);
  await phone.store.write(db => saveHorse(db, aHorse(horse)));
  if (paired) {
    await phone.recorder.linkOf('storm').choose(STRAPS[0]);
  }
  return phone;
};

/** The session and samples that Review would show. */
export const reviewOf = ride =>
  rideSession(ride.state.get(), ride.samples(), {
    horseId: 'storm',
    ownerId: 'rider',
    discipline: 'hacking',
  });
