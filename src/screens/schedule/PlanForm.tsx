import type {ReactElement} from 'react';
import Screen from '../../components/Screen';
import type {ScreenProps} from '../../routes';

const PlanForm = ({navigation}: ScreenProps<'PlanForm'>): ReactElement => (
  <Screen title="PlanForm" onBack={navigation.goBack}>
    {null}
  </Screen>
);

export default PlanForm;
