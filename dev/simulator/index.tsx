import '../../src/device/native/polyfills';
import {getReactNativePersistence} from 'firebase/auth';
import {AppRegistry, Platform} from 'react-native';
import {name} from '../../app.json';
import App from '../../src/App';
import {connectCloud} from '../../src/cloud/Cloud';
import {nativeDevice} from '../../src/device/native/nativeDevice';
import type {Services} from '../../src/tasks/Services';
import {HOST} from '../emulators/addresses';
import type {Ports} from '../emulators/addresses';
import {emulatedAuth} from '../emulators/client';
import {USUAL_CONDITIONS} from '../standIns/conditions';
import {standInsUnder} from '../standIns/standIns';
import {addToDevMenu} from './devMenu';

/** Set by metro.config.js in this folder. */
declare const DEV_PORTS: Ports;

/** The Android emulator's name for the computer that it runs on. */
const HOST_FROM_ANDROID = '10.0.2.2';

const device = nativeDevice();
const {controls, ...standIns} = standInsUnder(USUAL_CONDITIONS);
addToDevMenu(controls);

const services: Services = {
  ...device,
  ...standIns,
  // Android refuses a location service to an app that never asked for the real permission.
  phone: {...device.phone, keepRunning: () => () => {}},
  cloud: connectCloud(
    emulatedAuth({
      ports: DEV_PORTS,
      host: Platform.OS === 'android' ? HOST_FROM_ANDROID : HOST,
      persistence: getReactNativePersistence(device.preferences),
    }),
  ),
};

AppRegistry.registerComponent(name, () => () => <App services={services} />);
