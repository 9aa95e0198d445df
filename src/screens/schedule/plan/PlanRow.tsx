import type {ReactElement, ReactNode} from 'react';
import AppText from '../../../components/AppText';
import Tag from '../../../components/badges/Tag';
import Row from '../../../components/Row';
import type {Day} from '../../../training/days';
import {capitalised, showDay, showDuration} from '../../../training/readouts';
import {planState} from '../../../training/schedule/planState';
import type {LinkedPlan} from '../../../training/schedule/planState';
import {planIcon, planTitle, STATE_LOOKS} from '../planLooks';

type Props = {
  plan: LinkedPlan;
  today: Day;
  /** For lists that have no heading for each day. */
  dated?: boolean;
  onPress?: () => void;
  action?: ReactNode;
};

const PlanRow = ({plan, today, dated, ...controls}: Props): ReactElement => {
  const state = planState(plan, today);
  const {tone, icon} = STATE_LOOKS[state];
  const {session} = plan;
  const details = [
    dated && showDay(plan.day, today),
    plan.plannedMin > 0 && showDuration(plan.plannedMin * 60),
    !dated && plan.seriesId && 'Weekly',
  ];
  const outcome = [
    capitalised(state),
    session && session.day !== plan.day && showDay(session.day, today),
    session && showDuration(session.durationSec),
  ];
  return (
    <Row
      icon={planIcon(plan)}
      tone={tone}
      title={planTitle(plan)}
      detail={details.filter(Boolean).join(' · ')}
      {...controls}>
      {plan.note !== '' && (
        <AppText variant="small" numberOfLines={dated ? 2 : undefined}>
          {plan.note}
        </AppText>
      )}
      {icon && (
        <Tag
          label={outcome.filter(Boolean).join(' · ')}
          tone={tone}
          icon={icon}
        />
      )}
    </Row>
  );
};

export default PlanRow;
