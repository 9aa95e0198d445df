import type {ReactElement} from 'react';
import Screen from '../../components/Screen';
import type {ScreenProps} from '../../routes';

const Sharing = ({navigation}: ScreenProps<'Sharing'>): ReactElement => (
  <Screen title="Sharing" onBack={navigation.goBack}>
    {null}
  </Screen>
);

export default Sharing;
