import type {ReactElement} from 'react';
import Screen from '../../components/Screen';
import type {ScreenProps} from '../../routes';

const ZoneLimits = ({navigation}: ScreenProps<'ZoneLimits'>): ReactElement => (
  <Screen title="ZoneLimits" onBack={navigation.goBack}>
    {null}
  </Screen>
);

export default ZoneLimits;
