import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {PLOT} from '../../../components/charts/ride/rideScales';
import type {RideScales} from '../../../components/charts/ride/rideScales';
import {useObserved} from '../../../contexts/useObserved';
import {chartColors, colors, disc} from '../../../theme';
import type {Cursor} from './Cursor';

type Props = {cursor: Cursor; scales: RideScales};

const DOT = 12;

const dotAt = (translateY: number, backgroundColor: string): ReactElement => (
  <View style={[styles.dot, {backgroundColor, transform: [{translateY}]}]} />
);

/** Plain views over the drawing, moved by transforms, so that no SVG is drawn again. */
const CursorMark = ({
  cursor,
  scales: {x, heartY, speedY},
}: Props): ReactNode => {
  const moment = useObserved(cursor);
  if (!moment) {
    return null;
  }
  const {t, bpm, speedKmh} = moment;
  return (
    <View style={[styles.cursor, {transform: [{translateX: x(t)}]}]}>
      <View style={styles.line} />
      {speedKmh !== null && dotAt(speedY(speedKmh), chartColors.speed)}
      {bpm !== null && dotAt(heartY(bpm), chartColors.heart)}
    </View>
  );
};

const styles = StyleSheet.create({
  cursor: {
    position: 'absolute',
    top: 0,
    left: -DOT / 2,
    width: DOT,
    height: PLOT.bottom,
    paddingTop: PLOT.top,
    alignItems: 'center',
    // In a browser this gives it a layer of its own, so the chart under it is not painted again.
    backfaceVisibility: 'hidden',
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
