import {FitBaseType, FitEncoder} from 'fit-file-parser';
import type {FitEncoderField} from 'fit-file-parser';
import type {Reading, Recording} from '../../src/training/recording';

/** Message and field numbers are those of the FIT profile. */
type FitMessage = [number: number, fields: FitEncoderField[][]];

const SIZES = {Enum: 1, Uint8: 1, Uint16: 2, Sint32: 4, Uint32: 4};
const SEMICIRCLES = 2 ** 31 / 180;

const field = (
  number: number,
  type: keyof typeof SIZES,
  value: number | null,
  scale: number = 1,
): FitEncoderField[] =>
  value === null
    ? []
    : [
        {
          number,
          size: SIZES[type],
          baseType: FitBaseType[type],
          value: Math.round(value * scale),
        },
      ];

const time = (number: number, at: number): FitEncoderField[] =>
  field(number, 'Uint32', FitEncoder.toFitTimestamp(new Date(at)));

export const fileId = (
  type: 'activity' | 'course' | 'settings',
): FitMessage => [
  0,
  [field(0, 'Enum', {settings: 2, activity: 4, course: 6}[type])],
];

export const timerEvent = (at: number, type: 'start' | 'stop'): FitMessage => [
  21,
  [
    time(253, at),
    field(0, 'Enum', 0),
    field(1, 'Enum', type === 'start' ? 0 : 4),
  ],
];

/** With the altitude, cadence and temperature that a watch adds and the app does not read. */
export const record = ({at, lat, lon, bpm, distanceM}: Reading): FitMessage => [
  20,
  [
    time(253, at),
    field(0, 'Sint32', lat, SEMICIRCLES),
    field(1, 'Sint32', lon, SEMICIRCLES),
    field(2, 'Uint16', 2710),
    field(3, 'Uint8', bpm),
    field(4, 'Uint8', 0),
    field(5, 'Uint32', distanceM, 100),
    field(13, 'Uint8', 18),
  ],
];

export const sessionTotals = (
  startAt: number,
  seconds: number,
  metres: number,
): FitMessage => [
  18,
  [
    time(2, startAt),
    field(8, 'Uint32', seconds, 1000),
    field(9, 'Uint32', metres, 100),
  ],
];

export const localTime = (at: number, utcOffsetMin: number): FitMessage => [
  34,
  [time(253, at), time(5, at + utcOffsetMin * 60_000)],
];

export const fitFile = (messages: FitMessage[]): Uint8Array => {
  const encoder = new FitEncoder();
  messages.forEach(([number, fields]) =>
    encoder.writeMessage(number, fields.flat()),
  );
  return encoder.close();
};

/** A recording as FIT, with the timer stopped between its segments. */
export const fitOf = ({segments}: Recording): Uint8Array =>
  fitFile([
    fileId('activity'),
    ...segments.flatMap(readings => [
      timerEvent(readings[0].at, 'start'),
      ...readings.map(record),
      timerEvent(readings[readings.length - 1].at, 'stop'),
    ]),
  ]);
