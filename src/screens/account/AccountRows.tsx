import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import Row from '../../components/Row';
import {useSyncStatus} from '../../contexts/SyncContext';
import {useLiveQuery} from '../../contexts/useLiveQuery';
import type {Navigation} from '../../routes';
import {countUnsynced} from '../../store/sync/unsynced';
import {headlineOf} from './syncWords';
import {RIDE_FIRST, useLeaving} from './useLeaving';

/** The account's part of Settings. */
const AccountRows = (): ReactElement => {
  const navigation = useNavigation<Navigation>();
  const {riding, signOut} = useLeaving();
  const status = useSyncStatus();
  const unsynced = useLiveQuery(countUnsynced);
  const headline = unsynced && headlineOf(status, unsynced);
  return (
    <>
      <Row
        icon={headline?.icon ?? 'cloud-outline'}
        tone={headline?.tone}
        title="Sync"
        detail={headline?.title}
        onPress={() => navigation.navigate('SyncStatus')}
      />
      <Row
        icon="logout"
        title="Sign out"
        detail={riding ? RIDE_FIRST : undefined}
        onPress={signOut}
      />
      <Row
        icon="account-remove-outline"
        tone="red"
        title="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </>
  );
};

export default AccountRows;
