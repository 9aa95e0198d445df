import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import Banner from '../../components/feedback/Banner';
import type {Navigation} from '../../routes';
import type {StabledHorse} from '../../training/premium';

/** Says why a horse is read-only, if it is. */
const LapsedBanner = ({horse}: {horse: StabledHorse}): ReactNode => {
  const navigation = useNavigation<Navigation>();
  return (
    horse.access === 'lapsed' && (
      <Banner
        tone="teal"
        icon="lock-outline"
        message={`${horse.name} is read-only because Premium has ended. Nothing is deleted.`}
        action={{label: 'Renew', onPress: () => navigation.navigate('Paywall')}}
      />
    )
  );
};

export default LapsedBanner;
