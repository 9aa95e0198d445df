import type {ReactElement} from 'react';
import Screen from '../../components/Screen';
import type {ScreenProps} from '../../routes';

const TrimSession = ({
  navigation,
}: ScreenProps<'TrimSession'>): ReactElement => (
  <Screen title="TrimSession" onBack={navigation.goBack}>
    {null}
  </Screen>
);

export default TrimSession;
