import {dayOf} from '../../training/days';
import {showDate} from '../../training/readouts';

export const showSubscription = (
  premiumUntil: number | null,
  active: boolean,
): string =>
  premiumUntil
    ? `Premium ${active ? 'is active until' : 'ended on'} ${showDate(dayOf(premiumUntil))}`
    : 'You are on the free plan';
