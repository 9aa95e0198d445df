import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import Row from '../../components/Row';
import type {Navigation} from '../../routes';
import type {StabledHorse} from '../../training/premium';

/** The owner's ways to the horse's details and viewers, which stay open after a lapse. */
const HorseLinks = ({horse}: {horse: StabledHorse}): ReactElement => {
  const navigation = useNavigation<Navigation>();
  const params = {horseId: horse.id};
  return (
    <>
      <Row
        icon="pencil-outline"
        title={horse.access === 'write' ? 'Edit horse' : 'Horse details'}
        detail="Photo, heart rates and paces"
        onPress={() => navigation.navigate('HorseForm', params)}
      />
      <Row
        icon="account-multiple-outline"
        tone="teal"
        title="Sharing"
        detail="With an instructor or a fellow rider"
        onPress={() => navigation.navigate('Sharing', params)}
      />
    </>
  );
};

export default HorseLinks;
