import {nativeSensor} from '../../../../src/device/native/bluetooth/nativeSensor';
import {
  ANDROID_11,
  ANDROID_14,
  IOS,
  scriptedSystem,
} from '../../../support/scriptedSystem';
import {settled} from '../../../support/waiting';

const base64 = (...bytes) => Buffer.from(bytes).toString('base64');

/** A BleManager at its worst: it goes on calling the pulse monitors that were removed. */
const scriptedRadio = () => {
  const subscribed = (listeners, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  };
  const radio = {
    made: 0,
    calls: [],
    monitors: [],
    onState: new Set(),
    onGone: new Set(),
    send: bpm =>
      radio.monitors.forEach(monitor => monitor(null, {value: base64(0, bpm)})),
    onStateChange: listener => {
      listener('PoweredOn');
      return subscribed(radio.onState, listener);
    },
    connectToDevice: async id => radio.calls.push(`connect ${id}`),
    cancelDeviceConnection: async id => radio.calls.push(`hang up ${id}`),
    discoverAllServicesAndCharacteristicsForDevice: async () => {},
    onDeviceDisconnected: (_, listener) => subscribed(radio.onGone, listener),
    monitorCharacteristicForDevice: (
      _id,
      _service,
      _characteristic,
      monitor,
    ) => {
      radio.monitors.push(monitor);
      return {
        remove: () => monitor(new Error('Operation was cancelled'), null),
      };
    },
    readCharacteristicForDevice: async () => ({value: base64(85)}),
    startDeviceScan: async (services, _, onScan) =>
      Object.assign(radio, {services, onScan}),
    stopDeviceScan: async () => radio.calls.push('stop scan'),
    connectedDevices: async () => [{id: 'c', name: 'Girth strap', rssi: null}],
  };
  return radio;
};

const phoneWith = (os = ANDROID_14, script) => {
  const system = scriptedSystem(os, script);
  const radio = scriptedRadio();
  function Manager() {
    radio.made += 1;
    return radio;
  }
  const sensor = nativeSensor(Manager, system);
  const heard = [];
  const hear = event => heard.push(event);
  const connect = () =>
    sensor.connect('a', {
      onPulse: hear,
      onBattery: percent => hear(`${percent}%`),
      onDrop: () => hear('drop'),
    });
  return {system, radio, sensor, heard, hear, connect};
};

describe('state', () => {
  test.each([
    [IOS, ['BLUETOOTH']],
    [ANDROID_11, ['ACCESS_FINE_LOCATION']],
    [ANDROID_14, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  ])(
    'on API %s the radio is untouched until %j is granted',
    async (os, questions) => {
      const {sensor, system, radio, heard, hear} = phoneWith(os);
      sensor.watchState(hear);
      await settled();
      expect([radio.made, system.asked]).toEqual([0, []]);
      await sensor.askAccess();
      await settled();
      expect([radio.made, system.asked]).toEqual([1, questions]);
      expect(heard).toEqual(['askable', 'ready']);
    },
  );

  test('a block, its lifting in Settings, and Bluetooth switched off and on', async () => {
    const {sensor, system, radio, heard, hear} = phoneWith(ANDROID_14, {
      answers: {BLUETOOTH_SCAN: 'blocked'},
    });
    const stop = sensor.watchState(hear);
    await sensor.askAccess();
    await settled();
    system.held.BLUETOOTH_SCAN = 'granted';
    await system.comeBack();
    await system.comeBack();
    for (const state of ['PoweredOff', 'Resetting', 'PoweredOn']) {
      radio.onState.forEach(listener => listener(state));
    }
    expect(heard).toEqual(['askable', 'blocked', 'ready', 'off', 'ready']);
    stop();
    expect(radio.onState.size).toBe(0);
  });
});

test('a scan lists advertising and connected straps until it is stopped', async () => {
  const {sensor, radio, heard, hear} = phoneWith();
  const stop = sensor.scan(hear, error => hear(error.message));
  await settled();
  radio.onScan(null, {id: 'a', name: null, localName: null, rssi: -60});
  radio.onScan({errorCode: 601}, null);
  stop();
  radio.onScan(null, {id: 'b', name: 'Late', rssi: -70});
  expect(radio.services).toEqual(['0000180d-0000-1000-8000-00805f9b34fb']);
  expect(heard).toEqual([
    {id: 'c', name: 'Girth strap', rssi: null},
    {id: 'a', name: 'Heart rate sensor', rssi: -60},
    'This phone finds sensors only while Location is switched on.',
  ]);
  expect(radio.calls).toEqual(['stop scan']);
});

describe('connecting', () => {
  test('after five reconnects a packet is still one sample', async () => {
    const {radio, heard, connect} = phoneWith();
    for (let drops = 0; drops < 5; drops++) {
      connect();
      await settled();
      radio.onGone.forEach(listener => listener());
    }
    connect();
    await settled();
    radio.send(120);
    expect(radio.monitors).toHaveLength(6);
    expect(heard).toEqual([
      ...Array(5).fill(['85%', 'drop']).flat(),
      '85%',
      120,
    ]);
  });

  test('stopping hangs up in silence, and the next attempt waits for that', async () => {
    const {radio, heard, connect} = phoneWith();
    const stop = connect();
    await settled();
    let hungUp;
    radio.cancelDeviceConnection = () =>
      new Promise(resolve => (hungUp = resolve));
    stop();
    radio.send(120);
    connect();
    await settled();
    expect([heard, radio.calls]).toEqual([['85%'], ['connect a']]);
    hungUp();
    await settled();
    expect(radio.calls).toEqual(['connect a', 'connect a']);
  });

  test('a strap that answers after the attempt was stopped is let go', async () => {
    const {radio, connect} = phoneWith();
    let answer;
    radio.connectToDevice = () => new Promise(resolve => (answer = resolve));
    const stop = connect();
    await settled();
    stop();
    answer();
    await settled();
    expect([radio.calls, radio.monitors]).toEqual([
      ['hang up a', 'hang up a'],
      [],
    ]);
  });

  test('a failed attempt is one drop', async () => {
    const {radio, heard, connect} = phoneWith();
    radio.connectToDevice = () =>
      Promise.reject(new Error('BluetoothLE is powered off'));
    connect();
    await settled();
    expect(heard).toEqual(['drop']);
  });

  test('a strap with no battery service works, and drops with no disconnect event', async () => {
    const {radio, heard, connect} = phoneWith();
    radio.readCharacteristicForDevice = () =>
      Promise.reject(new Error('Service not found'));
    connect();
    await settled();
    radio.send(0);
    radio.monitors[0](new Error('Device was disconnected'), null);
    expect(heard).toEqual([0, 'drop']);
  });
});
