import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, disc, target, tones} from '../theme';
import type {Tone} from '../theme';
import Icon from './Icon';
import type {IconName} from './Icon';
import Touchable from './Touchable';
import type {PressHandler} from './usePress';

type Props = {
  icon: IconName;
  /** Its name for a screen reader. */
  label: string;
  onPress: PressHandler;
  tone?: Tone;
  filled?: boolean;
  disabled?: boolean;
};

const IconButton = ({
  icon,
  label,
  onPress,
  tone = 'navy',
  filled,
  disabled,
}: Props): ReactElement => {
  const {ink} = tones[tone];
  const color = filled ? colors.white : ink;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.disc, filled && {backgroundColor: ink}]}>
      {busy =>
        busy ? (
          <ActivityIndicator color={color} aria-label="Working" />
        ) : (
          <Icon name={icon} color={color} />
        )
      }
    </Touchable>
  );
};

const styles = StyleSheet.create({disc: disc(target.thumb)});

export default IconButton;
