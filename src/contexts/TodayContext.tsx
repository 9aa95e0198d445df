import {endOfDay} from 'date-fns/endOfDay';
import type {PropsWithChildren, ReactElement} from 'react';
import {requiredContext} from '../components/requiredContext';
import {dayOf} from '../training/days';
import type {Day} from '../training/days';
import {useNow} from './useNow';

const [TodayContext, useToday] = requiredContext<Day>('TodayProvider');

const nextMidnight = (now: number): number => endOfDay(now).getTime() + 1;

/** Today's date, which turns over at midnight while the app is open. */
const TodayProvider = ({children}: PropsWithChildren): ReactElement => (
  <TodayContext value={useNow(dayOf, nextMidnight)}>{children}</TodayContext>
);

export {TodayProvider, useToday};
