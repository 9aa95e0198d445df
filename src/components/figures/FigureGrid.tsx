import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {colors, space} from '../../theme';
import AppText from '../AppText';

export type Figure = {label: string; value: string};

const MIN_CELL_WIDTH = 80;

/** Sets the units of "1 h 26 min" or "9.0 km/h" smaller than their numbers. */
const withSmallUnits = (value: string): (string | ReactElement)[] =>
  value.split(/( [a-z/]+ ?)/).map((piece, index) =>
    index % 2 === 0 ? (
      piece
    ) : (
      <AppText key={index} variant="caption" color={colors.navy}>
        {piece}
      </AppText>
    ),
  );

/** Figures over their labels, three to a line where they fit. */
const FigureGrid = ({figures}: {figures: Figure[]}): ReactElement => {
  const minWidth = MIN_CELL_WIDTH * useWindowDimensions().fontScale;
  const paired = figures.length === 2 || figures.length === 4;
  return (
    <View style={styles.grid}>
      {figures.map(({label, value}) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[paired ? styles.half : styles.third, {minWidth}]}>
          <AppText variant="heading" color={colors.navy} centred>
            {withSmallUnits(value)}
          </AppText>
          <AppText variant="caption" centred>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: space.m,
    marginHorizontal: -space.s,
  },
  half: {width: '50%', flexGrow: 1},
  third: {width: '33.3%'},
});

export default FigureGrid;
