import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import HeroCard from '../../../components/HeroCard';
import Screen from '../../../components/Screen';
import {dayOf} from '../../../training/days';
import {showDate} from '../../../training/readouts';
import type {Share} from '../../../training/records/share';
import {useRevoke} from './useRevoke';

const ViewerSharing = ({share}: {share: Share}): ReactElement => {
  const navigation = useNavigation();
  const revoke = useRevoke();
  const leave = (): Promise<void> =>
    revoke(share.id, {
      title: 'Leave this log?',
      message: `${share.horseName} is removed from your phone, and you need a new code to come back. Your comments stay.`,
      yes: 'Leave',
    });
  return (
    <Screen
      title="Sharing"
      subtitle={share.horseName}
      onBack={navigation.goBack}
      footer={
        <Button
          label="Leave this log"
          look="outlined"
          tone="red"
          onPress={leave}
        />
      }>
      <HeroCard
        icon="account-multiple-outline"
        title={`Shared by ${share.ownerName}`}
        message="You can read this horse's sessions, charts, goals and plans, and comment on its sessions."
      />
      <AppText variant="small" centred>
        You joined on {showDate(dayOf(share.createdAt))} and appear as{' '}
        {share.viewerName}.
      </AppText>
    </Screen>
  );
};

export default ViewerSharing;
