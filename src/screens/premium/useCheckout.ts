import {useState} from 'react';
import type {ComponentProps} from 'react';
import type Banner from '../../components/feedback/Banner';
import {showNotice} from '../../components/feedback/notices';
import {useSubscription} from '../../contexts/BillingContext';
import {useStable} from '../../contexts/StableContext';
import {useObserved} from '../../contexts/useObserved';
import type {BillingOutcome} from '../../tasks/billing/createSubscription';
import {plainMessage} from '../../training/PlainError';

const SETBACKS: Record<Exclude<BillingOutcome, 'active'>, string> = {
  ended: 'The subscription that the store holds has ended.',
  cancelled: 'The purchase was cancelled. Your plan has not changed.',
  pending:
    'The purchase is waiting for approval. Premium starts once it is approved.',
  notFound:
    'The store has no subscription to restore. Your plan has not changed.',
};

const UNCONFIRMED =
  'Your purchase is not confirmed yet. It is saved on this phone and will be sent again.';

type Checkout = {
  buy: () => Promise<void>;
  restore: () => Promise<void>;
  /** A receipt is waiting for the server, so the rider should not pay again. */
  unconfirmed: boolean;
  /** What came of the last attempt, until the subscription changes. */
  banner: ComponentProps<typeof Banner> | null;
};

export const useCheckout = (): Checkout => {
  const subscription = useSubscription();
  const {premiumUntil} = useStable().profile;
  const kept = useObserved(subscription.kept);
  const [working, setWorking] = useState(false);
  const [setback, setSetback] = useState<{
    message: string;
    premiumUntil: number | null;
  }>();

  const attempt = async (work: Promise<BillingOutcome>): Promise<void> => {
    setSetback(undefined);
    setWorking(true);
    try {
      const outcome = await work;
      if (outcome === 'active') {
        showNotice('Welcome to Premium');
      } else {
        setSetback({message: SETBACKS[outcome], premiumUntil});
      }
    } catch (error) {
      const message = `${plainMessage(error)} Your plan has not changed.`;
      setSetback({message, premiumUntil});
    }
    setWorking(false);
  };

  const unconfirmed = kept.length > 0 && !working;
  const lastBanner =
    setback?.premiumUntil === premiumUntil ? {message: setback.message} : null;
  return {
    buy: () => attempt(subscription.buy()),
    restore: () => attempt(subscription.restore()),
    unconfirmed,
    banner: unconfirmed
      ? {
          message: UNCONFIRMED,
          action: {label: 'Send now', onPress: subscription.resend},
        }
      : lastBanner,
  };
};
