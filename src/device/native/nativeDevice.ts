import * as fs from '@dr.pogodin/react-native-fs';
import {open} from '@op-engineering/op-sqlite';
import type {DB} from '@op-engineering/op-sqlite';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import netInfo from '@react-native-community/netinfo';
import * as documents from '@react-native-documents/picker';
import {Linking, Platform, Vibration} from 'react-native';
import background from 'react-native-background-actions';
import {BleManager} from 'react-native-ble-plx';
import geolocation from 'react-native-geolocation-service';
import {launchImageLibrary} from 'react-native-image-picker';
import * as maps from 'react-native-maps';
import permissions from 'react-native-permissions';
import share from 'react-native-share';
import {premiumProductId} from '../../../app.json';
import tileLayers from '../../assets/tileLayers.json';
import {systemClock} from '../Clock';
import type {Device} from '../Device';
import {onForeground} from '../onForeground';
import {nativeSensor} from './bluetooth/nativeSensor';
import {nativeLocation} from './location/nativeLocation';
import {nativeMapCanvas} from './map/nativeMapCanvas';
import {tilesFolder} from './map/tilesFolder';
import {appStoreBilling, noBilling} from './nativeBilling';
import {nativeFiles} from './nativeFiles';
import NativeGradient from './NativeGradient';
import NativeMomentInput from './NativeMomentInput';
import {nativePhone} from './nativePhone';
import type {System} from './permissions';
import appStore from './specs/NativeAppStore';

type NativeDevice = Device & {openSqlFile: (name: string) => Promise<DB>};

const system: System = {
  androidApi: Platform.OS === 'android' ? Platform.Version : null,
  permissions,
  onForeground,
};

/** Hands each adapter its library. */
export const nativeDevice = (): NativeDevice => ({
  openSqlFile: async name => open({name}),
  preferences: createAsyncStorage('preferences'),
  rideClock: systemClock,
  location: nativeLocation(geolocation, system),
  sensor: nativeSensor(BleManager, system),
  billing: appStore ? appStoreBilling(appStore, premiumProductId) : noBilling,
  files: nativeFiles({fs, documents, pickImage: launchImageLibrary, share}),
  phone: nativePhone(
    {background, netInfo, linking: Linking, vibration: Vibration},
    system,
  ),
  views: {
    Gradient: NativeGradient,
    MomentInput: NativeMomentInput,
    MapCanvas: nativeMapCanvas(maps, {
      isGoogle: Platform.OS === 'android',
      tiles: tilesFolder(fs, tileLayers),
    }),
  },
});
