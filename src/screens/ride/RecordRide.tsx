import type {ReactElement} from 'react';
import Screen from '../../components/Screen';
import type {ScreenProps} from '../../routes';

const RecordRide = ({navigation}: ScreenProps<'RecordRide'>): ReactElement => (
  <Screen title="RecordRide" onBack={navigation.goBack}>
    {null}
  </Screen>
);

export default RecordRide;
