import {Platform} from 'react-native';
import type {CartesianChartTheme} from 'react-native-chart-kit/v2';
import {colors, typeScale} from '../../theme';

/** SVG text does not inherit the system font. */
export const chartFont = {
  fontFamily: Platform.select({ios: 'System', default: 'sans-serif'}),
  fontSize: typeScale.caption.fontSize,
};

export const chartTheme: CartesianChartTheme = {
  background: 'transparent',
  plotBackground: 'transparent',
  grid: colors.track,
  axis: colors.edge,
  text: colors.text,
  mutedText: colors.muted,
  series: [colors.navy],
  typography: {
    fontFamily: chartFont.fontFamily,
    axisLabelSize: chartFont.fontSize,
  },
  tooltip: {
    background: colors.white,
    border: colors.edge,
    text: colors.text,
    mutedText: colors.muted,
  },
};
