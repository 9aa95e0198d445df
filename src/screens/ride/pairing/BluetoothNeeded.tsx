import type {ReactElement} from 'react';
import Button from '../../../components/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import {useServices} from '../../../contexts/ServicesContext';
import type {BluetoothState} from '../../../device/HeartRateSensor';

type Lacking = Exclude<BluetoothState, 'ready'>;

const WORDS: Record<Lacking, {title: string; hint: string}> = {
  askable: {
    title: 'Find your heart rate sensor',
    hint: "Canterline uses Bluetooth only to find your horse's sensor and read its pulse.",
  },
  blocked: {
    title: 'Bluetooth is not allowed',
    hint: 'Allow it for Canterline in Settings to use a heart rate sensor.',
  },
  off: {
    title: 'Bluetooth is off',
    hint: 'Switch it on, and the search starts by itself.',
  },
  unsupported: {
    title: 'This phone cannot use a sensor',
    hint: 'Heart rate sensors need Bluetooth Low Energy. Rides record without one.',
  },
};

const BluetoothNeeded = ({state}: {state: Lacking}): ReactElement => {
  const {phone, sensor} = useServices();
  return (
    <EmptyState
      icon={state === 'askable' ? 'bluetooth-connect' : 'bluetooth-off'}
      {...WORDS[state]}>
      {state === 'askable' && (
        <Button label="Continue" onPress={() => sensor.askAccess()} />
      )}
      {state === 'blocked' && (
        <Button label="Settings" onPress={() => phone.openSettings()} />
      )}
    </EmptyState>
  );
};

export default BluetoothNeeded;
