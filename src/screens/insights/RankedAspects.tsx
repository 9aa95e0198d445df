import {useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/feedback/EmptyState';
import Section from '../../components/Section';
import type {Discipline} from '../../training/disciplines';
import {MIN_RATINGS} from '../../training/insights/aspects';
import type {Ranking} from '../../training/insights/ranking';
import {showCount} from '../../training/readouts';
import OnceDownloaded from '../account/OnceDownloaded';
import AspectRow from './AspectRow';
import DevelopmentPoints from './DevelopmentPoints';

type Props = {ranking: Ranking; discipline: Discipline | null};

const Group = ({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement => (
  <View role="group" aria-label={title}>
    <Section title={title}>{children}</Section>
  </View>
);

const RankedAspects = ({ranking, discipline}: Props): ReactNode => {
  const {strengths, developmentPoints, others, even} = ranking;
  const [withOthers, setWithOthers] = useState(false);
  const otherRows = others.map(other => (
    <AspectRow key={other.aspect} summary={other} />
  ));

  if (strengths.length + others.length === 0) {
    return (
      <OnceDownloaded>
        <EmptyState
          icon="star-half-full"
          title="Rate a few more sessions to see insights"
          hint={`An aspect needs ${MIN_RATINGS} ratings${discipline ? ` from ${discipline}` : ''} in the last 8 weeks.`}
        />
      </OnceDownloaded>
    );
  }
  if (strengths.length === 0) {
    return even ? <Group title="Evenly rated">{otherRows}</Group> : otherRows;
  }
  return (
    <>
      <Group title="Strengths">
        {strengths.map(strength => (
          <AspectRow key={strength.aspect} summary={strength} side="strength" />
        ))}
      </Group>
      <Group title="Development points">
        <DevelopmentPoints points={developmentPoints} discipline={discipline} />
      </Group>
      {others.length > 0 &&
        (withOthers ? (
          <Group title="Other aspects">{otherRows}</Group>
        ) : (
          <Button
            label={`Show ${showCount(others.length, 'other aspect')}`}
            look="link"
            onPress={() => setWithOthers(true)}
          />
        ))}
    </>
  );
};

export default RankedAspects;
