import {memo} from 'react';
import type {ReactNode} from 'react';
import AppText from '../../../components/AppText';
import Section from '../../../components/Section';
import {useStable} from '../../../contexts/StableContext';
import {useToday} from '../../../contexts/TodayContext';
import {useLiveQuery} from '../../../contexts/useLiveQuery';
import {getFitnessRecords} from '../../../store/reports/fitness';
import type {StabledHorse} from '../../../training/premium';
import LoadCard from './LoadCard';
import MixCard from './MixCard';
import TrendCard from './TrendCard';
import {RECOVERY_TOPIC, speedTopic} from './trendTopics';

/** The Premium cards of Insights that follow a horse over the season. */
const FitnessCards = ({horse}: {horse: StabledHorse}): ReactNode => {
  const today = useToday();
  const {units} = useStable().profile;
  const records = useLiveQuery(getFitnessRecords, horse.id, today);
  if (!records) {
    return null;
  }
  const {season, recent} = records;
  return (
    <Section title="Over the season">
      <TrendCard topic={speedTopic(140, units)} season={season} />
      {season.some(ride => ride.v200Kmh !== null) && (
        <TrendCard topic={speedTopic(200, units)} season={season} />
      )}
      <TrendCard topic={RECOVERY_TOPIC} season={season} />
      <LoadCard records={records} today={today} />
      <MixCard sessions={recent} />
      <AppText variant="small" centred>
        These figures describe the training. They are not a health check.
      </AppText>
    </Section>
  );
};

export default memo(FitnessCards);
