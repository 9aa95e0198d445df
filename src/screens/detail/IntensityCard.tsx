import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ZoneBreakdown from '../../components/charts/ZoneBreakdown';
import Row from '../../components/Row';
import type {Navigation} from '../../routes';
import {colors, space} from '../../theme';
import {intensityOf} from '../../training/zones';
import type {Intensity} from '../../training/zones';
import type {Shown} from './Shown';

const SCALES = {
  heartRate: {
    name: 'Score from heart rate',
    method: 'Each minute counts from 1 in Z1 to 5 in Z5.',
  },
  effort: {
    name: 'Score from effort',
    method:
      'Minutes × effort ÷ 2. It does not compare with a score from heart rate.',
  },
};

const IntensityScore = ({scale, score}: Intensity): ReactElement => (
  <View style={styles.score}>
    <AppText variant="figure" color={colors.navy}>
      {Math.round(score)}
    </AppText>
    <View style={styles.words}>
      <AppText variant="label">{SCALES[scale].name}</AppText>
      <AppText variant="small">{SCALES[scale].method}</AppText>
    </View>
  </View>
);

const IntensityCard = ({
  session,
  horse,
}: Omit<Shown, 'units'>): ReactElement => {
  const navigation = useNavigation<Navigation>();
  if (!horse.premium) {
    return (
      <Row
        icon="lock-outline"
        tone="teal"
        title="Intensity and zones"
        detail="Part of Premium"
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }
  const intensity = intensityOf(session, horse);
  const {bpmSeconds, durationSec} = session;
  return (
    <Card title="Intensity" style={styles.card}>
      {intensity ? (
        <IntensityScore {...intensity} />
      ) : (
        <AppText variant="small">
          A score needs an effort, or heart rate for at least half the session.
        </AppText>
      )}
      {bpmSeconds && (
        <ZoneBreakdown {...{bpmSeconds, durationSec}} basis={horse} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: space.m},
  score: {flexDirection: 'row', alignItems: 'center', gap: space.card},
  words: {flex: 1},
});

export default IntensityCard;
