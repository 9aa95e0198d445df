import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import type BackgroundActions from 'react-native-background-actions';
import {colors} from '../../theme';
import type {Phone} from '../Phone';
import {COARSE_LOCATION, gateOf} from './permissions';
import type {System} from './permissions';

export type Background = Pick<typeof BackgroundActions, 'start' | 'stop'>;

type Reason = Parameters<Phone['keepRunning']>[0];

const START_PATIENCE_MS = 10_000;

/** Resolves once the service is up. Android ends an app that stops a service any sooner. */
const startService = (background: Background, reason: Reason): Promise<void> =>
  new Promise((resolve, reject) => {
    const untilStopped = (): Promise<void> => new Promise(() => resolve());
    background
      .start(untilStopped, {
        taskName: 'Ride',
        taskTitle: 'Ride in progress',
        taskDesc: 'Canterline keeps recording with the screen locked.',
        taskIcon: {name: 'ic_ride', type: 'drawable'},
        color: colors.navy,
        foregroundServiceType:
          reason === 'location'
            ? ['location', 'connectedDevice']
            : ['connectedDevice'],
      })
      .catch(reject);
  });

/** One foreground service for as long as anything holds it. */
export const rideService = (
  background: Background,
  system: System,
): Phone['keepRunning'] => {
  const holds = new Set<{reason: Reason}>();
  const location = gateOf(system, [COARSE_LOCATION]);
  const isAndroid = system.androidApi !== null;
  const inTurn = pLimit(1);
  let running: Reason | null = null;

  // Android ends an app that starts a location service without the permission.
  const wantsLocation = async (): Promise<boolean> =>
    isAndroid &&
    [...holds].some(hold => hold.reason === 'location') &&
    (await location.read()) === 'granted';

  const matchHolds = async (): Promise<void> => {
    const wanted = (await wantsLocation()) ? 'location' : 'sensor';
    // A location service also serves the sensor, and could not be started again from the background.
    const isOutgrown = running === 'sensor' && wanted === 'location';
    if (running && (holds.size === 0 || isOutgrown)) {
      running = null;
      await background.stop();
    }
    if (!running && holds.size > 0) {
      await pTimeout(startService(background, wanted), {
        milliseconds: START_PATIENCE_MS,
      });
      running = wanted;
      if (isAndroid) {
        await system.permissions.requestNotifications();
      }
    }
  };

  // Android refuses a start from the background. It is made good on the next return.
  const update = (): void => {
    inTurn(matchHolds).catch(() => undefined);
  };
  system.onForeground(update);

  return reason => {
    const hold = {reason};
    holds.add(hold);
    update();
    return () => {
      holds.delete(hold);
      update();
    };
  };
};
