import {useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import type {LayoutChangeEvent} from 'react-native';

type Props = {height: number; children: (width: number) => ReactNode};

/** Holds a chart's place, and draws it once its width is known. */
const ChartBox = ({height, children}: Props): ReactElement => {
  const [width, setWidth] = useState(0);
  // A screen that another one covers reports no width, and keeps what it drew.
  const measure = ({nativeEvent}: LayoutChangeEvent): void =>
    setWidth(nativeEvent.layout.width || width);
  return (
    <View style={{height}} onLayout={measure}>
      {width > 0 && children(width)}
    </View>
  );
};

export default ChartBox;
