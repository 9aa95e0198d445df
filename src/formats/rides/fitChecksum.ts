/* eslint-disable no-bitwise */
import {FitEncoder} from 'fit-file-parser';

/** The checksum of each pair of bytes. It is linear, so those of the 16 single bits give the rest. */
const PAIR_SUMS = new Uint16Array(0x10000);
for (let bit = 1; bit < PAIR_SUMS.length; bit *= 2) {
  const sum = FitEncoder.calculateCRC([bit & 0xff, bit >> 8]);
  for (let lower = 0; lower < bit; lower += 1) {
    PAIR_SUMS[bit + lower] = sum ^ PAIR_SUMS[lower];
  }
}

/**
 * Whether bytes end in their own checksum, which makes the sum of them all 0.
 * The library's function would add a quarter to the time of decoding a file.
 */
export const endsInChecksum = (bytes: Uint8Array): boolean => {
  // A leading 0 changes no checksum, and makes an odd length even.
  const pairs = new Uint16Array(Math.ceil(bytes.length / 2));
  new Uint8Array(pairs.buffer).set(bytes, bytes.length % 2);
  const sums = PAIR_SUMS;
  let sum = 0;
  for (let index = 0, end = pairs.length; index < end; index += 1) {
    sum = sums[sum ^ pairs[index]];
  }
  return sum === 0;
};
