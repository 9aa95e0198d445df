import type {ComponentType, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {MapCanvasProps} from './MapCanvas';

export type GradientProps = {
  /** From the top left to the bottom right. */
  colors: [string, string];
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Fills the box of a form field, and opens the system's picker. */
export type MomentInputProps = {
  mode: 'date' | 'time';
  /** Its name for a screen reader. */
  label: string;
  /** YYYY-MM-DD or HH:mm. */
  value: string;
  onChange: (value: string) => void;
};

/** Views that only a platform can draw. */
export type Views = {
  Gradient: ComponentType<GradientProps>;
  MomentInput: ComponentType<MomentInputProps>;
  MapCanvas: ComponentType<MapCanvasProps>;
};
