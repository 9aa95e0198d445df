import type * as Library from 'react-native-geolocation-service';
import type {Location, LocationAccess} from '../../Location';
import {COARSE_LOCATION, FINE_LOCATION, gateOf} from '../permissions';
import type {System} from '../permissions';

export type Geolocation = Pick<
  typeof Library,
  'watchPosition' | 'clearWatch' | 'getCurrentPosition' | 'requestAuthorization'
>;

type Access = Omit<Location, 'watch'>;

const POSITION_UNAVAILABLE = 2;

// On both systems a ride started on screen goes on in the background, so refusing
// background location refuses nothing.

export const androidAccess = (
  geolocation: Geolocation,
  system: System,
): Access => {
  const precise = gateOf(system, [FINE_LOCATION, COARSE_LOCATION]);
  const coarse = gateOf(system, [COARSE_LOCATION]);
  const background = gateOf(system, [
    'android.permission.ACCESS_BACKGROUND_LOCATION',
  ]);

  // The library has no call for the phone's location switch. A request fails at once when it is off.
  const isSwitchedOn = (): Promise<boolean> =>
    new Promise(resolve =>
      geolocation.getCurrentPosition(
        () => resolve(true),
        error => resolve(error.code !== POSITION_UNAVAILABLE),
        {timeout: 100, showLocationDialog: false, forceRequestLocation: true},
      ),
    );

  const access = async (): Promise<LocationAccess> => {
    const grant = await precise.read();
    if (grant === 'granted') {
      return (await isSwitchedOn()) ? 'granted' : 'off';
    }
    return (await coarse.read()) === 'granted' ? 'approximate' : grant;
  };

  return {
    access,
    askAccess: async () => {
      if ((await precise.ask()) === 'granted') {
        await background.ask();
      }
      return access();
    },
  };
};

export const iosAccess = (geolocation: Geolocation, system: System): Access => {
  const inUse = gateOf(system, ['ios.permission.LOCATION_WHEN_IN_USE']);
  const background = gateOf(system, ['ios.permission.LOCATION_ALWAYS']);
  const {permissions} = system;

  const access = async (): Promise<LocationAccess> => {
    const grant = await inUse.read();
    if (grant === 'granted') {
      const accuracy = await permissions.checkLocationAccuracy();
      return accuracy === 'full' ? 'granted' : 'approximate';
    }
    // The phone's switch reads as a refusal. Once refused, this call shows no question.
    return grant === 'blocked' &&
      (await geolocation.requestAuthorization('whenInUse')) === 'disabled'
      ? 'off'
      : grant;
  };

  return {
    access,
    askAccess: async () => {
      if ((await inUse.ask()) === 'granted') {
        // The key names a text in Info.plist.
        await permissions.requestLocationAccuracy({purposeKey: 'Ride'});
        await background.ask();
      }
      return access();
    },
  };
};
