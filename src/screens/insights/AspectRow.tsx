import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Medallion from '../../components/badges/Medallion';
import Tag from '../../components/badges/Tag';
import Meter from '../../components/figures/Meter';
import type {IconName} from '../../components/Icon';
import Row from '../../components/Row';
import {space, spread, tones} from '../../theme';
import type {Tone} from '../../theme';
import {showMean} from '../../training/insights/aspects';
import type {AspectSummary, Trend} from '../../training/insights/aspects';
import {capitalised} from '../../training/readouts';
import {SIDE_LOOKS} from './sideLooks';
import type {Side} from './sideLooks';

const TREND_LOOKS: Record<Trend, {icon: IconName; tone: Tone}> = {
  improving: {icon: 'trending-up', tone: 'green'},
  steady: {icon: 'trending-neutral', tone: 'navy'},
  slipping: {icon: 'trending-down', tone: 'amber'},
};

type Props = {
  summary: AspectSummary;
  side?: Side;
  /** Beside the trend. */
  action?: ReactNode;
};

const AspectRow = ({summary, side, action}: Props): ReactElement => {
  const look = side && SIDE_LOOKS[side];
  return (
    <Row
      leading={look && <Medallion {...look} />}
      title={capitalised(summary.aspect)}
      detail={showMean(summary)}>
      <View style={styles.figures}>
        <Meter
          label={`Mean rating of ${summary.aspect}`}
          share={summary.mean / 5}
          color={look && tones[look.tone].ink}
        />
        <View style={styles.foot}>
          <View>
            <Tag
              label={capitalised(summary.trend)}
              {...TREND_LOOKS[summary.trend]}
            />
          </View>
          {action}
        </View>
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  figures: {gap: space.s, marginTop: space.xs},
  foot: {...spread, alignItems: 'center', columnGap: space.s},
});

export default AspectRow;
