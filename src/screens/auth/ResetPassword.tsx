import type {ReactElement} from 'react';
import Screen from '../../components/Screen';
import type {ScreenProps} from '../../routes';

const ResetPassword = ({
  navigation,
}: ScreenProps<'ResetPassword'>): ReactElement => (
  <Screen title="ResetPassword" onBack={navigation.goBack}>
    {null}
  </Screen>
);

export default ResetPassword;
