import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import type {ReactElement} from 'react';
import {showProblem} from '../../../components/feedback/notices';
import {useConfirm} from '../../../contexts/DialogContext';
import {useStable} from '../../../contexts/StableContext';
import {useStore} from '../../../contexts/StoreContext';
import {useObserved} from '../../../contexts/useObserved';
import {createImporter} from '../../../tasks/transfer/importer';
import type {Destination} from '../../../tasks/transfer/saveFound';
import type {StabledHorse} from '../../../training/premium';
import ChooseFiles from './ChooseFiles';
import DestinationFields from './DestinationFields';
import ExplainLog from './ExplainLog';
import FileList from './FileList';

/** Choosing files, explaining a log, and the list that goes from preview to result. */
const ImportSteps = ({horses}: {horses: StabledHorse[]}): ReactElement => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const store = useStore();
  const {chosen} = useStable();
  const importer = useMemo(() => createImporter(store), [store]);
  const state = useObserved(importer);
  const [picked, setPicked] = useState<Partial<Destination>>({
    horseId: chosen?.id,
  });
  const [explained, setExplained] = useState<number | null>(null);

  const horse = horses.find(({id}) => id === picked.horseId) ?? horses[0];
  const destination = {
    horseId: horse.id,
    discipline: picked.discipline ?? horse.mainDiscipline,
  };
  const {stage, files} = state;

  useEffect(() => importer.cancel, [importer]);

  useEffect(() => {
    if (importer.get().stage === 'preview') {
      importer.preview(horse.id).catch(showProblem);
    }
  }, [importer, horse.id]);

  const unfinished =
    stage !== 'done' && files.some(file => file.expected?.added);
  usePreventRemove(unfinished || explained !== null, async ({data}) => {
    if (explained !== null) {
      return setExplained(null);
    }
    const leaves = await confirm({
      title: 'Leave this import?',
      message:
        stage === 'saving'
          ? 'The files saved so far stay in the log. The rest are not imported.'
          : 'These files have not been imported yet.',
      yes: 'Leave',
      no: 'Stay',
    });
    if (leaves) {
      navigation.dispatch(data.action);
    }
  });

  if (stage === 'idle') {
    return <ChooseFiles onChosen={all => importer.read(all, horse.id)} />;
  }
  if (explained !== null) {
    return (
      <ExplainLog
        file={files[explained]}
        onDone={choices => {
          setExplained(null);
          return importer.reread(explained, choices, horse.id);
        }}
      />
    );
  }
  return (
    <FileList
      importer={importer}
      state={state}
      horse={horse}
      destination={destination}
      onExplain={setExplained}>
      {stage === 'preview' && (
        <DestinationFields
          horses={horses}
          files={files}
          value={destination}
          onChange={change => setPicked({...picked, ...change})}
        />
      )}
    </FileList>
  );
};

export default ImportSteps;
