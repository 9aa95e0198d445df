import {useRef} from 'react';
import type {ReactElement} from 'react';
import {v4 as uuid} from 'uuid';
import Button from '../../../components/Button';
import {useServerRequests} from '../../../contexts/useServerRequests';
import {useDisplayName} from '../useDisplayName';

type Props = {horseId: string; onInvited: () => void};

const InviteButton = ({horseId, onInvited}: Props): ReactElement => {
  const {createInvite} = useServerRequests();
  const {needName, nameDialog} = useDisplayName();
  // Kept through a failure, so that a lost answer does not leave a second code open.
  const inviteId = useRef<string>(null);

  const invite = async (): Promise<void> => {
    const displayName = await needName();
    if (displayName !== null) {
      inviteId.current ??= uuid();
      await createInvite({horseId, displayName, inviteId: inviteId.current});
      inviteId.current = null;
      onInvited();
    }
  };

  return (
    <>
      <Button
        label="Create invite code"
        icon="account-plus-outline"
        tone="teal"
        onPress={invite}
      />
      {nameDialog}
    </>
  );
};

export default InviteButton;
