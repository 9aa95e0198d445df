import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../../theme';
import type {Span} from '../../../training/ride/ridingTime';
import {PLOT} from './rideScales';
import type {Scale} from './rideScales';

/** Frames a span of the chart and veils the rest. */
const SpanMark = ({span, x}: {span: Span; x: Scale}): ReactElement => {
  const [left, right] = x.range();
  return (
    <View style={[styles.plot, {left, width: right - left}]}>
      <View style={[styles.veil, {width: x(span.fromT) - left}]} />
      <View style={styles.frame} />
      <View style={[styles.veil, {width: right - x(span.toT)}]} />
    </View>
  );
};

const styles = StyleSheet.create({
  plot: {
    position: 'absolute',
    top: PLOT.top,
    height: PLOT.bottom - PLOT.top,
    flexDirection: 'row',
  },
  veil: {backgroundColor: colors.white, opacity: 0.7},
  frame: {flex: 1, borderWidth: 2, borderRadius: 3, borderColor: colors.navy},
});

export default SpanMark;
