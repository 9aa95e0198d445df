import {addMonths} from 'date-fns/addMonths';
import {addWeeks} from 'date-fns/addWeeks';
import {differenceInCalendarISOWeeks} from 'date-fns/differenceInCalendarISOWeeks';
import {differenceInCalendarMonths} from 'date-fns/differenceInCalendarMonths';
import {endOfISOWeek} from 'date-fns/endOfISOWeek';
import {endOfMonth} from 'date-fns/endOfMonth';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';
import {startOfMonth} from 'date-fns/startOfMonth';
import {dateOf, dayOf} from '../days';
import type {Day, DayRange} from '../days';
import {insightWindow} from '../insights/aspects';
import type {Goal} from '../records/goal';

const ALL_TIME: DayRange = {from: '0000-01-01', to: '9999-12-31'};

const CALENDARS = {
  week: {
    add: addWeeks,
    between: differenceInCalendarISOWeeks,
    start: startOfISOWeek,
    end: endOfISOWeek,
  },
  month: {
    add: addMonths,
    between: differenceInCalendarMonths,
    start: startOfMonth,
    end: endOfMonth,
  },
};

const earlier = (day: Day, limit: Day | null): Day =>
  limit !== null && limit < day ? limit : day;

/** A deadline includes its whole day. */
export const hasEnded = ({deadline}: Goal, today: Day): boolean =>
  deadline !== null && deadline < today;

/** A score is the Insights mean as it stood at the end. Amounts count from the start to the deadline. */
const countedIn = (goal: Goal, period: DayRange, today: Day): DayRange => {
  const from = period.from < goal.startDay ? goal.startDay : period.from;
  const to = earlier(period.to, goal.deadline);
  return goal.type === 'aspectScore'
    ? insightWindow(earlier(to, today))
    : {from, to};
};

/** The days whose sessions decide each of a goal's periods, from the present one back. */
export const countedDays = (
  goal: Goal,
  today: Day,
  mostPeriods: number = Infinity,
): DayRange[] => {
  if (goal.period === 'total') {
    return [countedIn(goal, ALL_TIME, today)];
  }
  const {add, between, start, end} = CALENDARS[goal.period];
  const last = dateOf(earlier(today, goal.deadline));
  const periods = Math.max(0, between(last, dateOf(goal.startDay))) + 1;
  return Array.from({length: Math.min(periods, mostPeriods)}, (_, back) => {
    const date = add(last, -back);
    const period = {from: dayOf(start(date)), to: dayOf(end(date))};
    return countedIn(goal, period, today);
  });
};
