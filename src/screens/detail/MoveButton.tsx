import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {v4 as uuid} from 'uuid';
import Button from '../../components/Button';
import {useStable} from '../../contexts/StableContext';
import {useStore} from '../../contexts/StoreContext';
import {useLiveQuery} from '../../contexts/useLiveQuery';
import type {Navigation} from '../../routes';
import {getSessionComments} from '../../store/comments';
import {moveSession} from '../../store/moveSession';
import {showCount} from '../../training/readouts';
import type {Session} from '../../training/records/session';
import MoveDialog from '../horses/MoveDialog';

/** Mends a session that was logged for the wrong horse. */
const MoveButton = ({session}: {session: Session}): ReactNode => {
  const navigation = useNavigation<Navigation>();
  const store = useStore();
  const targets = useStable().horses.filter(
    ({id, access}) => access === 'write' && id !== session.horseId,
  );
  const comments = useLiveQuery(getSessionComments, session.id);
  const [choosing, setChoosing] = useState(false);

  const move = async (horseId: string): Promise<void> => {
    const id = uuid();
    await store.write(db => moveSession(db, session.id, {id, horseId}));
    navigation.setParams({sessionId: id});
  };

  return (
    targets.length > 0 && (
      <>
        <Button
          label="Move to another horse"
          icon="swap-horizontal"
          look="outlined"
          onPress={() => setChoosing(true)}
        />
        {choosing && comments && (
          <MoveDialog
            targets={targets}
            warning={
              comments.length > 0 &&
              `Moving deletes its ${showCount(comments.length, 'comment')} for good.`
            }
            onMove={move}
            onClose={() => setChoosing(false)}
          />
        )}
      </>
    )
  );
};

export default MoveButton;
