import type {ReactElement} from 'react';
import Screen from '../../components/Screen';
import type {ScreenProps} from '../../routes';

const Feed = ({navigation}: ScreenProps<'Feed'>): ReactElement => (
  <Screen title="Feed" onBack={navigation.goBack}>
    {null}
  </Screen>
);

export default Feed;
