import type {Discipline} from '../disciplines';
import {showBriefDuration} from '../readouts';
import type {Units} from '../records/profile';
import {fromMetres} from '../units';

/** Courses in these disciplines are timed in metres a minute. */
export const usesMetresAMinute = (discipline: Discipline): boolean =>
  discipline === 'eventing' || discipline === 'jumping';

export const showMetresAMinute = (kmh: number): string =>
  `${Math.round((kmh * 1000) / 60)} m/min`;

export const showFineDistance = (metres: number, units: Units): string =>
  `${fromMetres(metres, units).toFixed(2)} ${units}`;

/** "3 min 20 s". */
export const showFineDuration = (seconds: number): string =>
  [seconds - (seconds % 60), seconds % 60]
    .filter(part => part > 0)
    .map(showBriefDuration)
    .join(' ') || '0 s';
