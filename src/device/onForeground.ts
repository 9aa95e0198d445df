import {AppState} from 'react-native';
import type {Phone} from './Phone';

export const onForeground: Phone['onForeground'] = listener => {
  const changes = AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener();
    }
  });
  return () => changes.remove();
};
