import type {ReactElement} from 'react';
import Button from '../../components/Button';
import Columns from '../../components/Columns';
import {useAccount} from '../../contexts/AccountContext';
import type {ScreenProps} from '../../routes';
import {signInSchema} from '../../training/entries/credentials';
import CredentialsForm from './CredentialsForm';
import Greeting from './Greeting';

const SignIn = ({navigation}: ScreenProps<'SignIn'>): ReactElement => {
  const {signIn} = useAccount();
  return (
    <Greeting title="Canterline" line="Your horse's training log">
      <CredentialsForm
        schema={signInSchema}
        asks="current-password"
        action="Sign in"
        onSend={({email, password}) => signIn(email, password)}
      />
      <Columns>
        <Button
          label="Create account"
          look="link"
          onPress={() => navigation.navigate('SignUp')}
        />
        <Button
          label="Forgot password?"
          look="link"
          onPress={() => navigation.navigate('ResetPassword')}
        />
      </Columns>
    </Greeting>
  );
};

export default SignIn;
