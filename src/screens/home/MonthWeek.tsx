import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import DaySquare from '../../components/figures/DaySquare';
import Touchable from '../../components/Touchable';
import type {Navigation} from '../../routes';
import {daysIn, isWithin, weekOf} from '../../training/days';
import type {Day, DayRange} from '../../training/days';
import {showCount, showDayRange, showDuration} from '../../training/readouts';
import {totalsIn} from '../../training/totals';
import type {DayTotals} from '../../training/totals';
import {openTab} from '../frame/moves';

type Props = {monday: Day; month: DayRange; trained: DayTotals[]; today: Day};

/** One line of the month grid. It opens as a whole, since a single day is narrower than a thumb. */
const MonthWeek = ({monday, month, trained, today}: Props): ReactElement => {
  const navigation = useNavigation<Navigation>();
  const days = daysIn(weekOf(monday));
  const shown = days.filter(day => isWithin(day, month));
  const range = {from: shown[0], to: shown[shown.length - 1]};
  const {trainingDays, durationSec} = totalsIn(trained, range);
  return (
    <Touchable
      aria-label={`${showDayRange(range, today)}: ${showCount(trainingDays, 'training day')}, ${showDuration(durationSec)}`}
      onPress={() => openTab(navigation, 'Schedule', {day: monday})}
      style={styles.week}>
      {days.map(day => (
        <View key={day} style={styles.day}>
          {shown.includes(day) && (
            <DaySquare
              day={day}
              trainedSec={
                trained.find(totals => totals.day === day)?.durationSec ?? 0
              }
              isToday={day === today}
            />
          )}
        </View>
      ))}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  week: {flexDirection: 'row'},
  day: {flex: 1},
});

export default MonthWeek;
