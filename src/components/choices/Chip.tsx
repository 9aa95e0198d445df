import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {colors, space, target} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import type {PressHandler} from '../usePress';

type Props = {
  label: string;
  selected: boolean;
  onPress: PressHandler;
  /** It opens a choice, where other chips are one. */
  opens?: boolean;
};

const Chip = ({label, selected, onPress, opens}: Props): ReactElement => {
  const color = selected ? colors.white : colors.text;
  return (
    <Touchable
      role={opens ? 'button' : 'radio'}
      aria-checked={opens ? undefined : selected}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected]}>
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </AppText>
      {opens && <Icon name="menu-down" size={18} color={color} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: 240,
    paddingHorizontal: space.m,
    borderRadius: target.thumb / 2,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.white,
  },
  selected: {backgroundColor: colors.navy, borderColor: colors.navy},
  label: {flexShrink: 1},
});

export default Chip;
