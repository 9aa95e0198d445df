import {saveSession} from '../../../src/store/sessions';
import {createSync} from '../../../src/tasks/sync/createSync';
import {aSession} from '../../support/records';
import {storeWithHorse} from '../../support/stores';

let sync;
beforeEach(() => jest.useFakeTimers({now: 0}));
afterEach(async () => {
  await sync.stop();
  jest.useRealTimers();
});

const pass = seconds => jest.advanceTimersByTimeAsync(seconds * 1000);

/** A phone whose every request fails, or hangs until it is abandoned. `attempts` are in seconds. */
const unreachable = async ({hangs = false} = {}) => {
  const store = await storeWithHorse();
  const phone = {store, attempts: []};
  let abandon;
  const server = {
    get: () =>
      new Promise((_, reject) => {
        phone.attempts.push(Date.now() / 1000);
        abandon = () => reject(new Error('No signal'));
        if (!hangs) {
          abandon();
        }
      }),
    abandonCalls: () => abandon(),
    close: () => abandon(),
    wakeListeners: async () => undefined,
  };
  const keep = name => listener => {
    phone[name] = listener;
    return () => undefined;
  };
  sync = createSync(store, {serverFor: () => server});
  sync.start({
    watchOnline: keep('setOnline'),
    onForeground: keep('foreground'),
  });
  return phone;
};

test('retries back off from 5 s to 60 s, and end when sync stops', async () => {
  const {attempts} = await unreachable();
  await pass(200);
  expect(attempts).toEqual([0, 5, 15, 35, 75, 135, 195]);
  expect(sync.status.get().state).toBe('offline');
  await sync.stop();
  await pass(200);
  expect(attempts).toHaveLength(7);
});

test('a reconnect, the foreground and a new save each try at once', async () => {
  const phone = await unreachable();
  await pass(140);
  phone.foreground();
  await pass(1);
  await phone.store.write(db => saveSession(db, aSession()));
  await pass(1);
  phone.setOnline(false);
  phone.setOnline(true);
  await pass(6);
  expect(phone.attempts.slice(6)).toEqual([140, 141, 142, 147]);
});

test('a reconnect does not wait for a request that hangs', async () => {
  const phone = await unreachable({hangs: true});
  await pass(2);
  phone.setOnline(false);
  phone.setOnline(true);
  await pass(1);
  expect(phone.attempts).toEqual([0, 2]);
});
