import pTimeout from 'p-timeout';
import type {BleManager, Subscription} from 'react-native-ble-plx';
import type {HeartRateSensor, StrapListener} from '../../HeartRateSensor';
import {
  BATTERY_LEVEL,
  BATTERY_SERVICE,
  batteryPercentOf,
  bpmOf,
  HEART_RATE_MEASUREMENT,
  HEART_RATE_SERVICE,
} from './packets';

/** Hanging up can wait for a disconnect event that never comes. */
const HANG_UP_MS = 2000;

const subscribe = (
  manager: BleManager,
  strapId: string,
  {onPulse, onBattery, onDrop}: StrapListener,
): Subscription[] => {
  const subscriptions = [
    manager.onDeviceDisconnected(strapId, onDrop),
    manager.monitorCharacteristicForDevice(
      strapId,
      HEART_RATE_SERVICE,
      HEART_RATE_MEASUREMENT,
      (error, measurement) => {
        const bpm = bpmOf(measurement?.value ?? '');
        if (error) {
          onDrop();
        } else if (bpm !== null) {
          onPulse(bpm);
        }
      },
    ),
  ];
  manager
    .readCharacteristicForDevice(strapId, BATTERY_SERVICE, BATTERY_LEVEL)
    .then(({value}) => batteryPercentOf(value ?? ''))
    // Not every strap has the battery service.
    .catch(() => null)
    .then(percent => percent !== null && onBattery(percent));
  return subscriptions;
};

/**
 * The library can go on calling a subscription after it is removed, so each attempt silences
 * its own. That keeps to one sample a packet however often a strap reconnects.
 */
export const strapConnector = (
  managerOf: () => BleManager,
): HeartRateSensor['connect'] => {
  const openAttempts = new Set<{strapId: string}>();
  let hangingUp: Promise<unknown> = Promise.resolve();

  const hangUpIfUnwanted = (strapId: string): void => {
    if (![...openAttempts].some(attempt => attempt.strapId === strapId)) {
      hangingUp = pTimeout(managerOf().cancelDeviceConnection(strapId), {
        milliseconds: HANG_UP_MS,
      }).catch(() => undefined);
    }
  };

  return (strapId, listener) => {
    const attempt = {strapId};
    const isOpen = (): boolean => openAttempts.has(attempt);
    let subscriptions: Subscription[] = [];

    const stop = (): void => {
      if (openAttempts.delete(attempt)) {
        subscriptions.forEach(subscription => subscription.remove());
        hangUpIfUnwanted(strapId);
      }
    };
    const onDrop = (): void => {
      if (isOpen()) {
        stop();
        listener.onDrop();
      }
    };
    const connect = async (): Promise<void> => {
      const manager = managerOf();
      await manager.connectToDevice(strapId);
      await manager.discoverAllServicesAndCharacteristicsForDevice(strapId);
      if (isOpen()) {
        subscriptions = subscribe(manager, strapId, {
          onPulse: bpm => isOpen() && listener.onPulse(bpm),
          onBattery: percent => isOpen() && listener.onBattery(percent),
          onDrop,
        });
      } else {
        hangUpIfUnwanted(strapId);
      }
    };

    openAttempts.add(attempt);
    hangingUp.then(() => (isOpen() ? connect() : undefined)).catch(onDrop);
    return stop;
  };
};
