import type {ReactElement} from 'react';
import {StyleSheet, Text} from 'react-native';
import type {TextProps} from 'react-native';
import {colors, typeScale} from '../theme';

type Props = TextProps & {
  variant?: keyof typeof typeScale;
  color?: string;
  centred?: boolean;
};

/** Text that is large already grows less with the system's text size. */
const growthLimit = (fontSize: number): number =>
  Math.min(2, Math.max(1.3, 32 / fontSize));

const AppText = ({
  variant = 'body',
  color,
  centred,
  style,
  ...rest
}: Props): ReactElement => (
  <Text
    maxFontSizeMultiplier={growthLimit(typeScale[variant].fontSize)}
    style={[
      styles.base,
      styles[variant],
      centred && styles.centred,
      color !== undefined && {color},
      style,
    ]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  base: {color: colors.text},
  centred: {textAlign: 'center'},
  ...typeScale,
});

export default AppText;
