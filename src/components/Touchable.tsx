import {useId} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import type {PressableProps, StyleProp, ViewStyle} from 'react-native';
import {target} from '../theme';
import {isStrayTap} from './strayTaps';
import {usePress} from './usePress';
import type {PressHandler} from './usePress';

type Props = Omit<PressableProps, 'onPress' | 'style' | 'children'> & {
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((busy: boolean) => ReactNode);
};

/** The base of every control: thumb-sized, dimmed while pressed, safe to tap twice. */
const Touchable = ({
  onPress,
  style,
  children,
  ...rest
}: Props): ReactElement => {
  const {press, busy} = usePress(onPress);
  const id = useId();
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      onPress={tap => isStrayTap(id, tap) || press()}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...rest}>
      {typeof children === 'function' ? children(busy) : children}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  target: {minWidth: target.thumb, minHeight: target.thumb},
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
});

export default Touchable;
