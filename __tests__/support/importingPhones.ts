import {fitOf} from '../../dev/files/fitFiles';
import {packSamples, unpackSamples} from '../../src/formats/packedSamples';
import {getPastImports, undoImport} from '../../src/store/imports';
import {saveSession} from '../../src/store/sessions';
import {figuresOf} from '../../src/training/ride/figuresOf';
import {trimmedSession} from '../../src/training/ride/rideSession';
import {importInto, PAUSED_RIDE, picked} from './files';
import {newRider} from './riders';
import {SyncedPhone, syncInTurn} from './SyncedPhone';

export const RIDE_FILE = picked('ride.fit', fitOf(PAUSED_RIDE));

/** Two of its three rows are alike. */
export const LOG_FILE = picked(
  'log.csv',
  'Date,Duration (min),Notes\n2026-08-20,30,Lunge\n2026-08-20,30,Lunge\n2026-08-21,45,\n',
);

export const rideOn = async phone =>
  (await phone.all('session')).find(({source}) => source === 'gps');

export const trimRide = async (phone, toT) => {
  const ride = await rideOn(phone);
  const whole = unpackSamples(await phone.sync.fetchSamples(ride));
  const {session, samples} = trimmedSession(ride, whole, {fromT: 0, toT});
  await phone.write(saveSession, session, packSamples(samples));
};

export const undoLatest = async phone =>
  phone.write(undoImport, (await phone.read(getPastImports))[0].id);

/** Synced phones of one account, which has two horses and no sessions. */
export const importingPhones = async (count = 2) => {
  const rider = await newRider({premium: true, horses: [{}, {}]});
  const [horseId, otherHorseId] = rider.logs.map(({horse}) => horse.id);
  const phones = await Promise.all(
    Array.from({length: count}, () => SyncedPhone.synced(rider)),
  );
  return {
    phones,
    horseId,
    otherHorseId,
    importOn: (phone, files, to = horseId) =>
      importInto(phone.store, files, to),
    /** Syncs them, the first phone first, and gives the log once all have it with its samples. */
    settle: async () => {
      await syncInTurn(...phones, ...phones, ...phones, ...phones);
      const log = await phones[0].all('session');
      for (const phone of phones) {
        expect(await phone.waiting()).toEqual([]);
        expect(await phone.all('session')).toEqual(log);
        for (const ride of log.filter(({source}) => source === 'gps')) {
          const samples = unpackSamples(await phone.sync.fetchSamples(ride));
          expect(ride).toMatchObject(figuresOf(samples));
        }
      }
      return log;
    },
  };
};
