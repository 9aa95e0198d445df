import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Columns from '../../../components/Columns';
import RangeSlider from '../../../components/form/RangeSlider';
import {space} from '../../../theme';
import {secondIn, spanBetween} from '../../../training/analysis/stretch';
import {showStopwatch} from '../../../training/readouts';
import type {Span} from '../../../training/ride/ridingTime';

type Props = {
  /** What the chart shows. */
  view: Span;
  span: Span;
  onChange: (span: Span) => void;
  onCancel: () => void;
  onZoom: () => void;
};

/** Steps of a second would take a screen reader hours to cross. */
const SLIDER_STEPS = 40;

const StretchPicker = ({
  view,
  span,
  onChange,
  onCancel,
  onZoom,
}: Props): ReactElement => {
  const slider = (
    label: string,
    t: number,
    otherEnd: (moved: number) => number,
  ): ReactElement => (
    <View style={styles.end}>
      <View style={styles.words}>
        <AppText variant="caption">{label}</AppText>
        <AppText variant="label">{showStopwatch(t)}</AppText>
      </View>
      <RangeSlider
        label={`${label} of the stretch`}
        min={0}
        max={SLIDER_STEPS}
        value={Math.round(
          ((t - view.fromT) / (view.toT - view.fromT)) * SLIDER_STEPS,
        )}
        valueText={showStopwatch(t)}
        onChange={step => {
          const moved = secondIn(view, step / SLIDER_STEPS);
          onChange(spanBetween(moved, otherEnd(moved), view));
        }}
      />
    </View>
  );
  return (
    <>
      {slider('Start', span.fromT, moved => Math.max(moved, span.toT))}
      {slider('End', span.toT, moved => Math.min(moved, span.fromT))}
      <Columns minWidth={100}>
        <Button label="Cancel" look="outlined" onPress={onCancel} />
        <Button label="Zoom in" onPress={onZoom} />
      </Columns>
    </>
  );
};

const styles = StyleSheet.create({
  end: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  words: {minWidth: 62},
});

export default StretchPicker;
