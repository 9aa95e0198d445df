import type {Figure} from '../../components/FigureGrid';
import type {Discipline} from '../../training/disciplines';
import {showDistance, showPulse, showSpeed} from '../../training/readouts';
import type {Units} from '../../training/records/profile';
import type {Figures} from '../../training/records/session';

/** Courses in these disciplines are timed in metres a minute. */
export const usesMetresAMinute = (discipline: Discipline): boolean =>
  discipline === 'eventing' || discipline === 'jumping';

export const showMetresAMinute = (kmh: number): string =>
  `${Math.round((kmh * 1000) / 60)} m/min`;

const ifKnown = (
  label: string,
  value: number | null,
  show: (known: number) => string,
): Figure[] => (value === null ? [] : [{label, value: show(value)}]);

/** The known distance, speeds and pulses of a session or a stretch. */
export const listedFigures = (
  {distanceM, avgSpeedKmh, maxSpeedKmh, avgHr, maxHr}: Figures,
  discipline: Discipline,
  units: Units,
): Figure[] => [
  ...ifKnown('Distance', distanceM, metres => showDistance(metres, units)),
  ...ifKnown('Average speed', avgSpeedKmh, kmh => showSpeed(kmh, units)),
  ...ifKnown('Top speed', maxSpeedKmh, kmh => showSpeed(kmh, units)),
  ...ifKnown('Average pulse', avgHr, showPulse),
  ...ifKnown('Highest pulse', maxHr, showPulse),
  ...(usesMetresAMinute(discipline)
    ? [
        ...ifKnown('Average tempo', avgSpeedKmh, showMetresAMinute),
        ...ifKnown('Top tempo', maxSpeedKmh, showMetresAMinute),
      ]
    : []),
];
