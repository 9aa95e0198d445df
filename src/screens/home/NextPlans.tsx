import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import Row from '../../components/Row';
import Section from '../../components/Section';
import {useToday} from '../../contexts/TodayContext';
import type {Navigation} from '../../routes';
import {showCount} from '../../training/readouts';
import type {LinkedPlan} from '../../training/schedule/planState';
import {openTab} from '../frame/moves';
import PlanItem from '../schedule/plan/PlanItem';

type Props = {plans: LinkedPlan[]; overdue: number; writable: boolean};

const NextPlans = ({plans, overdue, writable}: Props): ReactElement => {
  const navigation = useNavigation<Navigation>();
  const today = useToday();
  return (
    <Section title="Coming up">
      {plans.map(plan => (
        <PlanItem key={plan.id} plan={plan} dated />
      ))}
      {plans.length === 0 && (
        <Row
          icon="calendar-blank-outline"
          title="Nothing planned"
          {...(writable && {
            detail: 'Plan the next session',
            onPress: () => navigation.navigate('PlanForm', {day: today}),
          })}
        />
      )}
      {overdue > 0 && (
        <Row
          icon="clock-alert-outline"
          tone="amber"
          title={showCount(overdue, 'overdue plan')}
          onPress={() => openTab(navigation, 'Schedule')}
        />
      )}
    </Section>
  );
};

export default NextPlans;
