import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import Tag from '../../components/badges/Tag';
import Button from '../../components/Button';
import Columns from '../../components/Columns';
import Ring from '../../components/figures/Ring';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Section from '../../components/Section';
import type {Navigation} from '../../routes';
import type {TrackedGoal} from '../../store/goals';
import {colors} from '../../theme';
import {goalTitle, showProgress} from '../../training/goals/words';
import {capitalised} from '../../training/readouts';
import type {Units} from '../../training/records/profile';
import {openTab} from '../frame/moves';
import {GOAL_ICONS} from '../goals/goalIcons';
import HomeTile from './HomeTile';

const MOST_RINGS = 4;

type Props = {goals: TrackedGoal[]; units: Units; writable: boolean};

const GoalRings = ({goals, units, writable}: Props): ReactElement => {
  const navigation = useNavigation<Navigation>();
  const openGoals = (): void => openTab(navigation, 'Goals');
  const unmetFirst = [
    ...goals.filter(({progress}) => progress.status !== 'achieved'),
    ...goals.filter(({progress}) => progress.status === 'achieved'),
  ];

  const tiles = unmetFirst.slice(0, MOST_RINGS).map(({goal, progress}) => {
    const achieved = progress.status === 'achieved';
    const color = achieved ? colors.green : colors.navy;
    return (
      <HomeTile key={goal.id} onPress={openGoals}>
        <Ring
          size={72}
          label={`${Math.floor(progress.share * 100)}%`}
          share={progress.share}
          color={color}>
          <Icon
            name={achieved ? 'trophy' : GOAL_ICONS[goal.type]}
            size={28}
            color={color}
          />
        </Ring>
        <AppText variant="label" centred>
          {goalTitle(goal, units)}
        </AppText>
        {goal.discipline && (
          <AppText variant="caption">{capitalised(goal.discipline)}</AppText>
        )}
        <AppText variant="small" centred>
          {showProgress(goal, progress, units)}
        </AppText>
        {achieved && (
          <View>
            <Tag label="Achieved" tone="green" icon="check" />
          </View>
        )}
      </HomeTile>
    );
  });

  return (
    <Section title="Goal progress">
      {goals.length > 0 ? (
        <Columns>{tiles}</Columns>
      ) : (
        <Row
          icon="bullseye-arrow"
          title="No current goals"
          {...(writable && {
            detail: 'Set one to work towards',
            onPress: () => navigation.navigate('GoalForm'),
          })}
        />
      )}
      {goals.length > MOST_RINGS && (
        <Button
          label={`See all ${goals.length} goals`}
          look="link"
          onPress={openGoals}
        />
      )}
    </Section>
  );
};

export default GoalRings;
