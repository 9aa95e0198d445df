import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../theme';

type Props = {
  /** Its name for a screen reader. */
  label: string;
  /** From 0 to 1. */
  share: number;
  color?: string;
};

const Meter = ({label, share, color = colors.navy}: Props): ReactElement => {
  const percent = Math.min(100, Math.max(0, share * 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}>
      <View
        style={[styles.fill, {width: `${percent}%`, backgroundColor: color}]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    height: 10,
    borderRadius: 5,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  fill: {height: '100%', borderRadius: 5},
});

export default Meter;
