import {
  batteryPercentOf,
  bpmOf,
} from '../../../../src/device/native/bluetooth/packets';

const packet = hex =>
  Buffer.from(hex.replaceAll(' ', ''), 'hex').toString('base64');

test.each([
  ['one byte', '00 2C', 44],
  ['one byte over 127', '00 E6', 230],
  ['two bytes, the low one first', '01 02 01', 258],
  ['no contact', '04 00', 0],
  ['contact and no rate', '06 00', 0],
  ['a rate that comes with no contact', '04 51', 81],
  ['energy', '08 64 2C 01', 100],
  ['one beat interval', '16 28 00 06', 40],
  ['three beat intervals', '10 B4 55 01 56 01 54 01', 180],
  ['every field', '1F A0 00 F4 01 80 01', 160],
  ['half an interval at the end', '10 48 55 03 7F', 72],
  ['two bytes promised and one sent', '01 64', null],
  ['flags alone', '00', null],
  ['nothing', '', null],
])('a measurement with %s', (_, hex, bpm) => {
  expect(bpmOf(packet(hex))).toBe(bpm);
});

test.each([
  ['00', 0],
  ['64', 100],
  ['FF', null],
  ['', null],
])('battery level "%s"', (hex, percent) => {
  expect(batteryPercentOf(packet(hex))).toBe(percent);
});
