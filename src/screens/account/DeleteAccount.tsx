import type {ReactElement} from 'react';
import Screen from '../../components/Screen';
import type {ScreenProps} from '../../routes';

const DeleteAccount = ({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactElement => (
  <Screen title="DeleteAccount" onBack={navigation.goBack}>
    {null}
  </Screen>
);

export default DeleteAccount;
