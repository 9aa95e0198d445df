import type {ReactElement} from 'react';
import {z} from 'zod';
import Button from '../../components/Button';
import {showNotice} from '../../components/feedback/notices';
import BoundTextField from '../../components/form/BoundTextField';
import {useEntryForm} from '../../components/form/useEntryForm';
import HeroCard from '../../components/HeroCard';
import Screen from '../../components/Screen';
import {usePress} from '../../components/usePress';
import {useServerRequests} from '../../contexts/useServerRequests';
import type {ScreenProps} from '../../routes';
import {inviteCodeSchema} from '../../training/invites';
import {plainMessage} from '../../training/PlainError';
import {useLeaveGuard} from '../frame/useLeaveGuard';
import {useDisplayName} from './useDisplayName';

const SCHEMA = z.object({code: inviteCodeSchema});

const JoinLog = ({navigation}: ScreenProps<'JoinLog'>): ReactElement => {
  const {joinShare} = useServerRequests();
  const {needName, nameDialog} = useDisplayName();
  const form = useEntryForm({code: ''}, SCHEMA);
  const release = useLeaveGuard(form.edited);

  const join = usePress(
    form.handleSubmit(async ({code}) => {
      const displayName = await needName();
      if (displayName === null) {
        return;
      }
      try {
        const {horseName} = await joinShare({code, displayName});
        showNotice(`You joined the log of ${horseName}`);
        release();
        navigation.goBack();
      } catch (error) {
        form.setError('code', {message: plainMessage(error)});
      }
    }),
  );

  return (
    <Screen
      title="Join shared log"
      onBack={navigation.goBack}
      footer={
        <Button
          label="Join"
          tone="teal"
          busy={join.busy}
          onPress={join.press}
        />
      }>
      <HeroCard
        icon="account-multiple-plus-outline"
        title="Follow a horse's training"
        message="Ask its rider for an invite code. Joining is free."
      />
      <BoundTextField
        control={form.control}
        name="code"
        label="Invite code"
        hint="Type the code, or paste the whole invitation."
        placeholder="ABCD-2345"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={join.press}
      />
      {nameDialog}
    </Screen>
  );
};

export default JoinLog;
