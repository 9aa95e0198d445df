import {STRAPS} from '../../../dev/standIns/sensor';
import {steppedRig} from '../../../dev/standIns/steppedRig';
import {sensorLink} from '../../../src/tasks/sensor/sensorLink';
import {strapMemory} from '../../../src/tasks/sensor/strapMemory';

const connected = async ({strap = 'working'} = {}) => {
  const {rideClock: clock, sensor, preferences} = steppedRig(0);
  const attempts = [];
  const pulses = [];
  const connect = (id, listener) => {
    attempts.push([id, clock.now() / 1000]);
    return sensor.connect(id, listener);
  };
  const link = sensorLink(
    {...sensor, connect},
    clock,
    strapMemory(preferences, 'storm'),
  );
  await link.choose(STRAPS[0]);
  sensor.setStrap(strap);
  const release = link.hold(bpm => pulses.push(bpm));
  const after = seconds => {
    clock.advance(seconds * 1000);
    return link.state.get();
  };
  after(10);
  return {link, sensor, preferences, attempts, pulses, release, after};
};

test('a chosen strap gives its pulse and battery, and is remembered for that horse alone', async () => {
  const {after, preferences} = await connected();
  expect(after(600)).toMatchObject({
    status: 'live',
    bpm: 120,
    batteryPercent: 85,
  });
  expect(await strapMemory(preferences, 'storm').recall()).toEqual({
    id: 'girth-strap',
    name: 'Girth strap',
    lastConnectedAt: 1000,
  });
  expect(await strapMemory(preferences, 'comet').recall()).toBeNull();
});

test('10 s of silence is a lost sensor, with no disconnect event', async () => {
  const {sensor, after, attempts} = await connected();
  sensor.setStrap('silent');
  expect(after(9)).toMatchObject({status: 'live', bpm: 120});
  expect(after(1)).toMatchObject({status: 'lost', bpm: null});
  expect(attempts).toHaveLength(2);
});

test.each([0, 19, 261])(
  'a strap that sends %i is lost, but stays connected',
  async bpm => {
    const {sensor, after, attempts, pulses} = await connected();
    sensor.setPulse(() => bpm);
    expect(after(60)).toMatchObject({status: 'lost', bpm: null});
    expect(attempts).toHaveLength(1);
    expect(pulses).not.toContain(bpm);
  },
);

test('a dropped strap, and no other, is tried every 5 s', async () => {
  const {sensor, after, attempts, pulses} = await connected();
  sensor.setStrap('dropped');
  expect(after(0).status).toBe('lost');
  after(22);
  sensor.setStrap('working');
  expect(after(14).status).toBe('live');
  expect(attempts).toEqual(
    [0, 11, 16, 21, 26, 31, 36].map(second => ['girth-strap', second]),
  );
  expect(pulses).toHaveLength(20);
});

test('a strap that wakes late is picked up, and was never lost', async () => {
  const {sensor, after} = await connected({strap: 'dropped'});
  expect(after(300).status).toBe('awaited');
  sensor.setStrap('working');
  expect(after(6).bpm).toBe(120);
});

test('nothing is tried while Bluetooth is off', async () => {
  const {sensor, after, attempts} = await connected();
  sensor.setBluetooth('off');
  expect(after(60)).toMatchObject({
    bluetooth: 'off',
    status: 'lost',
    bpm: null,
  });
  expect(attempts).toHaveLength(1);
  sensor.setBluetooth('ready');
  expect(after(1).bpm).toBe(120);
});

test('the strap is let go by its last holder, or when it is forgotten', async () => {
  const {link, release, after, preferences} = await connected();
  const releaseOther = link.hold();
  release();
  expect(after(5).bpm).toBe(120);
  releaseOther();
  expect(after(5)).toMatchObject({status: 'awaited', bpm: null});

  link.hold();
  await link.choose(null);
  expect(after(30)).toMatchObject({strap: null, status: 'awaited', bpm: null});
  expect(await preferences.getAllKeys()).toEqual([]);
});
