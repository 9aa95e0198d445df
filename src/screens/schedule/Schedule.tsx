import type {ReactElement} from 'react';
import Button from '../../components/Button';
import Pager from '../../components/choices/Pager';
import Loading from '../../components/feedback/Loading';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import {useChosenHorse} from '../../contexts/StableContext';
import {useToday} from '../../contexts/TodayContext';
import {useLiveQuery} from '../../contexts/useLiveQuery';
import type {ScreenProps} from '../../routes';
import {getWeekAgenda} from '../../store/reports/agenda';
import {isWithin, shiftDay, weekOf} from '../../training/days';
import type {Day} from '../../training/days';
import {showDayRange} from '../../training/readouts';
import TabActions from '../frame/TabActions';
import LapsedBanner from '../horses/LapsedBanner';
import OverduePlans from './week/OverduePlans';
import WeekAgenda from './week/WeekAgenda';

const Schedule = ({
  navigation,
  route,
}: ScreenProps<'Schedule'>): ReactElement => {
  const horse = useChosenHorse();
  const today = useToday();
  const {day = today, only = false} = route.params ?? {};
  const week = weekOf(day);
  const isThisWeek = isWithin(today, week);
  const agenda = useLiveQuery(getWeekAgenda, horse.id, week);
  const writable = horse.access === 'write';
  const chosen = only ? day : undefined;

  const showWeekOf = (other: Day): void =>
    navigation.setParams({day: other, only: false});
  const choose = (other: Day | undefined): void =>
    other ? navigation.setParams({day: other, only: true}) : showWeekOf(day);
  const addPlan = (): void =>
    navigation.navigate('PlanForm', {
      day: chosen ?? (isThisWeek ? today : week.from),
    });

  return (
    <Screen
      title="Schedule"
      subtitle={horse.name}
      actions={
        <>
          {!isThisWeek && (
            <IconButton
              icon="calendar-today"
              label="This week"
              onPress={() => showWeekOf(today)}
            />
          )}
          <TabActions />
        </>
      }
      footer={
        writable && (
          <Button label="Plan a session" icon="plus" onPress={addPlan} />
        )
      }>
      <LapsedBanner horse={horse} />
      <Pager
        title={showDayRange(week, today)}
        unit="week"
        onStep={step => showWeekOf(shiftDay(day, 7 * step))}
      />
      {agenda ? (
        <WeekAgenda
          agenda={agenda}
          today={today}
          writable={writable}
          chosen={chosen}
          onChoose={choose}
        />
      ) : (
        <Loading />
      )}
      {agenda && isThisWeek && !chosen && (
        <OverduePlans horse={horse} today={today} />
      )}
    </Screen>
  );
};

export default Schedule;
