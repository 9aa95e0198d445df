import {TEST_PASSWORD} from '../../dev/logins';
import {memorySqlFile} from '../../dev/node/sqlFiles';
import {connectCloud} from '../../src/cloud/Cloud';
import {packSamples} from '../../src/formats/packedSamples';
import {getRecords, saveRecords} from '../../src/store/records';
import {RECORD_TABLES} from '../../src/store/schema/records';
import {outbox} from '../../src/store/schema/sync';
import {openStore} from '../../src/store/sqlite/openStore';
import {createSync} from '../../src/tasks/sync/createSync';
import {PlainError} from '../../src/training/PlainError';
import {newClient} from './clients';
import {eventually} from './waiting';

const NOT_REQUESTS = ['listen', 'abandonCalls', 'wakeListeners', 'close'];

/** Small samples that differ by their length. */
export const samplesOf = finishT =>
  packSamples({finishT, pauses: [], track: [], heart: [{t: finishT, bpm: 99}]});

export const noSignal = () => Promise.reject(new PlainError('No signal.'));

/** A network on which uploads arrive, and their replies do not. */
export const losingReply = (name, request, [uploads]) =>
  name === 'commit' && uploads.length > 0
    ? request().then(noSignal)
    : request();

/** The sync engine on real SQLite and the emulators, with a network and a clock to tamper with. */
export class SyncedPhone {
  /** Each request passes through here. */
  network = (_name, request) => request();
  clockErrorMs = 0;
  problems = [];

  static async of(rider) {
    const phone = new SyncedPhone();
    phone.cloud = connectCloud(newClient());
    await phone.cloud.auth.signIn(rider.email, TEST_PASSWORD);
    const now = () => Date.now() + phone.clockErrorMs;
    phone.store = await openStore(memorySqlFile, rider.id, now);
    await phone.restart();
    return phone;
  }

  /** A phone that has the rider's whole log. */
  static async synced(rider) {
    const phone = await SyncedPhone.of(rider);
    await phone.syncNow();
    return phone;
  }

  /** Forgets all but the store. */
  async restart() {
    await this.sync?.stop();
    const serverFor = userId =>
      Object.fromEntries(
        Object.entries(this.cloud.serverFor(userId)).map(([name, call]) => [
          name,
          NOT_REQUESTS.includes(name)
            ? call
            : (...args) => this.network(name, () => call(...args), args),
        ]),
      );
    this.sync = createSync(this.store, {serverFor}, ({message}) =>
      this.problems.push(message),
    );
  }

  /** With `network`, this one sync goes through it. */
  async syncNow(network = this.network) {
    const usual = this.network;
    this.network = network;
    await this.sync.syncNow().finally(() => {
      this.network = usual;
    });
  }

  read(query, ...args) {
    return this.store.read(db => query(db, ...args));
  }

  write(change, ...args) {
    return this.store.write(db => change(db, ...args));
  }

  async add(type, record) {
    await this.write(saveRecords, type, [
      {...record, ownerId: this.store.userId},
    ]);
    return record;
  }

  async edit(type, id, changes) {
    const record = await this.get(type, id);
    await this.write(saveRecords, type, [{...record, ...changes}]);
  }

  async get(type, id) {
    return (await this.read(getRecords, type, [id])).get(id);
  }

  all(type) {
    const table = RECORD_TABLES[type];
    return this.read(db => db.select().from(table).orderBy(table.id));
  }

  /** Resolves once the query's result passes the check. */
  until(query, check) {
    return eventually(async () =>
      expect(check(await this.read(query))).toBe(true),
    );
  }

  waiting() {
    return this.read(db => db.select().from(outbox).orderBy(outbox.change));
  }
}

export const syncInTurn = async (...phones) => {
  for (const phone of phones) {
    await phone.syncNow();
  }
};
