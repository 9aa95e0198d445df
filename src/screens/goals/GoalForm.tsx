import type {ReactElement} from 'react';
import Screen from '../../components/Screen';
import type {ScreenProps} from '../../routes';

const GoalForm = ({navigation}: ScreenProps<'GoalForm'>): ReactElement => (
  <Screen title="GoalForm" onBack={navigation.goBack}>
    {null}
  </Screen>
);

export default GoalForm;
