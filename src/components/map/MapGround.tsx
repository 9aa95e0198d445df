import {useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {LayoutChangeEvent, StyleProp, ViewStyle} from 'react-native';
import {mapColors, radius, shadow, space} from '../../theme';
import type {Size} from '../../training/map/camera';

type Props = {
  style?: StyleProp<ViewStyle>;
  /** A sheet that fills the ground, then buttons, which stack in the top right corner. */
  children: (size: Size) => ReactNode;
};

/** The ground of a map. It draws its content once it knows its size. */
const MapGround = ({style, children}: Props): ReactElement => {
  const [size, setSize] = useState<Size | null>(null);
  const measure = ({nativeEvent: {layout}}: LayoutChangeEvent): void => {
    // A screen that another one covers reports no size, and keeps what it drew.
    if (layout.width > 0 && layout.height > 0) {
      setSize({width: layout.width, height: layout.height});
    }
  };
  return (
    <View style={[styles.box, style]} onLayout={measure}>
      {size && children(size)}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    ...shadow,
    alignItems: 'flex-end',
    gap: space.s,
    padding: space.s,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: mapColors.land,
  },
});

export default MapGround;
