import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Banner from '../../components/feedback/Banner';
import {useSyncStatus} from '../../contexts/SyncContext';
import {useLiveQuery} from '../../contexts/useLiveQuery';
import type {Navigation} from '../../routes';
import {hasStrandedWork} from '../../store/sync/refused';
import {space} from '../../theme';
import DownloadProgress from './DownloadProgress';

const PROBLEMS = {
  signedOut: {message: 'Sign in again to sync.', label: 'Sign in'},
  deleted: {message: 'This account is deleted.', label: 'Details'},
  stranded: {message: 'A deleted horse left unsynced work.', label: 'Review'},
};

/** Shows while a log is arriving, or when there is a problem that only the rider can mend. */
const SyncBar = (): ReactNode => {
  const navigation = useNavigation<Navigation>();
  const {state, download} = useSyncStatus();
  const stranded = useLiveQuery(hasStrandedWork) ? PROBLEMS.stranded : null;
  const problem =
    state === 'signedOut' || state === 'deleted' ? PROBLEMS[state] : stranded;
  const onPress = (): void => navigation.navigate('SyncStatus');
  return (
    (problem ?? download) && (
      <View style={styles.bar}>
        {problem ? (
          <Banner
            icon="account-alert-outline"
            message={problem.message}
            action={{label: problem.label, onPress}}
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
