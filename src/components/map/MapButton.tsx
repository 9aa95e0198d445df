import {memo} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {colors, disc, shadow, target} from '../../theme';
import Icon from '../Icon';
import type {IconName} from '../Icon';
import Touchable from '../Touchable';

type Props = {
  icon: IconName;
  /** Its name for a screen reader. */
  label: string;
  onPress: () => void;
  size?: number;
  disabled?: boolean;
};

const MapButton = ({
  icon,
  label,
  size = target.thumb,
  ...rest
}: Props): ReactElement => (
  <Touchable aria-label={label} style={[styles.button, disc(size)]} {...rest}>
    <Icon name={icon} size={size / 2} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {...shadow, backgroundColor: colors.white},
});

export default memo(MapButton);
