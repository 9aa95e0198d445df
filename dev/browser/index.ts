import AsyncStorage from '@react-native-async-storage/async-storage';
import {browserLocalPersistence} from 'firebase/auth';
import {AppRegistry} from 'react-native';
import {name} from '../../app.json';
import App from '../../src/App';
import {connectCloud} from '../../src/cloud/Cloud';
import {observed} from '../../src/tasks/Observed';
import type {Services} from '../../src/tasks/Services';
import {portsFrom} from '../emulators/addresses';
import {emulatedAuth} from '../emulators/client';
import {standInsUnder} from '../standIns/standIns';
import BrowserGradient from './BrowserGradient';
import BrowserMap from './BrowserMap';
import BrowserMomentInput from './BrowserMomentInput';
import {storeChanges, storedConditions} from './controls';
import {browserFiles} from './files';
import {switchableNetwork} from './network';
import {paceTaps} from './pacedTaps';
import {browserPhone} from './phone';
import {keepSlidersPlaced} from './sliderPlaces';
import {openBrowserFile} from './sqlFiles';

const conditions = observed(storedConditions());
const {controls, ...standIns} = standInsUnder(conditions.get());

window.standIns = {
  ...controls,
  set: changes => {
    conditions.set(storeChanges(changes));
    controls.set(changes);
  },
};

const services: Services = {
  ...standIns,
  phone: browserPhone(switchableNetwork(conditions)),
  openSqlFile: openBrowserFile,
  preferences: AsyncStorage,
  cloud: connectCloud(
    emulatedAuth({
      ports: portsFrom(Number(window.location.port)),
      persistence: browserLocalPersistence,
    }),
  ),
  files: browserFiles,
  views: {
    Gradient: BrowserGradient,
    MomentInput: BrowserMomentInput,
    MapCanvas: BrowserMap,
  },
};

paceTaps();
keepSlidersPlaced();
AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, {
  initialProps: {services},
  rootTag: document.getElementById('app'),
});
