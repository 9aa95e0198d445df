import {useState} from 'react';
import type {ReactElement} from 'react';
import {colors} from '../../theme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Field from './Field';
import type {FieldProps} from './Field';
import RangeSlider from './RangeSlider';
import {StyleSheet, View} from 'react-native';

type Props = FieldProps & {
  max: number;
  value: number | null;
  onChange: (value: number | null) => void;
};

/** A score from 1 to `max` that starts empty and can be cleared. */
const ScoreField = ({max, value, onChange, ...field}: Props): ReactElement => {
  // The slider ignores being set to 0, so clearing mounts a new one.
  const [clearings, setClearings] = useState(0);
  const clear = (): void => {
    onChange(null);
    setClearings(clearings + 1);
  };
  const valueText = value === null ? 'Not set' : `${value} / ${max}`;
  return (
    <Field
      {...field}
      aside={
        <AppText
          variant={value === null ? 'body' : 'strong'}
          color={value === null ? colors.muted : colors.navy}>
          {valueText}
        </AppText>
      }>
      <View style={styles.line}>
        <RangeSlider
          key={clearings}
          label={field.label}
          min={0}
          max={max}
          value={value ?? 0}
          valueText={valueText}
          onChange={score => onChange(score || null)}
        />
        <IconButton
          icon="close-circle-outline"
          label={`Clear ${field.label.toLowerCase()}`}
          disabled={value === null}
          onPress={clear}
        />
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center'},
});

export default ScoreField;
