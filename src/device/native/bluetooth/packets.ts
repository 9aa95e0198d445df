import {toByteArray} from 'base64-js';

const uuidOf = (assigned: string): string =>
  `0000${assigned}-0000-1000-8000-00805f9b34fb`;

export const HEART_RATE_SERVICE = uuidOf('180d');
export const HEART_RATE_MEASUREMENT = uuidOf('2a37');
export const BATTERY_SERVICE = uuidOf('180f');
export const BATTERY_LEVEL = uuidOf('2a19');

/**
 * The rate in a Heart Rate Measurement, or null in a packet cut short. The lowest flag says that
 * it takes two bytes. Contact flags are not read: straps set them wrongly.
 */
export const bpmOf = (base64: string): number | null => {
  const packet = toByteArray(base64);
  const isWide = packet[0] % 2 === 1;
  if (packet.length < (isWide ? 3 : 2)) {
    return null;
  }
  return isWide ? packet[1] + 256 * packet[2] : packet[1];
};

/** Null for an empty packet, and for the values over 100, which are reserved. */
export const batteryPercentOf = (base64: string): number | null => {
  const [percent] = toByteArray(base64);
  return percent <= 100 ? percent : null;
};
