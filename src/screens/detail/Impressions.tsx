import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import {colors, disc, space} from '../../theme';
import {aspectsOf} from '../../training/disciplines';
import {capitalised} from '../../training/readouts';
import type {Session} from '../../training/records/session';

type ScoreProps = {label: string; score: number; outOf: number};

const Score = ({label, score, outOf}: ScoreProps): ReactElement => (
  <View
    accessible
    role="group"
    aria-label={`${label}: ${score} of ${outOf}`}
    style={styles.score}>
    <AppText style={styles.label}>{label}</AppText>
    <View style={styles.dots}>
      {Array.from({length: outOf}, (_, index) => (
        <View key={index} style={[styles.dot, index < score && styles.full]} />
      ))}
      <AppText variant="label" color={colors.navy} style={styles.figure}>
        {`${score}/${outOf}`}
      </AppText>
    </View>
  </View>
);

/** What the rider said of a session: effort, ratings and notes. */
const Impressions = ({session}: {session: Session}): ReactElement => {
  const {effort, ratings, notes, discipline} = session;
  const scores = [
    {label: 'Effort', score: effort, outOf: 10},
    ...aspectsOf(discipline).map(aspect => ({
      label: capitalised(aspect),
      score: ratings[aspect],
      outOf: 5,
    })),
  ].filter((entry): entry is ScoreProps => Boolean(entry.score));
  return (
    <>
      {scores.length > 0 && (
        <Card title="How it went">
          {scores.map(score => (
            <Score key={score.label} {...score} />
          ))}
        </Card>
      )}
      {notes !== '' && (
        <Card title="Notes">
          <AppText selectable>{notes}</AppText>
        </Card>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  score: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s},
  label: {flexGrow: 1},
  dots: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    marginLeft: 'auto',
  },
  dot: {...disc(12), backgroundColor: colors.track},
  full: {backgroundColor: colors.navy},
  figure: {minWidth: 40, textAlign: 'right'},
});

export default Impressions;
