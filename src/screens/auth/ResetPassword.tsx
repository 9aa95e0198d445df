import {useState} from 'react';
import type {ReactElement} from 'react';
import Button from '../../components/Button';
import Banner from '../../components/feedback/Banner';
import {useAccount} from '../../contexts/AccountContext';
import type {ScreenProps} from '../../routes';
import {resetSchema} from '../../training/entries/credentials';
import CredentialsForm from './CredentialsForm';
import Greeting from './Greeting';

const ResetPassword = ({
  navigation,
}: ScreenProps<'ResetPassword'>): ReactElement => {
  const {sendReset} = useAccount();
  const [sentTo, setSentTo] = useState<string>();
  return (
    <Greeting
      title="Reset password"
      line="We email you a link for choosing a new one.">
      {sentTo ? (
        <Banner
          tone="green"
          icon="email-check-outline"
          message={`If ${sentTo} has an account, the link is on its way.`}
        />
      ) : (
        <CredentialsForm
          schema={resetSchema}
          action="Send link"
          onSend={({email}) => sendReset(email).then(() => setSentTo(email))}
        />
      )}
      <Button label="Back to sign in" look="link" onPress={navigation.goBack} />
    </Greeting>
  );
};

export default ResetPassword;
