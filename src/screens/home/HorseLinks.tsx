import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import Row from '../../components/Row';
import Section from '../../components/Section';
import type {Navigation} from '../../routes';
import type {StabledHorse} from '../../training/premium';

/** The owner's ways to the horse's details and viewers, which stay open after a lapse. */
const HorseLinks = ({horse}: {horse: StabledHorse}): ReactElement => {
  const navigation = useNavigation<Navigation>();
  const writable = horse.access === 'write';
  const params = {horseId: horse.id};
  return (
    <Section title="Your horse">
      <Row
        icon="pencil-outline"
        title={writable ? 'Edit horse' : 'Horse details'}
        detail={
          writable
            ? 'Photo, heart rates and paces'
            : 'Kept as they are until you delete the horse'
        }
        onPress={() => navigation.navigate('HorseForm', params)}
      />
      <Row
        icon="account-multiple-outline"
        tone="teal"
        title="Sharing"
        detail="With an instructor or a fellow rider"
        onPress={() => navigation.navigate('Sharing', params)}
      />
    </Section>
  );
};

export default HorseLinks;
