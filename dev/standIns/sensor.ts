import type {Clock} from '../../src/device/Clock';
import type {
  BluetoothState,
  FoundStrap,
  HeartRateSensor,
  StrapListener,
} from '../../src/device/HeartRateSensor';
import {observed} from '../../src/tasks/Observed';

/** A `silent` strap stays connected and sends nothing. A `dropped` one is out of reach. */
export type StrapCondition = 'working' | 'silent' | 'dropped';

export type SimulatedSensor = HeartRateSensor & {
  /** Asked each second for the value to send. With null, packets come only from `send`. */
  setPulse(pulse: (() => number) | null): void;
  setStrap(condition: StrapCondition): void;
  setBluetooth(state: BluetoothState): void;
  send(bpm: number): void;
};

export const STRAPS: FoundStrap[] = [
  {id: 'girth-strap', name: 'Girth strap', rssi: -52},
  {id: 'other-strap', name: 'Strap in the next box', rssi: -88},
];

export const STEADY_BPM = 120;
const BATTERY_PERCENT = 85;

export const simulatedSensor = (clock: Clock): SimulatedSensor => {
  const bluetooth = observed<BluetoothState>('ready');
  const connected = new Set<StrapListener>();
  let condition: StrapCondition = 'working';
  let pulse: (() => number) | null = () => STEADY_BPM;

  const inReach = (): boolean =>
    bluetooth.get() === 'ready' && condition !== 'dropped';

  const dropIfOutOfReach = (): void => {
    if (!inReach()) {
      const dropped = [...connected];
      connected.clear();
      dropped.forEach(listener => listener.onDrop());
    }
  };

  return {
    watchState: onState => {
      onState(bluetooth.get());
      return bluetooth.subscribe(() => onState(bluetooth.get()));
    },
    askAccess: async () => {
      if (bluetooth.get() === 'askable') {
        bluetooth.set('ready');
      }
    },
    scan: onFound =>
      clock.every(1000, () => {
        if (inReach()) {
          STRAPS.forEach(strap => onFound(strap));
        }
      }),
    connect: (_, listener) => {
      let batteryTold = false;
      if (inReach()) {
        connected.add(listener);
      }
      const stop = clock.every(1000, () => {
        if (!connected.has(listener)) {
          stop();
          listener.onDrop();
        } else if (condition === 'working' && pulse) {
          listener.onPulse(pulse());
          if (!batteryTold) {
            batteryTold = true;
            listener.onBattery(BATTERY_PERCENT);
          }
        }
      });
      return () => {
        stop();
        connected.delete(listener);
      };
    },
    setPulse: next => {
      pulse = next;
    },
    setStrap: next => {
      condition = next;
      dropIfOutOfReach();
    },
    setBluetooth: state => {
      bluetooth.set(state);
      dropIfOutOfReach();
    },
    send: bpm => connected.forEach(listener => listener.onPulse(bpm)),
  };
};
