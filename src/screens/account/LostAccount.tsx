import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import {showNotice} from '../../components/feedback/notices';
import {useAccount} from '../../contexts/AccountContext';
import {useSync} from '../../contexts/SyncContext';
import type {Navigation} from '../../routes';
import {signInSchema} from '../../training/entries/credentials';
import CredentialsForm from '../auth/CredentialsForm';
import {useLeaving} from './useLeaving';

const SignInAgain = (): ReactElement => {
  const {account, confirmPassword, sendReset} = useAccount();
  const sync = useSync();
  const email = account?.email ?? '';
  return (
    <>
      <AppText>
        The server no longer accepts this phone's sign-in, perhaps because the
        password has changed. Your log is safe here. Enter the password of{' '}
        {email} to sync it.
      </AppText>
      <CredentialsForm
        schema={signInSchema}
        email={email}
        asks="current-password"
        action="Sign in"
        onSend={({password}) => confirmPassword(password).then(sync.syncNow)}
      />
      <Button
        label="Forgot password?"
        look="link"
        onPress={() =>
          sendReset(email).then(() =>
            showNotice(`A link is on its way to ${email}`),
          )
        }
      />
    </>
  );
};

const Deleted = (): ReactElement => {
  const navigation = useNavigation<Navigation>();
  return (
    <>
      <AppText>
        This phone still has a copy of the log. You can export it from Settings
        before you remove it. If deleting the account was cut short, finish that
        first.
      </AppText>
      <Button
        label="Finish deleting"
        look="outlined"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </>
  );
};

/** What a rider can do once the server no longer knows the account that the app has open. */
const LostAccount = ({deleted}: {deleted: boolean}): ReactElement => (
  <>
    {deleted ? <Deleted /> : <SignInAgain />}
    <Button
      label="Remove from this phone"
      look={deleted ? 'filled' : 'link'}
      tone="red"
      onPress={useLeaving().removeFromPhone}
    />
  </>
);

export default LostAccount;
