import {useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Card from '../../../components/Card';
import {optionsOf} from '../../../components/choices/options';
import Segments from '../../../components/choices/Segments';
import {space} from '../../../theme';
import type {PaceRun} from '../../../training/analysis/paces';
import {loopsOf} from '../../../training/analysis/spans';
import type {Span} from '../../../training/ride/ridingTime';
import type {ShownRide} from '../Shown';
import DistanceSplits from './DistanceSplits';
import LoopSplits from './LoopSplits';
import PaceShares from './PaceShares';
import PulseSpeeds from './PulseSpeeds';

type Props = ShownRide & {runs: PaceRun[]; onOpen: (span: Span) => void};

const TABS = ['Paces', 'Splits', 'Loops', 'V140'] as const;
type Tab = (typeof TABS)[number];

const tabsFor = ({samples, session, horse, runs}: Props): Tab[] => {
  const moved = (session.distanceM ?? 0) > 0 && samples.track.length > 1;
  const offered: Record<Tab, boolean> = {
    Paces: moved && runs.length > 0,
    Splits: moved,
    Loops: loopsOf(samples).length > 1,
    V140: moved && horse.premium && session.avgHr !== null,
  };
  return TABS.filter(tab => offered[tab]);
};

/** The ways to cut a ride up. Each is worked out only when its tab is opened. */
const Breakdown = (props: Props): ReactNode => {
  const [chosen, choose] = useState<Tab>('Paces');
  const tabs = tabsFor(props);
  const tab = tabs.includes(chosen) ? chosen : tabs.at(0);
  return (
    tab && (
      <Card title={tabs.length === 1 ? tab : undefined} style={styles.card}>
        {tabs.length > 1 && (
          <Segments
            label="Breakdown"
            options={optionsOf(tabs)}
            value={tab}
            onChange={choose}
          />
        )}
        {tab === 'Paces' && <PaceShares {...props} />}
        {tab === 'Splits' && <DistanceSplits {...props} />}
        {tab === 'Loops' && <LoopSplits {...props} />}
        {tab === 'V140' && <PulseSpeeds {...props} />}
      </Card>
    )
  );
};

const styles = StyleSheet.create({card: {gap: space.m}});

export default Breakdown;
