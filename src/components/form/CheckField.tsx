import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

type Props = {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

const CheckField = ({label, hint, value, onChange}: Props): ReactElement => (
  <Touchable
    role="checkbox"
    aria-checked={value}
    onPress={() => onChange(!value)}
    style={styles.field}>
    <Icon
      name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={28}
    />
    <View style={styles.words}>
      <AppText variant="strong">{label}</AppText>
      {hint !== undefined && <AppText variant="small">{hint}</AppText>}
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  field: {flexDirection: 'row', alignItems: 'center', gap: space.m},
  words: {flex: 1},
});

export default CheckField;
