import type {ReactElement} from 'react';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import {useStable} from '../../contexts/StableContext';
import type {ScreenProps} from '../../routes';
import type {StabledHorse} from '../../training/premium';
import AddButtons from './list/AddButtons';
import FeedRow from './list/FeedRow';
import FirstHorse from './list/FirstHorse';
import HorseRow from './list/HorseRow';

const rowOf = (horse: StabledHorse): ReactElement => (
  <HorseRow key={horse.id} horse={horse} />
);

const Horses = ({navigation}: ScreenProps<'Horses'>): ReactElement => {
  const {horses, chosen} = useStable();
  const shared = horses.filter(horse => horse.share);
  const isFirstScreen = navigation.getState().routes[0].name === 'Horses';
  return (
    <Screen
      title="Horses"
      onBack={chosen && !isFirstScreen ? navigation.goBack : undefined}
      actions={
        <IconButton
          icon="cog-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
      footer={horses.length > 0 && <AddButtons />}>
      {horses.length === 0 ? <FirstHorse /> : <FeedRow />}
      {horses.filter(horse => !horse.share).map(rowOf)}
      {shared.length > 0 && (
        <Section title="Other riders' horses">{shared.map(rowOf)}</Section>
      )}
    </Screen>
  );
};

export default Horses;
