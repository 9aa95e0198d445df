import type {ReactElement} from 'react';
import Screen from '../../components/Screen';
import type {ScreenProps} from '../../routes';

const ExportData = ({navigation}: ScreenProps<'ExportData'>): ReactElement => (
  <Screen title="ExportData" onBack={navigation.goBack}>
    {null}
  </Screen>
);

export default ExportData;
