import type {FoundSession} from '../../../formats/FoundSession';
import {startTimeOf} from '../../../training/days';
import {
  showCount,
  showDate,
  showDistance,
  showDuration,
  showPulse,
} from '../../../training/readouts';
import type {Units} from '../../../training/records/profile';

export const showFoundStart = ({start, timed}: FoundSession): string =>
  showDate(start.day) + (timed ? `, ${startTimeOf(start)}` : '');

export const showFoundFigures = (
  {figures}: FoundSession,
  units: Units,
): string =>
  [
    showDuration(figures.durationSec),
    figures.distanceM !== null && showDistance(figures.distanceM, units),
    figures.avgHr !== null && showPulse(figures.avgHr),
  ]
    .filter(Boolean)
    .join(' · ');

/** One session with its figures, or how many there are and from when. */
export const showFound = (found: FoundSession[], units: Units): string => {
  if (found.length <= 1) {
    return found
      .map(one => `${showFoundStart(one)}\n${showFoundFigures(one, units)}`)
      .join('');
  }
  const days = found.map(({start}) => start.day);
  const first = days.reduce((a, b) => (a < b ? a : b));
  const last = days.reduce((a, b) => (a > b ? a : b));
  const span = [...new Set([first, last])].map(showDate).join(' – ');
  return `${showCount(found.length, 'session')}\n${span}`;
};
