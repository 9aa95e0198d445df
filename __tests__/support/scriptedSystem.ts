import {settled} from './waiting';

const shortName = permission => permission.split('.').pop();

/**
 * The permissions of a phone, as react-native-permissions reports them. `held` is the state of
 * each, and `answers` what the rider will say, both by the last part of its name.
 */
export const scriptedSystem = (androidApi, {held = {}, answers = {}} = {}) => {
  const listeners = new Set();
  const asked = [];
  const check = name =>
    // Android tells of a block only in answer to a request.
    androidApi && held[name] === 'blocked'
      ? 'denied'
      : (held[name] ?? 'denied');
  const request = name => {
    if ((held[name] ?? 'denied') === 'denied') {
      asked.push(name);
      held[name] = answers[name] ?? 'granted';
    }
    return held[name];
  };
  const each = answer => async names =>
    Object.fromEntries(names.map(name => [name, answer(shortName(name))]));
  return {
    androidApi,
    held,
    asked,
    permissions: {
      checkMultiple: each(check),
      requestMultiple: each(request),
      checkLocationAccuracy: async () => held.accuracy ?? 'full',
      requestLocationAccuracy: async () =>
        (held.accuracy = answers.accuracy ?? 'full'),
      requestNotifications: async () => ({
        status: request('POST_NOTIFICATIONS'),
      }),
    },
    onForeground: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    comeBack: () => {
      listeners.forEach(listener => listener());
      return settled();
    },
  };
};

export const ANDROID_11 = 30;
export const ANDROID_14 = 34;
export const IOS = null;
