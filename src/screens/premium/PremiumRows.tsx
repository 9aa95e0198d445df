import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {ReactElement} from 'react';
import Row from '../../components/Row';
import {useStable} from '../../contexts/StableContext';
import type {Navigation} from '../../routes';
import NameDialog from '../sharing/NameDialog';
import {showSubscription} from './showSubscription';

/** The rows of Settings for the subscription and the display name. */
const PremiumRows = (): ReactElement => {
  const navigation = useNavigation<Navigation>();
  const {profile, premium} = useStable();
  const [renaming, setRenaming] = useState(false);
  return (
    <>
      <Row
        icon="crown-outline"
        tone="teal"
        title="Premium"
        detail={showSubscription(profile.premiumUntil, premium)}
        onPress={() => navigation.navigate('Paywall')}
      />
      <Row
        icon="account-outline"
        tone="teal"
        title="Display name"
        detail={profile.displayName ?? 'Shown to others in a shared log'}
        onPress={() => setRenaming(true)}
      />
      {renaming && <NameDialog onClose={() => setRenaming(false)} />}
    </>
  );
};

export default PremiumRows;
