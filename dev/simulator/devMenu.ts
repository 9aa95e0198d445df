import {DevSettings} from 'react-native';
import type {Conditions} from '../standIns/conditions';
import type {Controls} from '../standIns/standIns';

const CHANGES: Record<string, Partial<Conditions>> = {
  'Ride 3 km at 120 bpm': {route: 'steady', pulse: 'steady'},
  'Ride a conditioning set': {route: 'conditioning', pulse: 'route'},
  'Replay in real time': {speed: 1},
  'Replay at 60×': {speed: 60},
  'Drop the sensor': {strap: 'dropped'},
  'Bring the sensor back': {strap: 'working'},
  'Deny location': {location: 'blocked'},
  'Allow location': {location: 'granted'},
};

/** A simulator has no panel beside it, so the controls go into React Native's Dev Menu. */
export const addToDevMenu = ({set, expirePremium}: Controls): void => {
  for (const [title, changes] of Object.entries(CHANGES)) {
    DevSettings.addMenuItem(title, () => set(changes));
  }
  DevSettings.addMenuItem('Expire Premium', expirePremium);
};
