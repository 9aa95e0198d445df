import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type {GradientProps} from '../Views';

const TOP_LEFT = {x: 0, y: 0};
const BOTTOM_RIGHT = {x: 1, y: 1};

/** The gradient predates Fabric. Lying behind the content keeps the screens out of the interop layer. */
const NativeGradient = ({
  colors,
  style,
  children,
}: GradientProps): ReactElement => (
  <View style={style}>
    <LinearGradient
      colors={colors}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={StyleSheet.absoluteFill}
    />
    {children}
  </View>
);

export default NativeGradient;
