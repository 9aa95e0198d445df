import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import IconDisc from '../../../components/badges/IconDisc';
import Meter from '../../../components/figures/Meter';
import type {IconName} from '../../../components/Icon';
import {space} from '../../../theme';

type Props = {
  icon: IconName;
  have: number;
  need: number;
  /** What is counted, in the plural. */
  counted: string;
  /** How to get the rest. */
  hint: string;
};

/** How far a card is from having enough to show. */
const MissingData = ({
  icon,
  have,
  need,
  counted,
  hint,
}: Props): ReactElement => {
  const progress = `${have} of ${need} ${counted}`;
  return (
    <>
      <View style={styles.head}>
        <IconDisc icon={icon} />
        <View style={styles.progress}>
          <AppText variant="label">{progress}</AppText>
          <Meter label={progress} share={have / need} />
        </View>
      </View>
      <AppText variant="small">{hint}</AppText>
    </>
  );
};

const styles = StyleSheet.create({
  head: {flexDirection: 'row', alignItems: 'center', gap: space.m},
  progress: {flex: 1, gap: space.xs},
});

export default MissingData;
