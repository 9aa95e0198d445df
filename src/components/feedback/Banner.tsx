import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space, tones} from '../../theme';
import type {Tone} from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import Icon from '../Icon';
import type {IconName} from '../Icon';
import type {PressHandler} from '../usePress';

type Props = {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: {label: string; onPress: PressHandler};
};

const Banner = ({
  message,
  tone = 'amber',
  icon = 'alert-circle',
  action,
}: Props): ReactElement => {
  const {ink, ground} = tones[tone];
  return (
    <View style={[styles.banner, {backgroundColor: ground, borderColor: ink}]}>
      <View style={styles.message}>
        <Icon name={icon} size={22} color={ink} />
        <AppText
          variant="label"
          color={ink}
          role="alert"
          aria-live="polite"
          style={styles.words}>
          {message}
        </AppText>
      </View>
      {action && <Button look="link" tone={tone} {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.m,
    paddingHorizontal: space.m,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  message: {
    flexGrow: 1,
    flexBasis: 190,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingVertical: 10,
  },
  words: {flex: 1},
});

export default Banner;
