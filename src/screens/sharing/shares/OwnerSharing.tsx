import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import type {ReactElement} from 'react';
import type {ScrollView} from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Banner from '../../../components/feedback/Banner';
import HeroCard from '../../../components/HeroCard';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import {useStable} from '../../../contexts/StableContext';
import type {Navigation} from '../../../routes';
import {INVITE_DAYS, openInvitesOf} from '../../../training/invites';
import {viewersOf} from '../../../training/premium';
import type {Horse} from '../../../training/records/horse';
import InviteButton from './InviteButton';
import InviteCard from './InviteCard';
import ViewerRow from './ViewerRow';

const OwnerSharing = ({horse}: {horse: Horse}): ReactElement => {
  const navigation = useNavigation<Navigation>();
  const {shares, premium, profile} = useStable();
  const scroller = useRef<ScrollView>(null);
  const viewers = viewersOf(shares, horse.id);
  const invites = openInvitesOf(shares, horse.id, Date.now());
  const isPrivate = viewers.length + invites.length === 0;

  const footer = premium ? (
    <InviteButton
      horseId={horse.id}
      onInvited={() => scroller.current?.scrollTo({y: 0})}
    />
  ) : (
    <Button
      label={profile.premiumUntil ? 'Renew to share' : 'Share with Premium'}
      icon="crown-outline"
      tone="teal"
      onPress={() => navigation.navigate('Paywall')}
    />
  );

  return (
    <Screen
      title="Sharing"
      subtitle={horse.name}
      onBack={navigation.goBack}
      scrollRef={scroller}
      footer={footer}>
      {isPrivate && (
        <HeroCard
          icon="account-multiple-outline"
          title="Only you see this log"
          message="Invite an instructor or a fellow rider to follow it."
        />
      )}
      {!isPrivate && !premium && (
        <Banner
          icon="pause-circle-outline"
          message="Sharing is paused because Premium has ended. It resumes when you renew."
        />
      )}
      <Banner
        tone="teal"
        icon="map-marker-alert-outline"
        message="GPS tracks reveal where your horse is kept. Invite only people you trust."
      />
      {invites.length > 0 && (
        <Section title="Open invites">
          {invites.map(invite => (
            <InviteCard key={invite.id} invite={invite} />
          ))}
        </Section>
      )}
      {viewers.length > 0 && (
        <Section title="Viewers">
          {viewers.map(share => (
            <ViewerRow key={share.id} share={share} paused={!premium} />
          ))}
        </Section>
      )}
      <Card tinted title="How sharing works">
        <AppText variant="small">
          A code lets one person join within {INVITE_DAYS} days, with a free
          account.
        </AppText>
        <AppText variant="small">
          Viewers see this horse's sessions, charts, goals and plans, and can
          comment. They cannot change anything, or see your other horses.
        </AppText>
      </Card>
    </Screen>
  );
};

export default OwnerSharing;
