import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import ChartBox from '../../../components/charts/ChartBox';
import {useObserved} from '../../../contexts/useObserved';
import {chartColors, colors, radius} from '../../../theme';
import type {Moment} from '../../../training/analysis/moment';
import {showPulse, showSpeed, showStopwatch} from '../../../training/readouts';
import type {Units} from '../../../training/records/profile';
import type {Samples} from '../../../training/samples';
import type {Cursor} from './Cursor';

type Props = {
  cursor: Cursor;
  samples: Samples;
  units: Units;
  /** Shown while there is no cursor. */
  hint: string;
};

type Cell = {text: string; color: string};

const HEIGHT = 36;

const cellsOf = (
  {t, bpm, speedKmh, phase}: Moment,
  {samples: {heart, track}, units}: Props,
): Cell[] => {
  const motion = {
    riding: showSpeed(speedKmh, units),
    pause: 'Paused',
    recovery: 'Recovery',
  };
  return [
    {text: showStopwatch(t), color: colors.text},
    heart.length > 0 && {text: showPulse(bpm), color: chartColors.heart},
    track.length > 1 && {text: motion[phase], color: chartColors.speed},
  ].filter(cell => cell !== false);
};

/** Each cell has a fixed place and size, so that new text lays out nothing around it. */
const Cells = ({width, ...props}: Props & {width: number}): ReactNode => {
  const moment = useObserved(props.cursor);
  const cells = moment
    ? cellsOf(moment, props)
    : [{text: props.hint, color: colors.muted}];
  const cellWidth = width / cells.length;
  return cells.map(({text, color}, index) => (
    <AppText
      key={color}
      variant={moment ? 'strong' : 'small'}
      color={color}
      centred
      numberOfLines={1}
      maxFontSizeMultiplier={1.15}
      style={[styles.cell, {left: cellWidth * index, width: cellWidth}]}>
      {text}
    </AppText>
  ));
};

/** The figures at the cursor, above the chart where no finger hides them. */
const CursorReadout = (props: Props): ReactElement => (
  <View accessible role="status" style={styles.readout}>
    <ChartBox height={HEIGHT}>
      {width => <Cells {...props} width={width} />}
    </ChartBox>
  </View>
);

const styles = StyleSheet.create({
  readout: {borderRadius: radius.segment, backgroundColor: colors.white},
  cell: {position: 'absolute', top: 0, height: HEIGHT, lineHeight: HEIGHT},
});

export default CursorReadout;
