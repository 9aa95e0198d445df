import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
  configure,
} from '@testing-library/react-native';
import {DeviceEventEmitter, View} from 'react-native';
import {logOf, OWN_HORSES} from '../dev/demo/horses';
import {TEST_PASSWORD} from '../dev/logins';
import {memorySqlFile} from '../dev/node/sqlFiles';
import {fakeBilling} from '../dev/standIns/billing';
import {steppedRig} from '../dev/standIns/steppedRig';
import App from '../src/App';
import {connectCloud} from '../src/cloud/Cloud';
import NativeGradient from '../src/device/native/NativeGradient';
import NativeMomentInput from '../src/device/native/NativeMomentInput';
import {closeClients, newClient} from './support/clients';
import {newRider} from './support/riders';

configure({asyncUtilTimeout: 30_000});
afterAll(closeClients);

const neverFires = () => () => {};

const startApp = () => {
  const services = {
    ...steppedRig(Date.now()),
    billing: fakeBilling(),
    openSqlFile: memorySqlFile,
    cloud: connectCloud(newClient()),
    phone: {watchOnline: neverFires, onForeground: neverFires},
    views: {
      Gradient: NativeGradient,
      MomentInput: NativeMomentInput,
      MapCanvas: View,
    },
  };
  render(<App services={services} />);
  fireEvent(screen.root, 'insetsChange', {
    nativeEvent: {
      insets: {top: 47, right: 0, bottom: 34, left: 0},
      frame: {x: 0, y: 0, width: 390, height: 844},
    },
  });
};

/** A browser shows text that stands outside a `<Text>`. A phone crashes on it. */
const strayText = ({type, children}) =>
  type === 'Text'
    ? []
    : (children ?? []).flatMap(child =>
        typeof child === 'string' ? [child] : strayText(child),
      );

const see = async text => {
  await screen.findAllByText(text);
  expect([screen.toJSON()].flat().flatMap(strayText)).toEqual([]);
};

const press = async (name, role = 'button') =>
  userEvent.press((await screen.findAllByRole(role, {name}))[0]);

const keyboard = event =>
  act(async () =>
    DeviceEventEmitter.emit(event, {
      endCoordinates: {screenY: 300, height: 300},
    }),
  );

test("React Native's own components draw a rider's screens", async () => {
  const errors = jest.spyOn(console, 'error');
  const {horse, ...log} = logOf({...OWN_HORSES[0], weeks: 6}, '', Date.now());
  const rider = await newRider({
    premium: true,
    horses: [{name: horse.name, ...log}],
  });
  startApp();

  fireEvent.changeText(await screen.findByLabelText('Email'), rider.email);
  fireEvent.changeText(screen.getByLabelText('Password'), TEST_PASSWORD);
  await press('Sign in');
  await press(/^Storm/);
  await see('Goal progress');

  await press('Start ride');
  await see('Sensor');
  await press('Back');
  await press(/^Sharing/);
  await see(/invite/i);
  await press('Back');
  await press('Log manually');
  await see('Effort');
  await press('Back');

  await press('Log', 'tab');
  await keyboard('keyboardDidShow');
  expect(screen.queryAllByRole('tab')).toHaveLength(0);
  await keyboard('keyboardDidHide');
  await press(/^Eventing/);
  await see('Select a stretch');
  await press('Back');

  await press('Schedule', 'tab');
  await see('Plan a session');
  await press('Goals', 'tab');
  await see('In progress');
  await press('Insights', 'tab');
  await see('Speed at 140 bpm (V140)');
  await press('Settings');
  await see('Sign out');

  expect(errors).not.toHaveBeenCalled();
}, 180_000);
