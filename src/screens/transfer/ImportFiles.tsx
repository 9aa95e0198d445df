import type {ReactElement} from 'react';
import Screen from '../../components/Screen';
import type {ScreenProps} from '../../routes';

const ImportFiles = ({
  navigation,
}: ScreenProps<'ImportFiles'>): ReactElement => (
  <Screen title="ImportFiles" onBack={navigation.goBack}>
    {null}
  </Screen>
);

export default ImportFiles;
