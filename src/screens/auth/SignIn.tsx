import type {ReactElement} from 'react';
import Screen from '../../components/Screen';
import type {ScreenProps} from '../../routes';

const SignIn = ({navigation}: ScreenProps<'SignIn'>): ReactElement => (
  <Screen title="SignIn" onBack={navigation.goBack}>
    {null}
  </Screen>
);

export default SignIn;
