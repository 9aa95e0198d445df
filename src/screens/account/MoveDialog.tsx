import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import {showNotice} from '../../components/feedback/notices';
import Row from '../../components/Row';
import {useStore} from '../../contexts/StoreContext';
import type {Navigation} from '../../routes';
import {moveWork} from '../../store/sync/moveWork';
import type {Horse} from '../../training/records/horse';
import HorsePhoto from '../horses/HorsePhoto';

type Props = {fromHorseId: string; targets: Horse[]; onClose: () => void};

const MoveDialog = ({fromHorseId, targets, onClose}: Props): ReactElement => {
  const navigation = useNavigation<Navigation>();
  const store = useStore();

  const moveTo = async ({id, name}: Horse): Promise<void> => {
    await store.write(db => moveWork(db, fromHorseId, id));
    onClose();
    showNotice(`Moved to ${name}.`);
  };
  const addHorse = (): void => {
    onClose();
    navigation.navigate('HorseForm');
  };

  return (
    <Dialog title="Move to which horse?" onClose={onClose}>
      {targets.map(horse => (
        <Row
          key={horse.id}
          title={horse.name}
          leading={<HorsePhoto horse={horse} size={40} />}
          onPress={() => moveTo(horse)}
        />
      ))}
      {targets.length === 0 && (
        <>
          <AppText centred>
            You have no other horse. Add one, then come back here.
          </AppText>
          <Button label="Add horse" onPress={addHorse} />
        </>
      )}
      <Button label="Cancel" look="outlined" onPress={onClose} />
    </Dialog>
  );
};

export default MoveDialog;
