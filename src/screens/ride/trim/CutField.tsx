import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Field from '../../../components/form/Field';
import RangeSlider from '../../../components/form/RangeSlider';
import IconButton from '../../../components/IconButton';
import {colors} from '../../../theme';

const NUDGE_SEC = 30;

type Props = {
  label: string;
  /** In seconds of riding time, from 0 to `max`. */
  value: number;
  max: number;
  valueText: string;
  onChange: (value: number) => void;
};

/** One end of the ride: a slider, and buttons for what a thumb is too coarse for. */
const CutField = (props: Props): ReactElement => {
  const {label, value, valueText, onChange} = props;
  return (
    <Field
      label={label}
      aside={
        <AppText variant="strong" color={colors.navy}>
          {valueText}
        </AppText>
      }>
      <View style={styles.line}>
        <IconButton
          icon="chevron-left"
          label={`${label} ${NUDGE_SEC} seconds earlier`}
          onPress={() => onChange(value - NUDGE_SEC)}
        />
        <RangeSlider {...props} min={0} />
        <IconButton
          icon="chevron-right"
          label={`${label} ${NUDGE_SEC} seconds later`}
          onPress={() => onChange(value + NUDGE_SEC)}
        />
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center'},
});

export default CutField;
