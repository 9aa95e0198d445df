import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Meter from '../../../components/figures/Meter';
import {colors, space, spread} from '../../../theme';
import {showDuration} from '../../../training/readouts';

type Props = {doneSec: number; plannedSec: number};

/** A week's time done against its time planned. */
const WeekBalance = ({doneSec, plannedSec}: Props): ReactElement => (
  <Card>
    <View style={styles.figures}>
      <AppText variant="label" color={colors.navy}>
        {`${showDuration(doneSec)} done`}
      </AppText>
      <AppText variant="small">
        {plannedSec > 0
          ? `${showDuration(plannedSec)} planned`
          : 'No training planned'}
      </AppText>
    </View>
    {plannedSec > 0 && (
      <Meter
        label="Done of the time planned"
        share={doneSec / plannedSec}
        color={doneSec >= plannedSec ? colors.green : colors.navy}
      />
    )}
  </Card>
);

const styles = StyleSheet.create({
  figures: {...spread, columnGap: space.s},
});

export default WeekBalance;
