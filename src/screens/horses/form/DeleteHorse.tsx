import type {ReactElement} from 'react';
import Button from '../../../components/Button';
import {useConfirm} from '../../../contexts/DialogContext';
import {useStore} from '../../../contexts/StoreContext';
import {deleteHorse} from '../../../store/horses';
import type {Horse} from '../../../training/records/horse';

type Props = {horse: Horse; onDeleted: () => void};

const DeleteHorse = ({horse, onDeleted}: Props): ReactElement => {
  const store = useStore();
  const confirm = useConfirm();

  const remove = async (): Promise<void> => {
    const agreed = await confirm({
      title: `Delete ${horse.name}?`,
      message:
        'Its sessions, goals, plans and shares go too, on all your phones. This cannot be undone.',
      yes: 'Delete',
      destructive: true,
    });
    if (agreed) {
      await store.write(db => deleteHorse(db, horse.id));
      onDeleted();
    }
  };

  return (
    <Button
      label="Delete horse"
      icon="delete-outline"
      look="outlined"
      tone="red"
      onPress={remove}
    />
  );
};

export default DeleteHorse;
