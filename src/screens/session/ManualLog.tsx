import type {ReactElement} from 'react';
import Screen from '../../components/Screen';
import type {ScreenProps} from '../../routes';

const ManualLog = ({navigation}: ScreenProps<'ManualLog'>): ReactElement => (
  <Screen title="ManualLog" onBack={navigation.goBack}>
    {null}
  </Screen>
);

export default ManualLog;
