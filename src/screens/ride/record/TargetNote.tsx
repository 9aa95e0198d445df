import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import {colors, space} from '../../../theme';
import {showStopwatch} from '../../../training/readouts';
import type {PulseReadout} from '../../../training/ride/livePulse';

/** The horse's target pulse, and how long it took to come down to it. */
const TargetNote = ({
  targetHr,
  targetSec,
}: Pick<PulseReadout, 'targetHr' | 'targetSec'>): ReactElement => {
  const color = targetSec === null ? colors.text : colors.green;
  return (
    <View style={styles.note}>
      <Icon
        name={targetSec === null ? 'target' : 'check-circle'}
        color={color}
      />
      <AppText
        variant="strong"
        color={color}
        aria-live="polite"
        style={styles.words}>
        {targetSec === null
          ? `Target ${targetHr} bpm`
          : `Down to ${targetHr} bpm in ${showStopwatch(targetSec)}`}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  words: {flexShrink: 1},
});

export default TargetNote;
