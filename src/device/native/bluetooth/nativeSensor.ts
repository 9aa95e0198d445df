import type {BleError, BleManager, Device} from 'react-native-ble-plx';
import {PlainError} from '../../../training/PlainError';
import type {HeartRateSensor} from '../../HeartRateSensor';
import type {System} from '../permissions';
import {bluetoothState} from './bluetoothState';
import {HEART_RATE_SERVICE} from './packets';
import {strapConnector} from './strapConnector';

const LOW_LATENCY_SCAN = 2;
const LOCATION_SERVICES_DISABLED = 601;

const scanFailure = (error: BleError): PlainError =>
  new PlainError(
    error.errorCode === LOCATION_SERVICES_DISABLED
      ? 'This phone finds sensors only while Location is switched on.'
      : 'The search for sensors failed. Switch Bluetooth off and on, then try again.',
    error,
  );

export const nativeSensor = (
  Manager: typeof BleManager,
  system: System,
): HeartRateSensor => {
  let manager: BleManager | undefined;
  const managerOf = (): BleManager =>
    (manager ??= new Manager({
      // The library's background mode on iOS. A resumed ride connects to its strap by itself.
      restoreStateIdentifier: 'heart-rate',
      restoreStateFunction: () => undefined,
    }));
  return {
    ...bluetoothState(managerOf, system),
    connect: strapConnector(managerOf),
    scan: (onFound, onError) => {
      let scanning = true;
      const report = (error: BleError | null, device?: Device | null): void => {
        if (scanning && error) {
          onError(scanFailure(error));
        } else if (scanning && device) {
          const name = device.localName || device.name || 'Heart rate sensor';
          onFound({id: device.id, name, rssi: device.rssi});
        }
      };
      const services = [HEART_RATE_SERVICE];
      const options = {allowDuplicates: true, scanMode: LOW_LATENCY_SCAN};
      managerOf().startDeviceScan(services, options, report).catch(report);
      // A strap that is connected already does not advertise.
      managerOf()
        .connectedDevices(services)
        .then(
          devices => devices.forEach(device => report(null, device)),
          report,
        );
      return () => {
        scanning = false;
        managerOf().stopDeviceScan().catch(report);
      };
    },
  };
};
