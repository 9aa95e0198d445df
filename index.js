import './src/device/native/polyfills';
import {AppRegistry} from 'react-native';
import {name} from './app.json';
import project from './firebase.config.json';
import App from './src/App';
import {connectCloud} from './src/cloud/Cloud';
import {missingKeys} from './src/cloud/missingKeys';
import {phoneAuth} from './src/cloud/phoneAuth';
import {nativeDevice} from './src/device/native/nativeDevice';
import SetupNeeded from './src/screens/SetupNeeded';

/** @returns {import('./src/tasks/Services').Services} */
const realServices = () => {
  const device = nativeDevice();
  return {
    ...device,
    cloud: connectCloud(phoneAuth(project, device.preferences)),
  };
};

const missing = missingKeys(project);
const root =
  missing.length > 0 ? (
    <SetupNeeded missing={missing} />
  ) : (
    <App services={realServices()} />
  );

AppRegistry.registerComponent(name, () => () => root);
