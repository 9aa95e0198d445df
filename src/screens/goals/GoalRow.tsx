import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Medallion from '../../components/badges/Medallion';
import Tag from '../../components/badges/Tag';
import Meter from '../../components/figures/Meter';
import Row from '../../components/Row';
import type {TrackedGoal} from '../../store/goals';
import {space, spread, tones} from '../../theme';
import type {Tone} from '../../theme';
import type {Day} from '../../training/days';
import {hasEnded} from '../../training/goals/periods';
import type {GoalStatus} from '../../training/goals/progress';
import {goalTerms, goalTitle, showProgress} from '../../training/goals/words';
import type {Units} from '../../training/records/profile';
import {GOAL_ICONS} from './goalIcons';
import GoalRecordLine from './GoalRecordLine';

const TONES: Record<GoalStatus, Tone> = {
  upcoming: 'navy',
  active: 'navy',
  achieved: 'green',
  expired: 'amber',
  archived: 'teal',
};

type Props = TrackedGoal & {today: Day; units: Units; onPress?: () => void};

const GoalRow = ({
  goal,
  progress,
  today,
  units,
  onPress,
}: Props): ReactElement => {
  const {status} = progress;
  const achieved = status === 'achieved';
  const repeats = goal.period !== 'total';
  const figure = showProgress(goal, progress, units);
  const inPeriod =
    repeats && !goal.aspect && status !== 'upcoming' && !hasEnded(goal, today);
  return (
    <Row
      leading={
        <Medallion
          icon={achieved ? 'trophy' : GOAL_ICONS[goal.type]}
          tone={TONES[status]}
          earned={achieved}
        />
      }
      title={goalTitle(goal, units)}
      detail={goalTerms(goal, today)}
      onPress={onPress}>
      <View style={styles.progress}>
        <Meter
          label="Progress"
          share={progress.share}
          color={tones[TONES[status]].ink}
        />
        <View style={styles.figures}>
          <AppText variant="label" style={styles.figure}>
            {inPeriod ? `${figure} this ${goal.period}` : figure}
          </AppText>
          {achieved && <Tag label="Achieved" tone="green" icon="check" />}
          {status === 'expired' && (
            <Tag label="Expired" tone="amber" icon="timer-sand-complete" />
          )}
        </View>
        {repeats && <GoalRecordLine goal={goal} />}
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  progress: {gap: space.xs, marginTop: space.xs},
  figure: {flexShrink: 1},
  figures: {...spread, alignItems: 'center', gap: space.xs},
});

export default GoalRow;
