import type {ReactElement} from 'react';
import Screen from '../../components/Screen';
import type {ScreenProps} from '../../routes';

const HorseForm = ({navigation}: ScreenProps<'HorseForm'>): ReactElement => (
  <Screen title="HorseForm" onBack={navigation.goBack}>
    {null}
  </Screen>
);

export default HorseForm;
