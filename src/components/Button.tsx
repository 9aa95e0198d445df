import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {colors, radius, space, tones} from '../theme';
import type {Tone} from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import type {IconName} from './Icon';
import Touchable from './Touchable';
import type {PressHandler} from './usePress';

type Props = {
  label: string;
  /** A returned promise shows a spinner until it settles. */
  onPress: PressHandler;
  look?: 'filled' | 'outlined' | 'link';
  tone?: Tone;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const Button = ({
  label,
  onPress,
  look = 'filled',
  tone = 'navy',
  icon,
  busy,
  disabled,
  style,
}: Props): ReactElement => {
  const {ink} = tones[tone];
  const color = look === 'filled' ? colors.white : ink;
  const paint = {
    borderColor: ink,
    backgroundColor: look === 'filled' ? ink : colors.white,
  };
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, look !== 'link' && [styles.boxed, paint], style]}>
      {running => (
        <>
          {running || busy ? (
            <ActivityIndicator color={color} aria-label="Working" />
          ) : (
            icon && <Icon name={icon} size={22} color={color} />
          )}
          <AppText
            variant="strong"
            color={color}
            centred
            style={[styles.label, look === 'link' && styles.underlined]}>
            {label}
          </AppText>
        </>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  boxed: {
    minHeight: 52,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.card,
    borderWidth: 1.5,
  },
  label: {flexShrink: 1},
  underlined: {textDecorationLine: 'underline'},
});

export default Button;
