import type {ReactElement} from 'react';
import Screen from '../../components/Screen';
import type {ScreenProps} from '../../routes';

const Log = ({navigation}: ScreenProps<'Log'>): ReactElement => (
  <Screen title="Log" onBack={navigation.goBack}>
    {null}
  </Screen>
);

export default Log;
