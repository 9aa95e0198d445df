import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Banner from '../../components/feedback/Banner';
import {showNotice} from '../../components/feedback/notices';
import Row from '../../components/Row';
import type {Navigation} from '../../routes';
import type {Horse} from '../../training/records/horse';
import HorsePhoto from './HorsePhoto';

type Props = {
  targets: Horse[];
  /** What the move would lose, if anything. */
  warning?: string | false;
  onMove: (horseId: string) => Promise<void>;
  onClose: () => void;
};

const MoveDialog = ({
  targets,
  warning,
  onMove,
  onClose,
}: Props): ReactElement => {
  const navigation = useNavigation<Navigation>();

  const moveTo = async ({id, name}: Horse): Promise<void> => {
    await onMove(id);
    onClose();
    showNotice(`Moved to ${name}`);
  };
  const addHorse = (): void => {
    onClose();
    navigation.navigate('HorseForm');
  };

  return (
    <Dialog title="Move to which horse?" onClose={onClose}>
      {warning && <Banner tone="red" message={warning} />}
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
