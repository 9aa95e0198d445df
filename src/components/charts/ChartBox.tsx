import {useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

type Props = {height: number; children: (width: number) => ReactNode};

/** Holds a chart's place, and draws it once its width is known. */
const ChartBox = ({height, children}: Props): ReactElement => {
  const [width, setWidth] = useState(0);
  return (
    <View
      style={{height}}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && children(width)}
    </View>
  );
};

export default ChartBox;
