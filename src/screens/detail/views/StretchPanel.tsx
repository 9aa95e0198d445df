import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Columns from '../../../components/Columns';
import FigureGrid from '../../../components/figures/FigureGrid';
import {colors, radius, space} from '../../../theme';
import type {Stretch} from '../../../training/analysis/stretch';
import type {Discipline} from '../../../training/disciplines';
import {showStopwatch} from '../../../training/readouts';
import type {Units} from '../../../training/records/profile';
import {figuresOf} from '../../../training/ride/figuresOf';
import {listedFigures} from '../listedFigures';

type FiguresProps = {stretch: Stretch; discipline: Discipline; units: Units};

const StretchFigures = ({
  stretch: {span, samples},
  discipline,
  units,
}: FiguresProps): ReactElement => {
  const figures = useMemo(() => figuresOf(samples), [samples]);
  return (
    <View role="region" aria-label="Selected stretch" style={styles.figures}>
      <AppText variant="label" role="heading" aria-live="polite" centred>
        {`From ${showStopwatch(span.fromT)} to ${showStopwatch(span.toT)}`}
      </AppText>
      {figures.durationSec > 0 ? (
        <FigureGrid
          figures={listedFigures(figures, 'stretch', discipline, units)}
        />
      ) : (
        <AppText variant="small" centred>
          There is no riding time in this stretch.
        </AppText>
      )}
    </View>
  );
};

type Props = Omit<FiguresProps, 'stretch'> & {
  stretch: Stretch | null;
  onSelect: () => void;
  onClear: () => void;
};

/** Under the chart: the way to a stretch, or the chosen one's own figures. */
const StretchPanel = ({
  stretch,
  onSelect,
  onClear,
  ...shown
}: Props): ReactElement =>
  stretch ? (
    <>
      <StretchFigures {...shown} stretch={stretch} />
      <Columns minWidth={100}>
        <Button label="Zoom more" look="outlined" onPress={onSelect} />
        <Button label="Whole ride" onPress={onClear} />
      </Columns>
    </>
  ) : (
    <Button
      label="Select a stretch"
      icon="magnify-plus-outline"
      look="outlined"
      onPress={onSelect}
    />
  );

const styles = StyleSheet.create({
  figures: {
    gap: space.s,
    padding: space.m,
    borderRadius: radius.segment,
    backgroundColor: colors.white,
  },
});

export default StretchPanel;
