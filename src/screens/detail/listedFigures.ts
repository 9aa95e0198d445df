import type {Figure} from '../../components/figures/FigureGrid';
import {usesMetresAMinute} from '../../training/disciplines';
import type {Discipline} from '../../training/disciplines';
import {
  showDistance,
  showDuration,
  showFineDistance,
  showMetresAMinute,
  showPulse,
  showSpeed,
  showStopwatch,
} from '../../training/readouts';
import type {Units} from '../../training/records/profile';
import type {Figures} from '../../training/records/session';

/** A stretch can be short, so it reads to the second and the hundredth. */
const GRAIN = {
  session: {time: showDuration, distance: showDistance},
  stretch: {time: showStopwatch, distance: showFineDistance},
};

const ifKnown = (
  label: string,
  value: number | null,
  show: (known: number) => string,
): Figure[] => (value === null ? [] : [{label, value: show(value)}]);

/** The known figures of a session or a stretch. */
export const listedFigures = (
  {durationSec, distanceM, avgSpeedKmh, maxSpeedKmh, avgHr, maxHr}: Figures,
  of: keyof typeof GRAIN,
  discipline: Discipline,
  units: Units,
): Figure[] => [
  {label: 'Duration', value: GRAIN[of].time(durationSec)},
  ...ifKnown('Distance', distanceM, metres =>
    GRAIN[of].distance(metres, units),
  ),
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
