import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Banner from '../../components/feedback/Banner';
import {showNotice} from '../../components/feedback/notices';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import {useAccount} from '../../contexts/AccountContext';
import {useConfirm} from '../../contexts/DialogContext';
import {useStable} from '../../contexts/StableContext';
import type {ScreenProps} from '../../routes';
import {signInSchema} from '../../training/entries/credentials';
import type {Credentials} from '../../training/entries/credentials';
import CredentialsForm from '../auth/CredentialsForm';
import {RIDE_FIRST, useLeaving} from './useLeaving';

const DeleteAccount = ({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactElement => {
  const {account, confirmPassword} = useAccount();
  const {premium} = useStable();
  const {riding, deleteAccount} = useLeaving();
  const confirm = useConfirm();

  const send = async ({password}: Credentials): Promise<void> => {
    const agreed = await confirm({
      title: 'Delete your account?',
      message: 'Your whole log goes with it. This cannot be undone.',
      yes: 'Delete for good',
      destructive: true,
    });
    if (agreed) {
      await confirmPassword(password);
      await deleteAccount();
      showNotice('Your account has been deleted');
    }
  };

  return (
    <Screen
      title="Delete account"
      subtitle={account?.email}
      onBack={navigation.goBack}>
      <Card title="This cannot be undone">
        <AppText>
          Your horses, sessions, tracks, goals, plans and comments are removed
          from the server and from this phone. Your viewers lose access.
        </AppText>
      </Card>
      {premium && (
        <Banner
          tone="teal"
          icon="information-outline"
          message="This does not cancel Premium. Cancel it in the store where you bought it."
        />
      )}
      <Row
        icon="tray-arrow-up"
        title="Export your log first"
        onPress={() => navigation.navigate('ExportData')}
      />
      {riding ? (
        <Banner message={RIDE_FIRST} />
      ) : (
        <CredentialsForm
          schema={signInSchema}
          email={account?.email}
          asks="current-password"
          action="Delete my account"
          tone="red"
          onSend={send}
        />
      )}
    </Screen>
  );
};

export default DeleteAccount;
