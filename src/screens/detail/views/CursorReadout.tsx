import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import {chartColors, colors, radius, space} from '../../../theme';
import type {Moment} from '../../../training/analysis/moment';
import {showPulse, showSpeed, showStopwatch} from '../../../training/readouts';
import type {Units} from '../../../training/records/profile';

type Props = {
  moment: Moment | null;
  units: Units;
  /** Shown while there is no moment. */
  hint: string;
};

const readingsOf = (
  {t, bpm, speedKmh, phase}: Moment,
  units: Units,
): {text: string; color: string}[] => {
  const motion = {
    riding: showSpeed(speedKmh, units),
    pause: 'Paused',
    recovery: 'Recovery',
  };
  return [
    {text: showStopwatch(t), color: colors.text},
    {text: showPulse(bpm), color: chartColors.heart},
    {text: motion[phase], color: chartColors.speed},
  ];
};

/** The figures at the cursor, above the chart where no finger hides them. */
const CursorReadout = ({moment, units, hint}: Props): ReactElement => (
  <View accessible role="status" style={styles.readout}>
    {moment ? (
      readingsOf(moment, units).map(({text, color}) => (
        <AppText
          key={color}
          variant="strong"
          color={color}
          centred
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.cell}>
          {text}
        </AppText>
      ))
    ) : (
      <AppText variant="small" centred style={styles.cell}>
        {hint}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  readout: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 36,
    paddingVertical: space.xs,
    borderRadius: radius.segment,
    backgroundColor: colors.white,
  },
  cell: {flex: 1},
});

export default CursorReadout;
