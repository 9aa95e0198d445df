import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import type {Agenda} from '../../../store/reports/agenda';
import {space} from '../../../theme';
import SessionRows from '../../session/SessionRows';
import PlanItem from '../plan/PlanItem';

/** One day's plans, and its sessions that none of them stands for. */
const DayAgenda = ({
  title,
  plans,
  sessions,
}: Agenda & {title: string}): ReactElement => (
  <View role="group" aria-label={title} style={styles.day}>
    <AppText variant="strong" role="heading">
      {title}
    </AppText>
    {plans.map(plan => (
      <PlanItem key={plan.id} plan={plan} />
    ))}
    <SessionRows
      sessions={sessions.filter(({id}) =>
        plans.every(plan => plan.sessionId !== id),
      )}
    />
  </View>
);

const styles = StyleSheet.create({day: {gap: space.s}});

export default DayAgenda;
