import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ViewStyle} from 'react-native';
import type {GradientProps} from '../../src/device/Views';

const BrowserGradient = ({
  colors,
  style,
  children,
}: GradientProps): ReactElement => {
  const wash = {
    backgroundImage: `linear-gradient(to bottom right, ${colors.join()})`,
  };
  return <View style={[style, wash as ViewStyle]}>{children}</View>;
};

export default BrowserGradient;
