import {useEffect, useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import type {IconName} from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import type {PressHandler} from '../../../components/usePress';
import {colors, disc, shadow, space, tones} from '../../../theme';
import type {Tone} from '../../../theme';
import {saddleSizes} from './saddleSizes';

/** Start becomes Pause in the same place, so a glove's double tap must not press both. */
const SETTLING_MS = 500;

type Props = {
  label: string;
  icon: IconName;
  onPress: PressHandler;
  /** Without one the disc is white. */
  tone?: Tone;
  /** The screen's main action is the largest. */
  main?: boolean;
};

const RoundControl = ({
  label,
  icon,
  onPress,
  tone,
  main,
}: Props): ReactElement => {
  const {control, mainControl} = saddleSizes(useWindowDimensions());
  const size = main ? mainControl : control;
  const backgroundColor = tone ? tones[tone].ink : colors.white;
  const [armedFor, arm] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => arm(label), SETTLING_MS);
    return () => clearTimeout(timer);
  }, [label]);
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.control, armedFor !== label && styles.settling]}>
      <View style={disc(mainControl)}>
        <View style={[disc(size), shadow, {backgroundColor}]}>
          <Icon
            name={icon}
            size={size / 2}
            color={tone ? colors.white : colors.navy}
          />
        </View>
      </View>
      <AppText variant="label" centred maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  settling: {pointerEvents: 'none'},
  control: {alignItems: 'center', gap: space.xs},
});

export default RoundControl;
