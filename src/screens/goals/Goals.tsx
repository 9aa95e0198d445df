import type {ReactElement} from 'react';
import Screen from '../../components/Screen';
import type {ScreenProps} from '../../routes';

const Goals = ({navigation}: ScreenProps<'Goals'>): ReactElement => (
  <Screen title="Goals" onBack={navigation.goBack}>
    {null}
  </Screen>
);

export default Goals;
