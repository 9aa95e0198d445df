import type {ReactElement} from 'react';
import Screen from '../../components/Screen';
import type {ScreenProps} from '../../routes';

const Horses = ({navigation}: ScreenProps<'Horses'>): ReactElement => (
  <Screen title="Horses" onBack={navigation.goBack}>
    {null}
  </Screen>
);

export default Horses;
