import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../AppText';
import IconButton from '../IconButton';

type Props = {
  title: string;
  unit: 'week' | 'month';
  onStep: (step: -1 | 1) => void;
  variant?: 'heading' | 'strong';
  atStart?: boolean;
  atEnd?: boolean;
};

/** The name of a week or a month, between the ways to its neighbours. */
const Pager = ({
  title,
  unit,
  onStep,
  variant = 'heading',
  atStart,
  atEnd,
}: Props): ReactElement => (
  <View style={styles.pager}>
    <IconButton
      icon="chevron-left"
      label={`Previous ${unit}`}
      disabled={atStart}
      onPress={() => onStep(-1)}
    />
    <AppText
      variant={variant}
      role="heading"
      aria-live="polite"
      centred
      style={styles.title}>
      {title}
    </AppText>
    <IconButton
      icon="chevron-right"
      label={`Next ${unit}`}
      disabled={atEnd}
      onPress={() => onStep(1)}
    />
  </View>
);

const styles = StyleSheet.create({
  pager: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1},
});

export default Pager;
