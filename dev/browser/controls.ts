import {USUAL_CONDITIONS} from '../standIns/conditions';
import type {Conditions} from '../standIns/conditions';

/** How the panel and the browser tests reach into the phone's page. */
export type Controls = {
  set(changes: Partial<Conditions>): void;
};

declare global {
  interface Window {
    standIns?: Controls;
  }
}

const STORED = 'dev/conditions';

/** Conditions outlast the app, as airplane mode does on a phone. */
export const storedConditions = (): Conditions => ({
  ...USUAL_CONDITIONS,
  ...JSON.parse(localStorage.getItem(STORED) ?? '{}'),
});

export const storeConditions = (conditions: Conditions): void =>
  localStorage.setItem(STORED, JSON.stringify(conditions));
