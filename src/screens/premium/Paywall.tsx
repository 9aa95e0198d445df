import type {ReactElement} from 'react';
import Screen from '../../components/Screen';
import type {ScreenProps} from '../../routes';

const Paywall = ({navigation}: ScreenProps<'Paywall'>): ReactElement => (
  <Screen title="Paywall" onBack={navigation.goBack}>
    {null}
  </Screen>
);

export default Paywall;
