import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import DaySquare, {WEEKDAYS} from '../../../components/figures/DaySquare';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import {agendaOn} from '../../../store/reports/agenda';
import type {Agenda} from '../../../store/reports/agenda';
import {colors, radius, shadow, space, target, tones} from '../../../theme';
import type {Day} from '../../../training/days';
import {showCount, showDay} from '../../../training/readouts';
import {planState} from '../../../training/schedule/planState';
import {trainedSeconds} from '../../../training/totals';
import {planIcon, STATE_LOOKS} from '../planLooks';

const MOST_MARKS = 2;
const MARK_SIZE = 17;

type Props = {
  days: Day[];
  agenda: Agenda;
  today: Day;
  chosen: Day | undefined;
  onPress: (day: Day) => void;
};

/** Seven days, shaded by the time done, over a mark for each plan. */
const WeekStrip = ({
  days,
  agenda,
  today,
  chosen,
  onPress,
}: Props): ReactElement => (
  <View role="radiogroup" aria-label="Days" style={styles.strip}>
    {days.map((day, weekday) => {
      const {plans, sessions} = agendaOn(day, agenda);
      return (
        <Touchable
          key={day}
          role="radio"
          aria-checked={day === chosen}
          aria-label={`${showDay(day, today)}: ${showCount(plans.length, 'plan')}, ${showCount(sessions.length, 'session')}`}
          onPress={() => onPress(day)}
          style={[styles.day, day === chosen && styles.chosen]}>
          <AppText variant="caption" maxFontSizeMultiplier={1.4} centred>
            {WEEKDAYS[weekday]}
          </AppText>
          <DaySquare
            day={day}
            trainedSec={trainedSeconds(sessions)}
            isToday={day === today}
          />
          <View style={styles.marks}>
            {plans.slice(0, MOST_MARKS).map(plan => {
              const {tone, icon} = STATE_LOOKS[planState(plan, today)];
              return (
                <Icon
                  key={plan.id}
                  name={icon ?? planIcon(plan)}
                  size={MARK_SIZE}
                  color={tones[tone].ink}
                />
              );
            })}
          </View>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  // On a narrow phone it reaches into the gutters, so that each day stays thumb-sized.
  strip: {
    ...shadow,
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    minWidth: 7 * target.thumb,
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
  day: {
    flex: 1,
    paddingHorizontal: 1,
    paddingVertical: space.s,
    borderRadius: radius.card,
  },
  chosen: {backgroundColor: colors.track},
  marks: {flexDirection: 'row', justifyContent: 'center', height: MARK_SIZE},
});

export default WeekStrip;
