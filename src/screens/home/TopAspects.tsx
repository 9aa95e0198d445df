import type {ReactNode} from 'react';
import AppText from '../../components/AppText';
import Medallion from '../../components/badges/Medallion';
import Columns from '../../components/Columns';
import Section from '../../components/Section';
import {showMean} from '../../training/insights/aspects';
import type {Ranking} from '../../training/insights/ranking';
import {capitalised} from '../../training/readouts';
import {SIDE_LOOKS} from '../insights/sideLooks';
import HomeTile from './HomeTile';

type Props = {ranking: Ranking; onPress: () => void};

/** The top strength and development point, once the ratings tell them apart. */
const TopAspects = ({
  ranking: {strengths, developmentPoints},
  onPress,
}: Props): ReactNode => {
  const tops = [
    {label: 'Top strength', look: SIDE_LOOKS.strength, top: strengths[0]},
    {
      label: 'Development point',
      look: SIDE_LOOKS.developmentPoint,
      top: developmentPoints[0],
    },
  ];
  return (
    strengths.length > 0 && (
      <Section title="At a glance">
        <Columns>
          {tops.map(({label, look, top}) => (
            <HomeTile key={label} onPress={onPress}>
              <Medallion {...look} />
              <AppText variant="caption" centred>
                {label}
              </AppText>
              <AppText variant="strong" centred>
                {capitalised(top.aspect)}
              </AppText>
              <AppText variant="caption" centred>
                {showMean(top)}
              </AppText>
            </HomeTile>
          ))}
        </Columns>
      </Section>
    )
  );
};

export default TopAspects;
