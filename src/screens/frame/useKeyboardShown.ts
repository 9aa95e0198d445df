import {useSyncExternalStore} from 'react';
import {Keyboard} from 'react-native';

const subscribe = (listener: () => void): (() => void) => {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
};

export const useKeyboardShown = (): boolean =>
  useSyncExternalStore(subscribe, () => Keyboard.isVisible());
