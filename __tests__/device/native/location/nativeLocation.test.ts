import {nativeLocation} from '../../../../src/device/native/location/nativeLocation';
import {ANDROID_14, IOS, scriptedSystem} from '../../../support/scriptedSystem';
import {settled} from '../../../support/waiting';

const FINE = 'ACCESS_FINE_LOCATION';
const COARSE = 'ACCESS_COARSE_LOCATION';
const IN_USE = 'LOCATION_WHEN_IN_USE';

const phoneWith = (os, script) => {
  const system = scriptedSystem(os, script);
  const gps = {
    on: true,
    watches: new Map(),
    watchPosition: (onPosition, onError, options) =>
      gps.watches.set(7, {onPosition, onError, options}) && 7,
    clearWatch: id => gps.watches.delete(id),
    getCurrentPosition: (_, onError) => onError({code: gps.on ? 3 : 2}),
    requestAuthorization: async () => (gps.on ? 'denied' : 'disabled'),
  };
  return {system, gps, location: nativeLocation(gps, system)};
};

const riding = async os => {
  const phone = phoneWith(os);
  await phone.location.askAccess();
  const [fixes, losses] = [[], []];
  const stop = phone.location.watch(
    fix => fixes.push(fix),
    access => losses.push(access),
  );
  const {onPosition, onError, options} = phone.gps.watches.get(7);
  const send = accuracy =>
    onPosition({
      timestamp: 1000.4,
      coords: {latitude: 50, longitude: 5, accuracy},
    });
  return {...phone, fixes, losses, stop, send, onError, options};
};

test.each([
  [ANDROID_14, [FINE, COARSE, 'ACCESS_BACKGROUND_LOCATION']],
  [IOS, [IN_USE, 'LOCATION_ALWAYS']],
])(
  'on API %s only asking shows questions, the one for the background last',
  async (os, questions) => {
    const {location, system} = phoneWith(os);
    expect(await location.access()).toBe('askable');
    expect(system.asked).toEqual([]);
    expect(await location.askAccess()).toBe('granted');
    expect(system.asked).toEqual(questions);
  },
);

test.each([
  ['askable', ANDROID_14, {[FINE]: 'denied', [COARSE]: 'denied'}],
  ['blocked', ANDROID_14, {[FINE]: 'blocked', [COARSE]: 'blocked'}],
  ['approximate', ANDROID_14, {[FINE]: 'denied'}],
  ['granted', ANDROID_14, {ACCESS_BACKGROUND_LOCATION: 'blocked'}],
  ['blocked', IOS, {[IN_USE]: 'blocked'}],
  ['approximate', IOS, {accuracy: 'reduced'}],
  ['granted', IOS, {LOCATION_ALWAYS: 'blocked'}],
])(
  'access is %s on API %s after the answers %j',
  async (access, os, answers) => {
    const {location} = phoneWith(os, {answers});
    expect(await location.askAccess()).toBe(access);
    expect(await location.access()).toBe(access);
  },
);

test('Android asks again once the rider has lifted a block in Settings', async () => {
  const {location, system} = phoneWith(ANDROID_14, {
    held: {[FINE]: 'blocked', [COARSE]: 'blocked'},
  });
  expect(await location.askAccess()).toBe('blocked');
  Object.assign(system.held, {[FINE]: 'denied', [COARSE]: 'denied'});
  await system.comeBack();
  expect(await location.access()).toBe('askable');
});

test('fixes are asked for unfiltered, and an invalid one is left out', async () => {
  const {send, fixes, options, stop, gps} = await riding(ANDROID_14);
  expect(options).toMatchObject({
    accuracy: {android: 'high', ios: 'best'},
    distanceFilter: 0,
    interval: 1000,
    fastestInterval: 1000,
  });
  [4.5, -1, 0].forEach(send);
  expect(fixes).toEqual([
    {at: 1000, lat: 50, lon: 5, accuracyM: 4.5},
    {at: 1000, lat: 50, lon: 5, accuracyM: null},
  ]);
  stop();
  expect(gps.watches.size).toBe(0);
});

test.each([
  ['the permission withdrawn', IOS, {[IN_USE]: 'blocked'}, true, ['blocked']],
  ['location switched off on iOS', IOS, {[IN_USE]: 'blocked'}, false, ['off']],
  ['location switched off on Android', ANDROID_14, {}, false, ['off']],
  ['no signal under trees', IOS, {}, true, []],
])('an error in mid-ride with %s', async (_, os, held, on, expected) => {
  const {system, gps, onError, losses} = await riding(os);
  Object.assign(system.held, held);
  gps.on = on;
  await onError({code: 2});
  expect(losses).toEqual(expected);
});

test('precise location withdrawn in mid-ride is told once', async () => {
  const {system, send, losses} = await riding(IOS);
  system.held.accuracy = 'reduced';
  [5, 3000, 3000].forEach(send);
  await settled();
  expect(losses).toEqual(['approximate']);
});
