import type {Units} from './records/profile';

export const METRES_PER: Record<Units, number> = {km: 1000, mi: 1609.344};
export const SPEED_UNIT: Record<Units, string> = {km: 'km/h', mi: 'mph'};

export const fromMetres = (metres: number, units: Units): number =>
  metres / METRES_PER[units];

export const fromKmh = (kmh: number, units: Units): number =>
  fromMetres(kmh * 1000, units);

export const toKmh = (speed: number, units: Units): number =>
  (speed * METRES_PER[units]) / 1000;
