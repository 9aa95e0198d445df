import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import type {WeekTotal} from '../../store/reports/log';
import {space, spread} from '../../theme';
import {isWithin, weekOf} from '../../training/days';
import type {Day} from '../../training/days';
import {
  showCount,
  showDayRange,
  showDistance,
  showHours,
} from '../../training/readouts';
import type {Units} from '../../training/records/profile';

type Props = {week: WeekTotal; today: Day; units: Units};

const WeekHeading = ({week, today, units}: Props): ReactElement => {
  const days = weekOf(week.monday);
  return (
    <View style={styles.heading}>
      <AppText variant="strong" role="heading" style={styles.words}>
        {isWithin(today, days) ? 'This week' : showDayRange(days, today)}
      </AppText>
      <AppText variant="small" style={styles.words}>
        {[
          showCount(week.sessions, 'session'),
          showHours(week.durationSec),
          week.distanceM !== null && showDistance(week.distanceM, units),
        ]
          .filter(Boolean)
          .join(' · ')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  words: {flexShrink: 1},
  heading: {
    ...spread,
    alignItems: 'baseline',
    columnGap: space.m,
    paddingTop: space.s,
  },
});

export default WeekHeading;
