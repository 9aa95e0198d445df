import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import type {ReactElement} from 'react';
import {Platform, Pressable, StyleSheet, Text} from 'react-native';
import {colors, space, typeScale} from '../../theme';
import {dayOf} from '../../training/days';
import {showDate} from '../../training/readouts';
import type {MomentInputProps} from '../Views';

/** A day on which no country's clocks change, so that every time exists. */
const PLAIN_DAY = '2021-01-11';

const NativeMomentInput = ({
  mode,
  label,
  value,
  onChange,
}: MomentInputProps): ReactElement => {
  const isDate = mode === 'date';
  const picker = {
    mode,
    value: parseISO(isDate ? `${value}T12:00` : `${PLAIN_DAY}T${value}`),
    onValueChange: (_: unknown, picked: Date) =>
      onChange(isDate ? dayOf(picked) : lightFormat(picked, 'HH:mm')),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        themeVariant="light"
        accentColor={colors.navy}
        accessibilityLabel={label}
        style={styles.compact}
      />
    );
  }
  const shown = isDate ? showDate(value) : value;
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${shown}`}
      onPress={() =>
        DateTimePickerAndroid.open({
          ...picker,
          is24Hour: true,
          firstDayOfWeek: 1,
        })
      }
      style={({pressed}) => [styles.opener, pressed && styles.pressed]}>
      <Text maxFontSizeMultiplier={2} style={styles.value}>
        {shown}
      </Text>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  compact: {alignSelf: 'flex-start', marginHorizontal: space.xs},
  opener: {
    minHeight: 50,
    justifyContent: 'center',
    paddingHorizontal: space.card,
  },
  pressed: {opacity: 0.65},
  value: {...typeScale.body, color: colors.text},
});

export default NativeMomentInput;
