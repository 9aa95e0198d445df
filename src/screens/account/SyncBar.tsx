import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Banner from '../../components/feedback/Banner';
import {useSyncStatus} from '../../contexts/SyncContext';
import type {Navigation} from '../../routes';
import {space} from '../../theme';
import DownloadProgress from './DownloadProgress';

const STOPPED = {
  signedOut: {message: 'Sign in again to sync.', label: 'Sign in'},
  deleted: {message: 'This account is deleted.', label: 'Details'},
};

/** Shows while a log is arriving, or when syncing has stopped in a way that only the rider can mend. */
const SyncBar = (): ReactNode => {
  const navigation = useNavigation<Navigation>();
  const {state, download} = useSyncStatus();
  const stopped =
    state === 'signedOut' || state === 'deleted' ? STOPPED[state] : null;
  const onPress = (): void => navigation.navigate('SyncStatus');
  return (
    (stopped ?? download) && (
      <View style={styles.bar}>
        {stopped ? (
          <Banner
            icon="account-alert-outline"
            message={stopped.message}
            action={{label: stopped.label, onPress}}
          />
        ) : (
          <DownloadProgress />
        )}
      </View>
    )
  );
};

const styles = StyleSheet.create({
  bar: {marginHorizontal: 10, marginVertical: space.s},
});

export default SyncBar;
