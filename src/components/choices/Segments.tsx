import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space, tones} from '../../theme';
import AppText from '../AppText';
import Touchable from '../Touchable';
import type {ChoiceProps} from './options';

/** Teal makes the pill tabs of Sharing and Premium. */
type Props<T> = ChoiceProps<T> & {tone?: 'navy' | 'teal'};

const Segments = <T,>({
  label,
  options,
  value,
  onChange,
  tone = 'navy',
}: Props<T>): ReactElement => {
  const shape = tone === 'teal' ? styles.pill : styles.box;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, shape]}>
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              shape,
              selected && {backgroundColor: tones[tone].ink},
            ]}>
            <AppText
              variant="label"
              color={selected ? colors.white : tones[tone].ink}
              centred>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: space.s,
  },
  box: {borderRadius: radius.segment},
  pill: {borderRadius: 25},
});

export default Segments;
