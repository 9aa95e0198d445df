import type {ReactElement} from 'react';
import Screen from '../../components/Screen';
import type {ScreenProps} from '../../routes';

const SyncStatus = ({navigation}: ScreenProps<'SyncStatus'>): ReactElement => (
  <Screen title="SyncStatus" onBack={navigation.goBack}>
    {null}
  </Screen>
);

export default SyncStatus;
