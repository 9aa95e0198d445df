import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, shadow, space} from '../theme';
import AppText from './AppText';
import type {IconName} from './Icon';
import IconDisc from './IconDisc';

type Props = {icon: IconName; title: string; message: string};

/** The teal card that heads the Premium and sharing screens. */
const HeroCard = ({icon, title, message}: Props): ReactElement => (
  <View style={styles.card}>
    <IconDisc icon={icon} tone="teal" size={50} />
    <AppText
      variant="heading"
      role="heading"
      color={colors.white}
      style={styles.words}>
      {title}
    </AppText>
    <AppText color={colors.aqua} style={styles.words}>
      {message}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  card: {
    ...shadow,
    alignItems: 'center',
    gap: space.s,
    padding: space.gutter,
    borderRadius: radius.input,
    backgroundColor: colors.teal,
  },
  words: {alignSelf: 'stretch', textAlign: 'center'},
});

export default HeroCard;
