import type {BleManager, Subscription} from 'react-native-ble-plx';
import type {Permission} from 'react-native-permissions';
import type {BluetoothState, HeartRateSensor} from '../../HeartRateSensor';
import {FINE_LOCATION, gateOf} from '../permissions';
import type {System} from '../permissions';

/** `Unknown` and `Resetting` pass in a moment, and are not reported. */
const RADIO_STATES: Record<string, BluetoothState | undefined> = {
  PoweredOn: 'ready',
  PoweredOff: 'off',
  Unauthorized: 'blocked',
  Unsupported: 'unsupported',
};

const ANDROID_12 = 31;

const permissionsOn = ({androidApi}: System): Permission[] => {
  if (androidApi === null) {
    return ['ios.permission.BLUETOOTH'];
  }
  return androidApi < ANDROID_12
    ? [FINE_LOCATION]
    : [
        'android.permission.BLUETOOTH_SCAN',
        'android.permission.BLUETOOTH_CONNECT',
      ];
};

/** The radio is left alone until the permission is granted: on iOS, touching it shows the question. */
export const bluetoothState = (
  managerOf: () => BleManager,
  system: System,
): Pick<HeartRateSensor, 'watchState' | 'askAccess'> => {
  const gate = gateOf(system, permissionsOn(system));
  const watchers = new Set<() => Promise<void>>();
  const refreshAll = (): void => watchers.forEach(refresh => refresh());
  system.onForeground(refreshAll);
  return {
    watchState: onState => {
      let radio: Subscription | undefined;
      let reported: BluetoothState | undefined;
      const report = (state: BluetoothState | undefined): void => {
        if (state && state !== reported) {
          reported = state;
          onState(state);
        }
      };
      const refresh = async (): Promise<void> => {
        const grant = await gate.read();
        if (!watchers.has(refresh)) {
          return;
        }
        radio?.remove();
        if (grant === 'granted') {
          radio = managerOf().onStateChange(
            state => report(RADIO_STATES[state]),
            true,
          );
        } else {
          report(grant);
        }
      };
      watchers.add(refresh);
      refresh();
      return () => {
        watchers.delete(refresh);
        radio?.remove();
      };
    },
    askAccess: async () => {
      await gate.ask();
      refreshAll();
    },
  };
};
