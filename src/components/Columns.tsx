import {Children} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {space} from '../theme';

type Props = {
  /** The narrowest that a column may get, at the normal text size, before they stack. */
  minWidth?: number;
  children: ReactNode;
};

/** Puts its children side by side at equal widths. */
const Columns = ({minWidth = 120, children}: Props): ReactElement => {
  const flexBasis = minWidth * useWindowDimensions().fontScale;
  return (
    <View style={styles.columns}>
      {Children.map(
        children,
        child =>
          child && <View style={[styles.column, {flexBasis}]}>{child}</View>,
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', flexWrap: 'wrap', gap: space.m},
  column: {flexGrow: 1, flexShrink: 1},
});

export default Columns;
