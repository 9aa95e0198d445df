import type {ReactElement} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import AppText from '../AppText';
import Field from './Field';
import {colors, space, target, typeScale} from '../../theme';
import type {TypedDuration} from '../../training/entries/typedDuration';

type Props = {
  value: TypedDuration;
  onChange: (value: TypedDuration) => void;
  error?: string;
  /** A recorded duration follows the samples, so it cannot be typed. */
  measured?: boolean;
};

const PARTS = [
  {part: 'hours', label: 'Hours', unit: 'h'},
  {part: 'minutes', label: 'Minutes', unit: 'min'},
] as const;

const DurationField = ({
  value,
  onChange,
  error,
  measured,
}: Props): ReactElement => (
  <Field
    label="Duration"
    hint={measured ? 'Trim the ride to change it.' : undefined}
    error={error}
    boxed>
    <View style={styles.line}>
      {PARTS.map(({part, label, unit}) => (
        <View key={part} style={styles.part}>
          <TextInput
            aria-label={label}
            value={value[part]}
            onChangeText={typed => onChange({...value, [part]: typed})}
            readOnly={measured}
            inputMode="decimal"
            selectTextOnFocus
            maxFontSizeMultiplier={2}
            style={[styles.input, measured && styles.measured]}
          />
          <AppText color={colors.muted}>{unit}</AppText>
        </View>
      ))}
    </View>
  </Field>
);

const styles = StyleSheet.create({
  line: {flexDirection: 'row', paddingRight: space.m},
  part: {flexGrow: 1, flexDirection: 'row', alignItems: 'center'},
  input: {
    ...typeScale.body,
    flexGrow: 1,
    width: target.thumb,
    minHeight: 50,
    paddingHorizontal: space.xs,
    textAlign: 'right',
    color: colors.text,
  },
  measured: {color: colors.muted},
});

export default DurationField;
