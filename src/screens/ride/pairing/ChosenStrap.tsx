import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Tag from '../../../components/badges/Tag';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import {useToday} from '../../../contexts/TodayContext';
import type {LinkState} from '../../../tasks/sensor/sensorLink';
import type {KnownStrap} from '../../../tasks/sensor/strapMemory';
import {space, typeScale} from '../../../theme';
import {dayOf} from '../../../training/days';
import {showDay} from '../../../training/readouts';
import LiveFigure from '../record/LiveFigure';
import {LOW_BATTERY_PERCENT, showLink} from '../strapWords';

type Props = {
  strap: KnownStrap;
  link: LinkState;
  onForget: () => Promise<void>;
};

const ChosenStrap = ({strap, link, onForget}: Props): ReactElement => {
  const today = useToday();
  const {bpm, batteryPercent} = link;
  return (
    <Card>
      <AppText variant="heading" role="heading" centred>
        {strap.name}
      </AppText>
      <LiveFigure
        label="Heart rate"
        value={bpm}
        unit="bpm"
        fontSize={typeScale.hero.fontSize}
      />
      <View style={styles.tags}>
        <Tag
          label={showLink(link)}
          tone={bpm === null ? 'amber' : 'green'}
          icon={bpm === null ? 'timer-sand' : 'check-circle'}
        />
        {batteryPercent !== null && (
          <Tag
            label={`Battery ${batteryPercent}%`}
            tone={batteryPercent > LOW_BATTERY_PERCENT ? 'navy' : 'red'}
            icon={
              batteryPercent > LOW_BATTERY_PERCENT ? 'battery' : 'battery-alert'
            }
          />
        )}
      </View>
      {bpm === null && strap.lastConnectedAt !== null && (
        <AppText variant="small" centred>
          Last connected: {showDay(dayOf(strap.lastConnectedAt), today)}
        </AppText>
      )}
      <Button label="Forget this sensor" look="link" onPress={onForget} />
    </Card>
  );
};

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.s,
  },
});

export default ChosenStrap;
