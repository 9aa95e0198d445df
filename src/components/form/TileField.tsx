import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, shadow, space} from '../../theme';
import AppText from '../AppText';
import type {ChoiceProps} from '../choices/options';
import Icon from '../Icon';
import type {IconName} from '../Icon';
import Touchable from '../Touchable';
import Field from './Field';

type Props<T extends string> = ChoiceProps<T> & {icons: Record<T, IconName>};

const MOST_ON_ONE_LINE = 4;

/** A choice among icon tiles, of which the chosen one turns navy. */
const TileField = <T extends string>({
  label,
  options,
  icons,
  value,
  onChange,
}: Props<T>): ReactElement => (
  <Field label={label}>
    <View role="radiogroup" aria-label={label} style={styles.tiles}>
      {options.map(option => {
        const selected = option.value === value;
        const color = selected ? colors.white : colors.navy;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[
              styles.tile,
              options.length > MOST_ON_ONE_LINE && styles.third,
              selected && styles.selected,
            ]}>
            <Icon name={icons[option.value]} size={28} color={color} />
            <AppText variant="label" color={color}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  </Field>
);

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
  tile: {
    ...shadow,
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    paddingVertical: space.s,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
  third: {minWidth: '30%'},
  selected: {backgroundColor: colors.navy},
});

export default TileField;
