import type {ReactElement} from 'react';
import Button from '../../components/Button';
import {useAccount} from '../../contexts/AccountContext';
import type {ScreenProps} from '../../routes';
import {signUpSchema} from '../../training/entries/credentials';
import CredentialsForm from './CredentialsForm';
import Greeting from './Greeting';

const SignUp = ({navigation}: ScreenProps<'SignUp'>): ReactElement => {
  const {signUp} = useAccount();
  return (
    <Greeting
      title="Create account"
      line="Free for one horse, and for reading logs shared with you.">
      <CredentialsForm
        schema={signUpSchema}
        asks="new-password"
        action="Sign up"
        onSend={({email, password}) => signUp(email, password)}
      />
      <Button
        label="I already have an account"
        look="link"
        onPress={navigation.goBack}
      />
    </Greeting>
  );
};

export default SignUp;
