import type {ReactElement} from 'react';
import HorsePicture from '../../components/badges/HorsePicture';
import {useLiveQuery} from '../../contexts/useLiveQuery';
import {getPhoto} from '../../store/photos';
import type {Horse} from '../../training/records/horse';

type Props = {horse: Pick<Horse, 'id' | 'photoRevision'>; size?: number};

/** A horse's stored photo. */
const HorsePhoto = ({horse, size = 50}: Props): ReactElement => {
  const photo = useLiveQuery(getPhoto, horse.id, horse.photoRevision ?? '');
  return <HorsePicture jpegBase64={photo ?? null} size={size} />;
};

export default HorsePhoto;
