import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space, tones} from '../../theme';
import type {Tone} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import type {IconName} from '../Icon';

type Props = {label: string; tone?: Tone; icon?: IconName};

const Tag = ({label, tone = 'navy', icon}: Props): ReactElement => (
  <View style={[styles.tag, {backgroundColor: tones[tone].ground}]}>
    {icon && <Icon name={icon} size={14} color={tones[tone].ink} />}
    <AppText variant="caption" color={tones[tone].ink} style={styles.label}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.s,
    paddingVertical: 3,
    borderRadius: radius.dialog,
  },
  label: {flexShrink: 1, fontWeight: '600'},
});

export default Tag;
