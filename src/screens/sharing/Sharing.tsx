import {useEffect} from 'react';
import type {ReactElement} from 'react';
import Loading from '../../components/feedback/Loading';
import {useStable} from '../../contexts/StableContext';
import type {ScreenProps} from '../../routes';
import {startOver} from '../frame/moves';
import OwnerSharing from './shares/OwnerSharing';
import ViewerSharing from './shares/ViewerSharing';

const Sharing = ({navigation, route}: ScreenProps<'Sharing'>): ReactElement => {
  const horse = useStable().horses.find(({id}) => id === route.params.horseId);

  useEffect(() => {
    if (!horse) {
      startOver(navigation, 'Horses');
    }
  }, [horse, navigation]);

  if (!horse) {
    return <Loading />;
  }
  return horse.share ? (
    <ViewerSharing share={horse.share} />
  ) : (
    <OwnerSharing horse={horse} />
  );
};

export default Sharing;
