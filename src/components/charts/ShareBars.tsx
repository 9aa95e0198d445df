import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {sum} from 'simple-statistics';
import {space, spread} from '../../theme';
import AppText from '../AppText';
import Meter from '../figures/Meter';

export type Part = {
  label: string;
  /** In small type after the label. */
  note?: string;
  /** The amount in words. */
  figure: string;
  amount: number;
  color?: string;
};

/** The parts of a whole, each with a bar as long as its share. */
const ShareBars = ({parts}: {parts: Part[]}): ReactElement => {
  const whole = sum(parts.map(({amount}) => amount));
  return (
    <View style={styles.parts}>
      {parts.map(({label, note, figure, amount, color}) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${note ? `${label}, ${note}` : label}: ${figure}`}
          style={styles.part}>
          <View style={styles.words}>
            <AppText variant="label">
              {label}
              {note && (
                <AppText variant="caption" style={styles.note}>
                  {`  ${note}`}
                </AppText>
              )}
            </AppText>
            <AppText variant="label">{figure}</AppText>
          </View>
          <View aria-hidden>
            <Meter
              label={label}
              share={whole && amount / whole}
              color={color}
            />
          </View>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  parts: {gap: 10},
  part: {gap: space.xs},
  words: {...spread, columnGap: space.s},
  note: {fontWeight: '400'},
});

export default ShareBars;
