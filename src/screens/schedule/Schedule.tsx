import type {ReactElement} from 'react';
import Screen from '../../components/Screen';
import type {ScreenProps} from '../../routes';

const Schedule = ({navigation}: ScreenProps<'Schedule'>): ReactElement => (
  <Screen title="Schedule" onBack={navigation.goBack}>
    {null}
  </Screen>
);

export default Schedule;
