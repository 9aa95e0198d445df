import type {ReactElement} from 'react';
import Screen from '../../components/Screen';
import type {ScreenProps} from '../../routes';

const SessionReview = ({
  navigation,
}: ScreenProps<'SessionReview'>): ReactElement => (
  <Screen title="SessionReview" onBack={navigation.goBack}>
    {null}
  </Screen>
);

export default SessionReview;
