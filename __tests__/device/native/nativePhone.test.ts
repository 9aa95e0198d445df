import {nativePhone} from '../../../src/device/native/nativePhone';
import {ANDROID_14, IOS, scriptedSystem} from '../../support/scriptedSystem';
import {settled} from '../../support/waiting';

const phoneWith = (
  os = ANDROID_14,
  held = {ACCESS_COARSE_LOCATION: 'granted'},
) => {
  const system = scriptedSystem(os, {held});
  const service = [];
  const libraries = {
    background: {
      start: jest.fn(async (task, {foregroundServiceType}) => {
        service.push(foregroundServiceType.join());
        task();
      }),
      stop: async () => service.push('stop'),
    },
    netInfo: {configure: jest.fn(), addEventListener: jest.fn()},
    vibration: {vibrate: jest.fn()},
  };
  return {...libraries, system, service, phone: nativePhone(libraries, system)};
};

describe('the foreground service', () => {
  test('runs once for any number of holds, until the last ends', async () => {
    const {phone, service, system} = phoneWith();
    const [gps, strap] = [
      phone.keepRunning('location'),
      phone.keepRunning('sensor'),
    ];
    await settled();
    gps();
    await settled();
    expect(service).toEqual(['location,connectedDevice']);
    strap();
    await settled();
    expect(service).toEqual(['location,connectedDevice', 'stop']);
    expect(system.asked).toEqual(['POST_NOTIFICATIONS']);
  });

  test('claims no location indoors', async () => {
    const {phone, service} = phoneWith();
    phone.keepRunning('sensor');
    await settled();
    expect(service).toEqual(['connectedDevice']);
  });

  test('claims location only once that is granted', async () => {
    const {phone, service, system} = phoneWith(ANDROID_14, {});
    phone.keepRunning('location');
    await settled();
    system.held.ACCESS_COARSE_LOCATION = 'granted';
    await system.comeBack();
    expect(service).toEqual([
      'connectedDevice',
      'stop',
      'location,connectedDevice',
    ]);
  });

  test('is not stopped before it is up', async () => {
    const {phone, service, background} = phoneWith();
    background.start.mockResolvedValueOnce();
    const release = phone.keepRunning('location');
    await settled();
    release();
    await settled();
    expect(service).toEqual([]);
    background.start.mock.calls[0][0]();
    await settled();
    expect(service).toEqual(['stop']);
  });

  test('refused in the background, starts when the app comes back', async () => {
    const {phone, service, system, background} = phoneWith();
    background.start.mockRejectedValueOnce(new Error('Not allowed'));
    phone.keepRunning('location');
    await settled();
    expect(service).toEqual([]);
    await system.comeBack();
    expect(service).toEqual(['location,connectedDevice']);
  });
});

test('the network is watched with no polling', () => {
  const {phone, netInfo} = phoneWith();
  expect(netInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(
    false,
  );
  const states = [];
  phone.watchOnline(online => states.push(online));
  for (const isConnected of [null, false, true]) {
    netInfo.addEventListener.mock.calls[0][0]({
      isConnected,
      isInternetReachable: false,
    });
  }
  expect(states).toEqual([true, false, true]);
});

test.each([
  [ANDROID_14, [0, 600, 200, 100, 100, 100]],
  [IOS, [0, 800, 500]],
])('three buzzes on API %s', (os, pattern) => {
  const {phone, vibration} = phoneWith(os);
  phone.vibrate([0, 600, 200, 100, 100, 100]);
  expect(vibration.vibrate).toHaveBeenCalledWith(pattern);
});
