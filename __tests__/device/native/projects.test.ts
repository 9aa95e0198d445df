import {DOMParser} from '@xmldom/xmldom';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {ROOT} from '../../../dev/node/folders';

// A name that the adapters use and a native project lacks ends the app, and no compiler sees it.

const read = (...path) => readFileSync(join(ROOT, ...path), 'utf8');
const elements = (file, tag) => [
  ...new DOMParser()
    .parseFromString(read(file), 'text/xml')
    .getElementsByTagName(tag),
];

const ADAPTERS = readdirSync(join(ROOT, 'src/device/native'), {recursive: true})
  .filter(path => path.endsWith('.ts'))
  .map(path => read('src/device/native', path))
  .join('\n');
const used = pattern =>
  [...new Set([...ADAPTERS.matchAll(pattern)].map(match => match[1]))].sort();

describe('the Android project', () => {
  const declared = (tag, attribute) =>
    elements('android/app/src/main/AndroidManifest.xml', tag).map(element =>
      element.getAttribute(`android:${attribute}`),
    );

  test('declares each permission that is asked for', () => {
    const asked = used(/'(android\.permission\.\w+)'/g);
    expect(asked).toHaveLength(5);
    expect(declared('uses-permission', 'name')).toEqual(
      expect.arrayContaining(asked),
    );
  });

  test("has the ride service's types, permissions and icon", () => {
    const needed = [
      'FOREGROUND_SERVICE_LOCATION',
      'FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'CHANGE_NETWORK_STATE',
      'WAKE_LOCK',
    ];
    expect(declared('service', 'foregroundServiceType')).toContain(
      'location|connectedDevice',
    );
    expect(declared('uses-permission', 'name')).toEqual(
      expect.arrayContaining(needed.map(name => `android.permission.${name}`)),
    );
    const [icon] = used(/taskIcon: \{name: '(\w+)'/g);
    expect(
      existsSync(join(ROOT, `android/app/src/main/res/drawable/${icon}.xml`)),
    ).toBe(true);
  });
});

describe('the iOS project', () => {
  const inPlist = tag =>
    elements('ios/Canterline/Info.plist', tag).map(
      element => element.textContent,
    );
  const NEEDS = {
    BLUETOOTH: ['Bluetooth', 'NSBluetoothAlwaysUsageDescription'],
    LOCATION_ALWAYS: [
      'LocationAlways',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
    ],
    LOCATION_WHEN_IN_USE: [
      'LocationWhenInUse',
      'NSLocationWhenInUseUsageDescription',
    ],
  };

  test.each([
    ...used(/'ios\.permission\.(\w+)'/g).map(name => NEEDS[name]),
    ['LocationAccuracy', ...used(/purposeKey: '(\w+)'/g)],
  ])('has the handler %s and the text %s', (handler, key) => {
    expect(read('ios/Podfile')).toContain(`'${handler}'`);
    expect(inPlist('key')).toContain(key);
  });

  test('has the background modes and the icon font', () => {
    expect(inPlist('string')).toEqual(
      expect.arrayContaining([
        'location',
        'bluetooth-central',
        'MaterialDesignIcons.ttf',
      ]),
    );
  });
});
