import type {Clock, Stop} from '../../device/Clock';
import type {
  BluetoothState,
  HeartRateSensor,
  Strap,
} from '../../device/HeartRateSensor';
import {observed} from '../Observed';
import type {Observed} from '../Observed';
import {whileOn} from '../whileOn';
import {stayConnected} from './stayConnected';
import type {KnownStrap, StrapMemory} from './strapMemory';

export type LinkState = {
  /** Null until the phone has said. */
  bluetooth: BluetoothState | null;
  strap: KnownStrap | null;
  /** A strap is `awaited` until its first reading, and `lost` when its readings stop. */
  status: 'awaited' | 'live' | 'lost';
  bpm: number | null;
  batteryPercent: number | null;
};

export type SensorLink = {
  state: Observed<LinkState>;
  /** The strap stays connected while anyone holds the link. */
  hold(onPulse?: (bpm: number) => void): Stop;
  /** Remembers the strap as this horse's. Null forgets it. */
  choose(strap: Strap | null): Promise<void>;
};

const UNHEARD = {status: 'awaited', bpm: null, batteryPercent: null} as const;

/** The link to one horse's strap. It never connects to any other. */
export const sensorLink = (
  sensor: HeartRateSensor,
  clock: Clock,
  memory: StrapMemory,
): SensorLink => {
  const state = observed<LinkState>({bluetooth: null, strap: null, ...UNHEARD});
  const holders = new Set<{onPulse?: (bpm: number) => void}>();
  const update = (changes: Partial<LinkState>): void =>
    state.set({...state.get(), ...changes});

  const onLost = (): void => {
    if (state.get().status === 'live') {
      update({status: 'lost', bpm: null});
    }
  };

  const connect = (strap: KnownStrap): Stop =>
    stayConnected(sensor, clock, strap.id, {
      onPulse: bpm => {
        if (state.get().status === 'awaited') {
          update({strap: {...strap, lastConnectedAt: clock.now()}});
          // The strap is remembered already: a failure loses only this date.
          memory.keep(state.get().strap).catch(() => undefined);
        }
        update({status: 'live', bpm});
        holders.forEach(holder => holder.onPulse?.(bpm));
      },
      onBattery: batteryPercent => update({batteryPercent}),
      onLost,
    });

  let connection: {strapId: string; stop: Stop} | null = null;
  const settle = (changes: Partial<LinkState>): void => {
    update(changes);
    const {bluetooth, strap} = state.get();
    const wanted = holders.size > 0 && bluetooth === 'ready' ? strap : null;
    if (wanted?.id !== connection?.strapId) {
      connection?.stop();
      onLost();
      connection = wanted && {strapId: wanted.id, stop: connect(wanted)};
    }
  };

  const watchBluetooth = whileOn(() =>
    sensor.watchState(bluetooth => settle({bluetooth})),
  );
  const recalled = memory.recall().then(
    strap => settle({strap}),
    () => undefined,
  );

  return {
    state,
    hold: onPulse => {
      const holder = {onPulse};
      holders.add(holder);
      watchBluetooth(true);
      return () => {
        holders.delete(holder);
        if (holders.size === 0) {
          watchBluetooth(false);
          settle({bluetooth: null, ...UNHEARD});
        }
      };
    },
    choose: async chosen => {
      await recalled;
      const strap = chosen && {
        id: chosen.id,
        name: chosen.name,
        lastConnectedAt: null,
      };
      settle({strap, ...UNHEARD});
      await memory.keep(strap);
    },
  };
};
