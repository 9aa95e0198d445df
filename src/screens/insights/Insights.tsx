import {useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import FilterChip from '../../components/choices/FilterChip';
import {disciplineFilters} from '../../components/choices/options';
import Loading from '../../components/feedback/Loading';
import Screen from '../../components/Screen';
import {useChosenHorse} from '../../contexts/StableContext';
import {useToday} from '../../contexts/TodayContext';
import {useLiveQuery} from '../../contexts/useLiveQuery';
import type {ScreenProps} from '../../routes';
import {getRanking} from '../../store/reports/insights';
import {space, spread} from '../../theme';
import type {Discipline} from '../../training/disciplines';
import TabActions from '../frame/TabActions';
import FitnessCards from './fitness/FitnessCards';
import LockedPreview from './LockedPreview';
import RankedAspects from './RankedAspects';
import WorkloadCards from './workload/WorkloadCards';

const Insights = ({navigation}: ScreenProps<'Insights'>): ReactElement => {
  const horse = useChosenHorse();
  const [discipline, setDiscipline] = useState<Discipline | null>(null);
  const ranking = useLiveQuery(getRanking, horse.id, discipline, useToday());
  return (
    <Screen title="Insights" subtitle={horse.name} actions={<TabActions />}>
      <View style={styles.scope}>
        <AppText variant="small" style={styles.words}>
          Ratings, last 8 weeks
        </AppText>
        <FilterChip
          label="Discipline"
          options={disciplineFilters()}
          value={discipline}
          onChange={setDiscipline}
        />
      </View>
      {ranking ? (
        <RankedAspects ranking={ranking} discipline={discipline} />
      ) : (
        <Loading />
      )}
      {horse.premium ? (
        <>
          <WorkloadCards horse={horse} />
          <FitnessCards horse={horse} />
        </>
      ) : (
        ranking && (
          <LockedPreview onUnlock={() => navigation.navigate('Paywall')} />
        )
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  scope: {...spread, alignItems: 'center', gap: space.s},
  words: {flexShrink: 1},
});

export default Insights;
