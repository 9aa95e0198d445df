import {useCallback, useEffect, useState} from 'react';
import {useSubscription} from '../../contexts/BillingContext';
import type {BillingStatus} from '../../device/Billing';

export type LoadedOffer = {
  /** Undefined while it loads. */
  offer: BillingStatus['offer'] | 'failed' | undefined;
  reload: () => Promise<void>;
};

export const useOffer = (): LoadedOffer => {
  const {getOffer} = useSubscription();
  const [offer, setOffer] = useState<LoadedOffer['offer']>();
  const reload = useCallback(
    (): Promise<void> => getOffer().then(setOffer, () => setOffer('failed')),
    [getOffer],
  );
  useEffect(() => {
    reload();
  }, [reload]);
  return {offer, reload};
};
