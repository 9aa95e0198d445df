import type {ReactElement} from 'react';
import Screen from '../../components/Screen';
import type {ScreenProps} from '../../routes';

const EditSession = ({
  navigation,
}: ScreenProps<'EditSession'>): ReactElement => (
  <Screen title="EditSession" onBack={navigation.goBack}>
    {null}
  </Screen>
);

export default EditSession;
