import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, shadow, space} from '../theme';
import AppText from './AppText';
import IconDisc from './badges/IconDisc';
import type {IconName} from './Icon';
import {useCramped} from './useCramped';

type Props = {icon: IconName; title: string; message: string};

/** The teal card that heads the Premium and sharing screens. */
const HeroCard = ({icon, title, message}: Props): ReactElement => (
  <View style={styles.card}>
    {!useCramped() && <IconDisc icon={icon} tone="teal" size={50} />}
    <View style={styles.words}>
      <AppText variant="heading" role="heading" color={colors.white}>
        {title}
      </AppText>
      <AppText color={colors.aqua}>{message}</AppText>
    </View>
  </View>
);

const styles = StyleSheet.create({
  card: {
    ...shadow,
    flexDirection: 'row',
    gap: space.m,
    paddingHorizontal: space.card,
    paddingVertical: space.gutter,
    borderRadius: radius.input,
    backgroundColor: colors.teal,
  },
  words: {flex: 1, gap: space.xs},
});

export default HeroCard;
