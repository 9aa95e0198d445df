import {addMonths} from 'date-fns/addMonths';
import {eachWeekOfInterval} from 'date-fns/eachWeekOfInterval';
import {format} from 'date-fns/format';
import {memo, useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Pager from '../../components/choices/Pager';
import {DAY_SHADES, WEEKDAYS} from '../../components/figures/DaySquare';
import {useLiveQuery} from '../../contexts/useLiveQuery';
import {getDayTotals} from '../../store/reports/totals';
import {space, spread} from '../../theme';
import {dateOf, dayOf, monthOf} from '../../training/days';
import type {Day} from '../../training/days';
import {showCount, showDuration} from '../../training/readouts';
import {totalsIn} from '../../training/totals';
import MonthWeek from './MonthWeek';

type Props = {horseId: string; today: Day};

/** A month of training days. */
const MonthGrid = ({horseId, today}: Props): ReactElement => {
  const [monthsAhead, setMonthsAhead] = useState(0);
  const month = monthOf(dayOf(addMonths(dateOf(today), monthsAhead)));
  const trained = useLiveQuery(getDayTotals, horseId, month) ?? [];
  const {trainingDays, durationSec} = totalsIn(trained, month);
  const mondays = eachWeekOfInterval(
    {start: dateOf(month.from), end: dateOf(month.to)},
    {weekStartsOn: 1},
  ).map(dayOf);
  return (
    <Card style={styles.card}>
      <Pager
        title={format(dateOf(month.from), 'MMMM yyyy')}
        unit="month"
        atEnd={monthsAhead === 0}
        onStep={step => setMonthsAhead(monthsAhead + step)}
      />
      <View aria-hidden style={styles.weekdays}>
        {WEEKDAYS.map(weekday => (
          <AppText
            key={weekday}
            variant="caption"
            maxFontSizeMultiplier={1.3}
            centred
            style={styles.fill}>
            {weekday}
          </AppText>
        ))}
      </View>
      <View>
        {mondays.map(monday => (
          <MonthWeek key={monday} {...{monday, month, trained, today}} />
        ))}
      </View>
      <View style={styles.foot}>
        <AppText variant="small">
          {`${showCount(trainingDays, 'day')} · ${showDuration(durationSec)}`}
        </AppText>
        <View aria-hidden style={styles.legend}>
          <AppText variant="caption">Short</AppText>
          {DAY_SHADES.map(({ground}) => (
            <View
              key={ground}
              style={[styles.swatch, {backgroundColor: ground}]}
            />
          ))}
          <AppText variant="caption">Long</AppText>
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: space.xs, padding: space.s},
  weekdays: {flexDirection: 'row'},
  fill: {flex: 1},
  foot: {...spread, columnGap: space.s, padding: space.xs},
  legend: {flexDirection: 'row', alignItems: 'center', gap: 3},
  swatch: {width: 10, height: 10, borderRadius: 3},
});

export default memo(MonthGrid);
