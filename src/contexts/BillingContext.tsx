import {useEffect, useMemo} from 'react';
import type {PropsWithChildren, ReactElement} from 'react';
import {requiredContext} from '../components/requiredContext';
import {createSubscription} from '../tasks/billing/createSubscription';
import type {Subscription} from '../tasks/billing/createSubscription';
import {useServices} from './ServicesContext';
import {useStore} from './StoreContext';
import {useServerRequests} from './useServerRequests';

const [BillingContext, useSubscription] =
  requiredContext<Subscription>('BillingProvider');

const BillingProvider = ({children}: PropsWithChildren): ReactElement => {
  const services = useServices();
  const {userId} = useStore();
  const {verifyPurchase} = useServerRequests();
  const subscription = useMemo(
    () => createSubscription(services, userId, verifyPurchase),
    [services, userId, verifyPurchase],
  );
  useEffect(() => subscription.start(), [subscription]);
  return <BillingContext value={subscription}>{children}</BillingContext>;
};

export {BillingProvider, useSubscription};
