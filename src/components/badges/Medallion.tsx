import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, disc, tones} from '../../theme';
import type {Tone} from '../../theme';
import Icon from '../Icon';
import type {IconName} from '../Icon';

type Props = {icon: IconName; tone: Tone; earned?: boolean};

/** A rimmed disc, solid once it is earned. */
const Medallion = ({icon, tone, earned}: Props): ReactElement => {
  const {ink, ground} = tones[tone];
  return (
    <View style={[styles.rim, {borderColor: ink}]}>
      <View style={[styles.face, {backgroundColor: earned ? ink : ground}]}>
        <Icon name={icon} color={earned ? colors.white : ink} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  rim: {...disc(52), borderWidth: 2},
  face: disc(42),
});

export default Medallion;
