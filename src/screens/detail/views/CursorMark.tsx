import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {chartColors, colors, disc} from '../../../theme';
import type {Moment} from '../../../training/analysis/moment';
import {PLOT} from './rideScales';
import type {RideScales} from './rideScales';

type Props = {moment: Moment; scales: RideScales};

const DOT = 12;

const dotAt = (translateY: number, backgroundColor: string): ReactElement => (
  <View style={[styles.dot, {backgroundColor, transform: [{translateY}]}]} />
);

/** Plain views over the drawing, moved by transforms, so that no SVG is drawn again. */
const CursorMark = ({
  moment: {t, bpm, speedKmh},
  scales: {x, heartY, speedY},
}: Props): ReactElement => (
  <View style={[styles.cursor, {transform: [{translateX: x(t)}]}]}>
    <View style={styles.line} />
    {speedKmh !== null && dotAt(speedY(speedKmh), chartColors.speed)}
    {bpm !== null && dotAt(heartY(bpm), chartColors.heart)}
  </View>
);

const styles = StyleSheet.create({
  cursor: {
    position: 'absolute',
    top: 0,
    left: -DOT / 2,
    width: DOT,
    height: PLOT.bottom,
    paddingTop: PLOT.top,
    alignItems: 'center',
  },
  line: {flex: 1, width: 1.5, backgroundColor: colors.text},
  dot: {
    ...disc(DOT),
    position: 'absolute',
    top: -DOT / 2,
    borderWidth: 2,
    borderColor: colors.white,
  },
});

export default CursorMark;
