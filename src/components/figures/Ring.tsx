import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {CircularProgress} from 'react-native-circular-progress';
import {colors} from '../../theme';

type Props = {
  /** Its name and figure, for a screen reader. */
  label: string;
  /** From 0 to 1. */
  share: number;
  size: number;
  color?: string;
  /** Shown inside. */
  children: ReactNode;
};

const Ring = ({
  label,
  share,
  size,
  color = colors.navy,
  children,
}: Props): ReactElement => (
  <View accessible role="img" aria-label={label}>
    <CircularProgress
      size={size}
      width={4 + size / 16}
      fill={share * 100}
      rotation={0}
      lineCap="round"
      tintColor={color}
      backgroundColor={colors.track}>
      {() => children}
    </CircularProgress>
  </View>
);

export default Ring;
