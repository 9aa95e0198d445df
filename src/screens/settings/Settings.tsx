import type {ReactElement} from 'react';
import Screen from '../../components/Screen';
import type {ScreenProps} from '../../routes';

const Settings = ({navigation}: ScreenProps<'Settings'>): ReactElement => (
  <Screen title="Settings" onBack={navigation.goBack}>
    {null}
  </Screen>
);

export default Settings;
