import type {LinkState} from '../../tasks/sensor/sensorLink';

export const SENSOR_LOST = 'Sensor lost – reconnecting';

/** At or under this, a strap may not last a long ride. */
export const LOW_BATTERY_PERCENT = 15;

export const showLink = ({strap, bluetooth, status}: LinkState): string => {
  if (!strap) {
    return 'No sensor paired';
  }
  if (bluetooth !== 'ready') {
    return 'Needs Bluetooth';
  }
  return {
    awaited: 'Waiting for a pulse',
    live: 'Connected',
    lost: SENSOR_LOST,
  }[status];
};
