import {USUAL_CONDITIONS} from '../standIns/conditions';
import type {Conditions} from '../standIns/conditions';
import type {Controls} from '../standIns/standIns';

declare global {
  interface Window {
    /** How the panel and the browser tests reach into the phone's page. */
    standIns?: Controls;
  }
}

const STORED = 'dev/conditions';

/** Conditions outlast the app, as airplane mode does on a phone. */
export const storedConditions = (): Conditions => ({
  ...USUAL_CONDITIONS,
  ...JSON.parse(localStorage.getItem(STORED) ?? '{}'),
});

export const storeChanges = (changes: Partial<Conditions>): Conditions => {
  const conditions = {...storedConditions(), ...changes};
  localStorage.setItem(STORED, JSON.stringify(conditions));
  return conditions;
};
