import type {Location} from '../../Location';
import type {System} from '../permissions';
import {androidAccess, iosAccess} from './locationAccess';
import type {Geolocation} from './locationAccess';

/** The library's defaults are a 100 m filter, a fix every 10 s and an accuracy of a city block. */
const RIDE_OPTIONS = {
  accuracy: {android: 'high', ios: 'best'},
  distanceFilter: 0,
  // Twice the rate that is kept, so that a fix a moment early does not double a step.
  interval: 1000,
  fastestInterval: 1000,
  showsBackgroundLocationIndicator: true,
  // GPS alone will do: Google's network location is not asked for.
  showLocationDialog: false,
  forceRequestLocation: true,
} as const;

/** iOS reports no error when precise location is withdrawn. Its fixes become this coarse. */
const APPROXIMATE_M = 500;

export const nativeLocation = (
  geolocation: Geolocation,
  system: System,
): Location => {
  const accessOn = system.androidApi === null ? iosAccess : androidAccess;
  const {access, askAccess} = accessOn(geolocation, system);
  return {
    access,
    askAccess,
    watch: (onFix, onLost) => {
      let watching = true;
      let coarse = false;
      // An error may only mean that there is no fix just now.
      const checkAccess = async (): Promise<void> => {
        const now = await access();
        if (watching && now !== 'granted') {
          onLost(now);
        }
      };
      const watchId = geolocation.watchPosition(
        ({timestamp, coords: {latitude, longitude, accuracy}}) => {
          if (!coarse && accuracy > APPROXIMATE_M) {
            checkAccess();
          }
          coarse = accuracy > APPROXIMATE_M;
          // Below 0 is iOS's mark of an invalid position, and 0 is Android's of an unknown accuracy.
          if (accuracy >= 0) {
            onFix({
              at: Math.round(timestamp),
              lat: latitude,
              lon: longitude,
              accuracyM: accuracy || null,
            });
          }
        },
        checkAccess,
        RIDE_OPTIONS,
      );
      return () => {
        watching = false;
        geolocation.clearWatch(watchId);
      };
    },
  };
};
