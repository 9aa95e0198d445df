import type {ReactElement} from 'react';
import {Image, View} from 'react-native';
import {colors, disc} from '../../theme';
import Icon from '../Icon';

type Props = {jpegBase64: string | null; size: number};

const HorsePicture = ({jpegBase64, size}: Props): ReactElement =>
  jpegBase64 ? (
    <Image
      aria-hidden
      source={{uri: `data:image/jpeg;base64,${jpegBase64}`}}
      style={{width: size, height: size, borderRadius: size / 2}}
    />
  ) : (
    <View style={[disc(size), {backgroundColor: colors.track}]}>
      <Icon name="horse-variant" size={size * 0.58} />
    </View>
  );

export default HorsePicture;
