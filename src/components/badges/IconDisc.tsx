import type {ReactElement} from 'react';
import {View} from 'react-native';
import {disc, tones} from '../../theme';
import type {Tone} from '../../theme';
import Icon from '../Icon';
import type {IconName} from '../Icon';

type Props = {icon: IconName; size?: number; tone?: Tone};

const IconDisc = ({icon, size = 40, tone = 'navy'}: Props): ReactElement => (
  <View style={[disc(size), {backgroundColor: tones[tone].ground}]}>
    <Icon name={icon} size={size * 0.58} color={tones[tone].ink} />
  </View>
);

export default IconDisc;
