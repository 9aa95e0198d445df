import type {ReactElement} from 'react';
import Button from '../../components/Button';
import {useConfirm} from '../../contexts/DialogContext';
import {useStore} from '../../contexts/StoreContext';
import type {Query} from '../../store/Store';

type Props = {
  label: string;
  /** The question that is asked first. */
  title: string;
  message: string;
  deletion: Query<void>;
  onDeleted: () => void;
};

const DeleteButton = ({
  label,
  deletion,
  onDeleted,
  ...question
}: Props): ReactElement => {
  const store = useStore();
  const confirm = useConfirm();

  const remove = async (): Promise<void> => {
    if (await confirm({...question, yes: 'Delete', destructive: true})) {
      await store.write(deletion);
      onDeleted();
    }
  };

  return (
    <Button
      label={label}
      icon="delete-outline"
      look="outlined"
      tone="red"
      onPress={remove}
    />
  );
};

export default DeleteButton;
