import type {ReactElement} from 'react';
import {Image} from 'react-native';
import IconDisc from './IconDisc';

type Props = {jpegBase64: string | null; size: number};

const HorsePicture = ({jpegBase64, size}: Props): ReactElement =>
  jpegBase64 ? (
    <Image
      aria-hidden
      source={{uri: `data:image/jpeg;base64,${jpegBase64}`}}
      style={{width: size, height: size, borderRadius: size / 2}}
    />
  ) : (
    <IconDisc icon="horse-variant" size={size} />
  );

export default HorsePicture;
