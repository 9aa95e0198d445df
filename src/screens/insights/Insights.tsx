import type {ReactElement} from 'react';
import Screen from '../../components/Screen';
import type {ScreenProps} from '../../routes';

const Insights = ({navigation}: ScreenProps<'Insights'>): ReactElement => (
  <Screen title="Insights" onBack={navigation.goBack}>
    {null}
  </Screen>
);

export default Insights;
