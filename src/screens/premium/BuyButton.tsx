import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Banner from '../../components/feedback/Banner';
import Loading from '../../components/feedback/Loading';
import {colors} from '../../theme';
import type {LoadedOffer} from './useOffer';

type Props = LoadedOffer & {label: string; onPress: () => Promise<void>};

/** The store's price over the button that pays it, or why there is none. */
const BuyButton = ({offer, reload, ...button}: Props): ReactElement => {
  switch (offer) {
    case undefined:
      return <Loading />;
    case 'failed':
      return (
        <Banner
          message="The store's price could not be loaded."
          action={{label: 'Try again', onPress: reload}}
        />
      );
    case null:
      return (
        <Banner
          tone="teal"
          icon="information-outline"
          message="Buying Premium is not offered on this device. Premium bought on an iPhone with this account applies here too."
        />
      );
    default:
      return (
        <>
          <AppText variant="heading" color={colors.teal} centred>
            {offer.price} / {offer.period}
          </AppText>
          <Button tone="teal" {...button} />
        </>
      );
  }
};

export default BuyButton;
