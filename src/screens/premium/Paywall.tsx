import type {ReactElement} from 'react';
import Button from '../../components/Button';
import Banner from '../../components/feedback/Banner';
import HeroCard from '../../components/HeroCard';
import Screen from '../../components/Screen';
import {useStable} from '../../contexts/StableContext';
import type {ScreenProps} from '../../routes';
import Benefits from './Benefits';
import BuyButton from './BuyButton';
import {showSubscription} from './showSubscription';
import Terms from './Terms';
import {useCheckout} from './useCheckout';
import {useOffer} from './useOffer';

const Paywall = ({navigation, route}: ScreenProps<'Paywall'>): ReactElement => {
  const {profile, premium} = useStable();
  const {buy, restore, unconfirmed, banner} = useCheckout();
  const {offer, reload} = useOffer();
  const toAddHorse = route.params?.toAddHorse;
  const status = showSubscription(profile.premiumUntil, premium);

  const footer = (
    <>
      {banner && <Banner {...banner} />}
      {!premium && !unconfirmed && (
        <BuyButton
          offer={offer}
          reload={reload}
          label={profile.premiumUntil ? 'Renew Premium' : 'Buy Premium'}
          onPress={buy}
        />
      )}
      {premium && toAddHorse && (
        <Button
          label="Add horse"
          icon="plus"
          tone="teal"
          onPress={() => navigation.replace('HorseForm')}
        />
      )}
    </>
  );

  return (
    <Screen title="Premium" onBack={navigation.goBack} footer={footer}>
      <HeroCard
        icon="crown-outline"
        title={
          toAddHorse && !premium
            ? 'Another horse needs Premium'
            : 'Canterline Premium'
        }
        message={status}
      />
      <Benefits />
      {offer !== null && (
        <Button
          label="Restore purchase"
          look="link"
          tone="teal"
          onPress={restore}
        />
      )}
      <Terms />
    </Screen>
  );
};

export default Paywall;
