import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import Button from '../../../components/Button';
import {useStable} from '../../../contexts/StableContext';
import type {Navigation} from '../../../routes';
import type {Importer} from '../../../tasks/transfer/importer';
import type {ImportState} from '../../../tasks/transfer/ImportState';
import type {Destination} from '../../../tasks/transfer/saveFound';
import {showCount} from '../../../training/readouts';
import WorkFooter from '../WorkFooter';
import {addedIn} from './fileStatus';
import {useUndoImport} from './useUndoImport';

type Props = {importer: Importer; state: ImportState; destination: Destination};

const ImportFooter = ({importer, state, destination}: Props): ReactElement => {
  const navigation = useNavigation<Navigation>();
  const {choose} = useStable();
  const undo = useUndoImport();
  const {stage, working, importId} = state;
  const added = addedIn(state);

  if (working) {
    const {done, share, total} = working;
    return (
      <WorkFooter
        label={`${stage === 'saving' ? 'Saving' : 'Reading'} file ${done + 1} of ${total}`}
        share={(done + share) / total}
        onCancel={importer.cancel}
      />
    );
  }
  if (added === 0) {
    return (
      <Button
        label="Choose other files"
        look="outlined"
        onPress={importer.reset}
      />
    );
  }
  if (stage === 'preview') {
    return (
      <Button
        label={`Import ${showCount(added, 'session')}`}
        onPress={() => importer.save(destination)}
      />
    );
  }
  const openLog = (): void => {
    choose(destination.horseId);
    navigation.reset({routes: [{name: 'HorseHome'}, {name: 'Log'}]});
  };
  return (
    <>
      <Button
        label="Undo import"
        icon="undo"
        look="link"
        tone="red"
        onPress={async () => (await undo(importId, added)) && importer.reset()}
      />
      <Button label="Open the log" onPress={openLog} />
    </>
  );
};

export default ImportFooter;
