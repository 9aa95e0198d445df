import {memo} from 'react';
import type {ReactNode} from 'react';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ZoneBreakdown from '../../../components/charts/ZoneBreakdown';
import Section from '../../../components/Section';
import {useToday} from '../../../contexts/TodayContext';
import {useLiveQuery} from '../../../contexts/useLiveQuery';
import {getWorkload} from '../../../store/reports/insights';
import {WORKLOAD_WEEKS} from '../../../training/insights/workload';
import type {Horse} from '../../../training/records/horse';
import {trainedSeconds} from '../../../training/totals';
import HoursCard from './HoursCard';
import WeeklyIntensityCard from './WeeklyIntensityCard';

/** The Premium cards on how much and how hard the horse has worked. */
const WorkloadCards = ({horse}: {horse: Horse}): ReactNode => {
  const {id, maxHr, zoneLimits} = horse;
  const workload = useLiveQuery(
    getWorkload,
    id,
    {maxHr, zoneLimits},
    useToday(),
  );
  if (!workload) {
    return null;
  }
  const {weeks, bpmSeconds} = workload;
  const durationSec = trainedSeconds(weeks);
  return (
    <Section title={`The last ${WORKLOAD_WEEKS} weeks`}>
      <HoursCard weeks={weeks} />
      <Card title="Heart rate zones" tinted>
        {durationSec > 0 && (
          <ZoneBreakdown
            bpmSeconds={bpmSeconds}
            durationSec={durationSec}
            basis={horse}
          />
        )}
        {!bpmSeconds && (
          <AppText variant="small">
            Zones fill in from rides recorded with a heart rate sensor.
          </AppText>
        )}
      </Card>
      {durationSec > 0 && <WeeklyIntensityCard weeks={weeks} />}
    </Section>
  );
};

export default memo(WorkloadCards);
