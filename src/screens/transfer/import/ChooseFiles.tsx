import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/Screen';
import {useServices} from '../../../contexts/ServicesContext';
import {useSyncStatus} from '../../../contexts/SyncContext';
import type {PickedFile} from '../../../device/Files';
import DownloadProgress from '../../account/DownloadProgress';
import PastImports from './PastImports';

type Props = {onChosen: (files: PickedFile[]) => Promise<void>};

const ChooseFiles = ({onChosen}: Props): ReactElement => {
  const navigation = useNavigation();
  const {files} = useServices();
  const {state, download} = useSyncStatus();
  // Duplicates are told from the sessions that have arrived. Offline there is nothing to wait for.
  const downloading = download !== null && state === 'syncing';
  return (
    <Screen title="Import" onBack={navigation.goBack}>
      <DownloadProgress />
      <EmptyState
        icon="watch-import"
        title="Bring your history"
        hint="GPX, TCX or FIT from a watch or another app, or a spreadsheet saved as CSV. Choose as many as you like.">
        <Button
          label="Choose files"
          icon="folder-open-outline"
          disabled={downloading}
          onPress={() => files.pickFiles().then(onChosen)}
        />
        <AppText variant="small" centred>
          You see a preview first, and nothing is added twice.
        </AppText>
      </EmptyState>
      <PastImports />
    </Screen>
  );
};

export default ChooseFiles;
