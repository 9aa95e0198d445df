import type {ReactElement} from 'react';
import Screen from '../../components/Screen';
import type {ScreenProps} from '../../routes';

const JoinLog = ({navigation}: ScreenProps<'JoinLog'>): ReactElement => (
  <Screen title="JoinLog" onBack={navigation.goBack}>
    {null}
  </Screen>
);

export default JoinLog;
