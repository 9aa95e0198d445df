import type {ReactElement} from 'react';
import Screen from '../../components/Screen';
import type {ScreenProps} from '../../routes';

const SessionDetail = ({
  navigation,
}: ScreenProps<'SessionDetail'>): ReactElement => (
  <Screen title="SessionDetail" onBack={navigation.goBack}>
    {null}
  </Screen>
);

export default SessionDetail;
