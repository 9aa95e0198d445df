import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import Button from '../../components/Button';
import Columns from '../../components/Columns';
import {showNotice} from '../../components/feedback/notices';
import {useConfirm} from '../../contexts/DialogContext';
import {useStore} from '../../contexts/StoreContext';
import type {Navigation} from '../../routes';
import {deleteSessions} from '../../store/sessions';
import TrimButton from '../ride/TrimButton';
import ExportGpxButton from '../transfer/export/ExportGpxButton';
import MoveButton from './MoveButton';
import type {Shown} from './Shown';

const SessionActions = ({session, horse}: Omit<Shown, 'units'>): ReactNode => {
  const navigation = useNavigation<Navigation>();
  const store = useStore();
  const confirm = useConfirm();
  const writable = horse.access === 'write';
  const recorded = session.samplesRevision !== null;

  const remove = async (): Promise<void> => {
    const agreed = await confirm({
      title: 'Delete this session?',
      message: `Its ${recorded ? 'recording, ' : ''}ratings and comments go with it. This cannot be undone.`,
      yes: 'Delete',
      destructive: true,
    });
    if (agreed) {
      navigation.goBack();
      await store.write(db => deleteSessions(db, [session]));
      showNotice('Session deleted');
    }
  };

  return (
    <>
      {recorded && horse.share === null && (
        <Columns>
          {writable && <TrimButton sessionId={session.id} />}
          <ExportGpxButton horse={horse} session={session} />
        </Columns>
      )}
      {writable && <MoveButton session={session} />}
      {writable && (
        <Button
          label="Delete session"
          icon="delete-outline"
          look="outlined"
          tone="red"
          onPress={remove}
        />
      )}
    </>
  );
};

export default SessionActions;
