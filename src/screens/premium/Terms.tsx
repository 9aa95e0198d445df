import {useState} from 'react';
import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import {useServices} from '../../contexts/ServicesContext';
import {useStable} from '../../contexts/StableContext';
import PrivacyDialog from './PrivacyDialog';

const TERMS_OF_USE =
  'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

const APP_STORE = {
  account: 'Apple Account',
  subscriptions: 'https://apps.apple.com/account/subscriptions',
};
const GOOGLE_PLAY = {
  account: 'Google Play account',
  subscriptions: 'https://play.google.com/store/account/subscriptions',
};

/** What the stores require beside a subscription that renews by itself. */
const Terms = (): ReactElement => {
  const {phone} = useServices();
  const {profile, premium} = useStable();
  const [privacyShown, setPrivacyShown] = useState(false);
  const seller =
    profile.premiumSource === 'googlePlay' ? GOOGLE_PLAY : APP_STORE;
  return (
    <Card tinted title="Renewal and cancelling">
      <AppText variant="small">
        Payment is charged to your {seller.account}. Premium renews
        automatically unless you cancel at least 24 hours before the period
        ends. To cancel, open Subscriptions in that account's settings.
      </AppText>
      <AppText variant="small">
        When Premium ends, nothing is deleted. Your first horse stays as it is,
        other horses become read-only, and sharing pauses.
      </AppText>
      {premium && (
        <Button
          label="Manage subscription"
          look="outlined"
          tone="teal"
          onPress={() => phone.openLink(seller.subscriptions)}
        />
      )}
      <Columns minWidth={100}>
        <Button
          label="Terms of use"
          look="link"
          tone="teal"
          onPress={() => phone.openLink(TERMS_OF_USE)}
        />
        <Button
          label="Privacy"
          look="link"
          tone="teal"
          onPress={() => setPrivacyShown(true)}
        />
      </Columns>
      {privacyShown && <PrivacyDialog onClose={() => setPrivacyShown(false)} />}
    </Card>
  );
};

export default Terms;
