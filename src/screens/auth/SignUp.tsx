import type {ReactElement} from 'react';
import Screen from '../../components/Screen';
import type {ScreenProps} from '../../routes';

const SignUp = ({navigation}: ScreenProps<'SignUp'>): ReactElement => (
  <Screen title="SignUp" onBack={navigation.goBack}>
    {null}
  </Screen>
);

export default SignUp;
