import type NetInfo from '@react-native-community/netinfo';
import type {Linking, Vibration} from 'react-native';
import type {Phone} from '../Phone';
import type {System} from './permissions';
import {rideService} from './rideService';
import type {Background} from './rideService';

type Libraries = {
  background: Background;
  netInfo: Pick<typeof NetInfo, 'configure' | 'addEventListener'>;
  linking: Pick<Linking, 'openSettings' | 'openURL'>;
  vibration: Pick<Vibration, 'vibrate'>;
};

/** Every buzz lasts 400 ms on iOS. Starts this far apart keep two from running together. */
const IOS_BUZZ_MS = 500;

/** iOS takes the times from the start of one buzz to the start of the next. */
const iosPattern = (pattern: number[]): number[] =>
  Array.from({length: Math.floor(pattern.length / 2)}, (_, buzz) =>
    buzz === 0
      ? pattern[0]
      : Math.max(pattern[2 * buzz - 1] + pattern[2 * buzz], IOS_BUZZ_MS),
  );

export const nativePhone = (
  {background, netInfo, linking, vibration}: Libraries,
  system: System,
): Phone => {
  // Left alone, it polls an address of Google's.
  netInfo.configure({reachabilityShouldRun: () => false});
  return {
    openSettings: () => linking.openSettings(),
    openLink: url => linking.openURL(url),
    vibrate: pattern =>
      vibration.vibrate(
        system.androidApi === null ? iosPattern(pattern) : pattern,
      ),
    keepRunning: rideService(background, system),
    // An unknown state counts as online, so that a sync is tried.
    watchOnline: onChange =>
      netInfo.addEventListener(({isConnected}) =>
        onChange(isConnected !== false),
      ),
    onForeground: system.onForeground,
  };
};
