import type {ReactElement} from 'react';
import Screen from '../../components/Screen';
import type {ScreenProps} from '../../routes';

const SensorPairing = ({
  navigation,
}: ScreenProps<'SensorPairing'>): ReactElement => (
  <Screen title="SensorPairing" onBack={navigation.goBack}>
    {null}
  </Screen>
);

export default SensorPairing;
