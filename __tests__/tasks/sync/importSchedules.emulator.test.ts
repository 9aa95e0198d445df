import fc from 'fast-check';
import {sum} from 'simple-statistics';
import {undoImport} from '../../../src/store/imports';
import {closeClients} from '../../support/clients';
import {
  importingPhones,
  LOG_FILE,
  RIDE_FILE,
} from '../../support/importingPhones';
import {losingReply} from '../../support/SyncedPhone';

const SCHEDULES = Number(process.env.CANTERLINE_SCHEDULES ?? 4);

/** The sessions of the two files, told by their duration. */
const IN_THE_FILES = {240: 1, 1800: 2, 2700: 1};

const countOf = (sessions, seconds) =>
  sessions.filter(({durationSec}) => durationSec === Number(seconds)).length;

const STEPS = {
  import: async (run, phone, n) => {
    const had = (await phone.all('session')).map(({id}) => id);
    const files = [[RIDE_FILE, LOG_FILE], [RIDE_FILE], [LOG_FILE]][n % 3];
    const {importId} = await run.importOn(phone, files);
    const added = (await phone.all('session')).filter(
      ({id}) => !had.includes(id),
    );
    run.standing.push({phone, importId, added, notes: []});
  },
  undo: async (run, phone, n) => {
    const own = run.standing.filter(made => made.phone === phone);
    const undone = own[n % own.length];
    run.standing = run.standing.filter(made => made !== undone);
    await (undone && phone.write(undoImport, undone.importId));
  },
  edit: async (run, phone, n) => {
    const made = run.standing.find(
      each => each.phone === phone && each.added.length > 0,
    );
    const session =
      made &&
      (await phone.get('session', made.added[n % made.added.length].id));
    if (session) {
      made.notes.push(`(${n})`);
      await phone.edit('session', session.id, {
        notes: `${session.notes}(${n})`,
      });
    }
  },
  sync: (_, phone) => phone.syncNow(),
  syncAll: run => Promise.all(run.phones.map(phone => phone.syncNow())),
  loseReply: async (_, phone, n) => {
    await phone
      .syncNow(losingReply)
      .catch(error => expect(error.message).toBe('No signal.'));
    await (n % 2 && phone.restart());
  },
};

/** Three phones each import some of the files, and then take these steps in any order. */
const inAnyOrder = (steps, check) =>
  fc.assert(
    fc
      .asyncProperty(
        fc.array(
          fc.record({
            step: fc.constantFrom(...steps),
            phone: fc.nat(2),
            n: fc.nat(999),
          }),
          {minLength: 6, maxLength: 16},
        ),
        async schedule => {
          const run = {...(await importingPhones(3)), standing: []};
          for (const [index, phone] of run.phones.entries()) {
            await STEPS.import(run, phone, index && schedule[index].n);
          }
          for (const {step, phone, n} of schedule) {
            await STEPS[step](run, run.phones[phone], n);
          }
          check(await run.settle(), run.standing);
        },
      )
      .afterEach(closeClients),
    {seed: 7, numRuns: SCHEDULES, unbiased: true, endOnFailure: true},
  );

test(
  `no session is doubled, in ${SCHEDULES} schedules of imports and syncs`,
  () =>
    inAnyOrder(['import', 'sync', 'syncAll', 'loseReply'], log => {
      for (const [seconds, count] of Object.entries(IN_THE_FILES)) {
        expect(countOf(log, seconds)).toBe(count);
      }
    }),
  SCHEDULES * 60_000,
);

test(
  `an import that stands loses no session or note, in ${SCHEDULES} schedules with undos and edits`,
  () =>
    inAnyOrder([...Object.keys(STEPS), 'sync'], (log, standing) => {
      for (const seconds of Object.keys(IN_THE_FILES)) {
        const counts = standing.map(({added}) => countOf(added, seconds));
        expect(countOf(log, seconds)).toBeGreaterThanOrEqual(
          Math.max(0, ...counts),
        );
        expect(countOf(log, seconds)).toBeLessThanOrEqual(sum(counts));
      }
      for (const note of standing.flatMap(({notes}) => notes)) {
        expect(log.map(({notes}) => notes).join()).toContain(note);
      }
    }),
  SCHEDULES * 60_000,
);
