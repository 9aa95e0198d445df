import {simulateRoute} from '../../../dev/routes/simulateRoute';
import {packSamples, unpackSamples} from '../../../src/formats/packedSamples';
import {writeGpx} from '../../../src/formats/rides/writeGpx';
import {undoImport} from '../../../src/store/imports';
import {linkPlan} from '../../../src/store/planChanges';
import {getPlan} from '../../../src/store/plans';
import {saveSession} from '../../../src/store/sessions';
import {figuresOf} from '../../../src/training/ride/figuresOf';
import {trimmedSession} from '../../../src/training/ride/rideSession';
import {samplesOf} from '../../../src/training/ride/samplesOf';
import {closeClients} from '../../support/clients';
import {findIn, importInto, picked} from '../../support/files';
import {aSession} from '../../support/records';
import {newRider} from '../../support/riders';
import {noSignal, SyncedPhone, syncInTurn} from '../../support/SyncedPhone';

afterAll(closeClients);

const LOG = picked('log.csv', 'Date,Minutes\n2026-03-01,45\n2026-03-02,30\n');

const twoPhones = async log => {
  const rider = await newRider({horses: [log]});
  const [one, two] = await Promise.all([rider, rider].map(SyncedPhone.synced));
  return {rider, one, two, ...rider.logs[0]};
};

test('an import that is undone and made again is on the other phone once', async () => {
  const {one, two, horse} = await twoPhones({});
  for (const syncing of [[], [one, two]]) {
    const {importId} = await importInto(one.store, [LOG], horse.id);
    await syncInTurn(...syncing);
    await one.write(undoImport, importId);
  }
  await importInto(one.store, [LOG], horse.id);
  await syncInTurn(one, two);
  await importInto(two.store, [LOG], horse.id);
  expect(await two.all('session')).toHaveLength(2);
  expect(await two.all('session')).toEqual(await one.all('session'));
  expect(await one.waiting()).toEqual([]);
});

test('an import on a phone whose log is still arriving doubles nothing', async () => {
  const {rider, one, horse} = await twoPhones({});
  await importInto(one.store, [LOG], horse.id);
  await one.syncNow();
  const fresh = await SyncedPhone.of(rider);
  await expect(
    fresh.syncNow((name, request) =>
      name === 'listSessions' ? noSignal() : request(),
    ),
  ).rejects.toThrow('No signal.');
  const {files} = await importInto(fresh.store, [LOG], horse.id);
  await fresh.syncNow();
  expect(await fresh.all('session')).toHaveLength(2);
  expect(files[0].refusal).toContain('not finished downloading');
});

test('a trim over midnight reaches the other phone with its plan, and is what that phone exports', async () => {
  const {one, two, horse, plans} = await twoPhones({plans: [{}]});
  const {startAt, samples} = samplesOf(
    simulateRoute([{kmh: 9, seconds: 1500}], {
      startAt: Date.UTC(2026, 8, 14, 23, 58),
    }),
  );
  const ride = aSession({
    horseId: horse.id,
    ownerId: horse.ownerId,
    startAt,
    ...figuresOf(samples),
  });
  await one.write(saveSession, ride, packSamples(samples));
  await syncInTurn(one, two);
  await two.sync.fetchSamples(await two.get('session', ride.id));
  await two.write(linkPlan, plans[0].id, ride.id);
  const kept = trimmedSession(ride, samples, {fromT: 200, toT: 800});
  await one.write(saveSession, kept.session, packSamples(kept.samples));
  await syncInTurn(one, two);

  expect((await two.read(getPlan, plans[0].id)).session).toEqual({
    id: ride.id,
    day: '2026-09-15',
    durationSec: 600,
  });
  const session = await two.get('session', ride.id);
  const pieces = writeGpx(
    'Ride',
    session,
    unpackSamples(await two.sync.fetchSamples(session)),
  );
  const [{start, figures}] = (
    await findIn([...pieces].map(({text}) => text).join(''))
  ).sessions;
  expect(session).toMatchObject({...start, ...figures});
});
