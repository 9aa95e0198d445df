import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {colors, radius, shadow, space} from '../theme';
import AppText from './AppText';

type Props = {
  title?: string;
  /** The pale blue ground of chart cards. */
  tinted?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

const Card = ({title, tinted, style, children}: Props): ReactElement => (
  <View style={[styles.card, tinted && styles.tinted, style]}>
    {title !== undefined && (
      <AppText variant="strong" role="heading">
        {title}
      </AppText>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: {
    ...shadow,
    gap: space.s,
    padding: space.card,
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
  tinted: {backgroundColor: colors.tint},
});

export default Card;
