import type {ReactElement} from 'react';
import Button from '../../../components/Button';
import {useConfirm} from '../../../contexts/DialogContext';
import type {OpenRide} from '../../../tasks/recorder/OpenRide';

type Props = {ride: OpenRide; onDiscarded: () => void};

const DiscardRide = ({ride, onDiscarded}: Props): ReactElement => {
  const confirm = useConfirm();
  const discard = async (): Promise<void> => {
    const agreed = await confirm({
      title: 'Discard this ride?',
      message: 'All that was recorded is deleted for good.',
      yes: 'Discard',
      no: 'Keep it',
      destructive: true,
    });
    if (agreed) {
      await ride.discard();
      onDiscarded();
    }
  };
  return (
    <Button label="Discard ride" look="link" tone="red" onPress={discard} />
  );
};

export default DiscardRide;
