import fc from 'fast-check';
import {unpackSamples} from '../../../src/formats/packedSamples';
import {saveHorse} from '../../../src/store/horses';
import {saveProfile} from '../../../src/store/profile';
import {photos} from '../../../src/store/schema/records';
import {deleteSessions, saveSession} from '../../../src/store/sessions';
import {closeClients} from '../../support/clients';
import {aGoal, aPlan, aSession} from '../../support/records';
import {newRider} from '../../support/riders';
import {
  noSignal,
  samplesOf,
  SyncedPhone,
  syncInTurn,
} from '../../support/SyncedPhone';

const SCHEDULES = Number(process.env.CANTERLINE_SCHEDULES ?? 5);
const YEAR_MS = 365 * 24 * 3600_000;
const TYPES = ['profile', 'horse', 'session', 'goal', 'plan'];

const onSession = act => async (run, phone, n) => {
  const known = new Set((await phone.all('session')).map(({id}) => id));
  const ids = run.saved.filter(id => known.has(id));
  if (ids.length > 0) {
    await act(run, phone, await phone.get('session', ids[n % ids.length]), n);
  }
};

/** A sync in which `mishap` takes the place of one request, and of each after it. */
const syncUntil = (phone, requests, mishap) => {
  let left = requests;
  const network = (_, request) => (left-- > 0 ? request() : mishap(request));
  return phone
    .syncNow(network)
    .catch(error => expect(error.message).toBe('No signal.'));
};

const lostReply = request => request().then(noSignal, noSignal);

const STEPS = {
  log: async (run, phone, n) => {
    const session = aSession({...run.under, durationSec: 600 + n});
    run.saved.push(session.id);
    await phone.write(
      saveSession,
      session,
      n % 2 ? samplesOf(600 + n) : undefined,
    );
  },
  edit: onSession((_, phone, session, n) =>
    phone.write(saveSession, {
      ...session,
      notes: `Note ${n}`,
      ratings: n % 2 ? {rhythm: 3} : {},
    }),
  ),
  trim: onSession((_, phone, session, n) =>
    phone.write(
      saveSession,
      {...session, durationSec: 60 + n},
      samplesOf(60 + n),
    ),
  ),
  delete: onSession((run, phone, session) => {
    run.deleted.add(session.id);
    return phone.write(deleteSessions, [session]);
  }),
  fulfilPlan: onSession((run, phone, {id}) =>
    phone.add('plan', aPlan({...run.under, status: 'done', sessionId: id})),
  ),
  setGoal: (run, phone) => phone.add('goal', aGoal(run.under)),
  editHorse: async (run, phone, n) => {
    const horse = {
      ...(await phone.get('horse', run.under.horseId)),
      name: `Horse ${n}`,
    };
    await phone.write(
      saveHorse,
      horse,
      [undefined, null, btoa(`Photo ${n}`)][n % 3],
    );
  },
  choose: (_, phone, n) =>
    phone.write(
      saveProfile,
      n % 2 ? {units: 'mi'} : {zoneLimits: [20 + (n % 40), 70, 80, 90]},
    ),
  setClock: async (_, phone, n) => {
    phone.clockErrorMs = ((n % 3) - 1) * YEAR_MS;
  },
  sync: (_, phone) => phone.syncNow(),
  syncBoth: run => Promise.all(run.phones.map(phone => phone.syncNow())),
  outage: (_, phone, n) => syncUntil(phone, n % 12, noSignal),
  loseReply: (_, phone, n) => syncUntil(phone, 4 + (n % 5), lostReply),
  restartMidPush: async (_, phone, n) => {
    await syncUntil(phone, 4 + (n % 5), lostReply);
    await phone.restart();
  },
};

const anyStep = fc.record({
  step: fc.constantFrom(...Object.keys(STEPS), 'log', 'edit', 'edit', 'trim'),
  phone: fc.nat(1),
  n: fc.nat(999),
});

const contentOf = async phone => {
  const content = {photos: await phone.read(db => db.select().from(photos))};
  for (const type of TYPES) {
    content[type] = await phone.all(type);
  }
  return content;
};

const converges = async schedule => {
  const rider = await newRider({horses: [{sessions: [{}, {}]}]});
  const {horse, sessions} = rider.logs[0];
  const phones = await Promise.all([rider, rider].map(SyncedPhone.synced));
  const run = {
    phones,
    under: {horseId: horse.id, ownerId: rider.id},
    saved: sessions.map(({id}) => id),
    deleted: new Set(),
  };
  for (const {step, phone, n} of schedule) {
    await STEPS[step](run, phones[phone], n);
  }
  await syncInTurn(...phones, ...phones);

  const newPhone = await SyncedPhone.synced(rider);
  const onServer = await contentOf(newPhone);
  const alive = run.saved.filter(id => !run.deleted.has(id));
  expect(onServer.session.map(({id}) => id)).toEqual(alive.sort());
  expect(
    onServer.plan.filter(({sessionId}) => run.deleted.has(sessionId)),
  ).toEqual([]);
  expect(onServer.horse[0].zoneLimits).toEqual(onServer.profile[0].zoneLimits);
  for (const phone of [...phones, newPhone]) {
    expect(await phone.waiting()).toEqual([]);
    expect(await contentOf(phone)).toEqual(onServer);
    for (const session of onServer.session.filter(s => s.samplesRevision)) {
      const {finishT} = unpackSamples(await phone.sync.fetchSamples(session));
      expect(finishT).toBe(session.durationSec);
    }
  }
};

test(
  `two phones converge, and no session is lost or doubled, in ${SCHEDULES} schedules`,
  () =>
    fc.assert(
      fc
        .asyncProperty(
          fc.array(anyStep, {minLength: 20, maxLength: 30}),
          converges,
        )
        .afterEach(closeClients),
      {seed: 8, numRuns: SCHEDULES, unbiased: true, endOnFailure: true},
    ),
  SCHEDULES * 60_000,
);
