import type * as Library from 'react-native-permissions';
import type {Permission} from 'react-native-permissions';
import type {Phone} from '../Phone';

type Permissions = Pick<
  typeof Library,
  | 'checkMultiple'
  | 'requestMultiple'
  | 'checkLocationAccuracy'
  | 'requestLocationAccuracy'
  | 'requestNotifications'
>;

/** What every adapter that asks for a permission is handed. */
export type System = {
  /** Null on iOS. */
  androidApi: number | null;
  permissions: Permissions;
  onForeground: Phone['onForeground'];
};

type Grant = 'granted' | 'askable' | 'blocked';
type Gate = {read(): Promise<Grant>; ask(): Promise<Grant>};

export const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
export const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

const grantOf = (answers: Record<string, string>): Grant => {
  const refusals = Object.values(answers).filter(one => one !== 'granted');
  if (refusals.length === 0) {
    return 'granted';
  }
  return refusals.every(one => one === 'denied') ? 'askable' : 'blocked';
};

/**
 * Permissions that are asked for together. Android tells that one is blocked only when it is
 * asked for, so that answer is kept until the rider has been away, perhaps in Settings.
 */
export const gateOf = (
  {permissions, onForeground}: System,
  names: Permission[],
): Gate => {
  let blocked = false;
  onForeground(() => {
    blocked = false;
  });
  return {
    read: async () => {
      const grant = grantOf(await permissions.checkMultiple(names));
      return blocked && grant === 'askable' ? 'blocked' : grant;
    },
    ask: async () => {
      const grant = grantOf(await permissions.requestMultiple(names));
      blocked = grant === 'blocked';
      return grant;
    },
  };
};
