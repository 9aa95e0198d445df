import type {ReactElement} from 'react';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import {useChosenHorse} from '../../contexts/StableContext';
import {useLiveQuery} from '../../contexts/useLiveQuery';
import {getLastTrainingDay} from '../../store/totals';
import TabActions from '../frame/TabActions';
import HorsePhoto from '../horses/HorsePhoto';
import LapsedBanner from '../horses/LapsedBanner';
import StartButtons from '../session/StartButtons';
import HorseLinks from './HorseLinks';

const HorseHome = (): ReactElement => {
  const horse = useChosenHorse();
  const lastDay = useLiveQuery(getLastTrainingDay, horse.id);
  return (
    <Screen
      title={horse.name}
      subtitle={horse.share ? `Shared by ${horse.share.ownerName}` : undefined}
      leading={<HorsePhoto horse={horse} />}
      actions={<TabActions />}>
      <LapsedBanner horse={horse} />
      {horse.access === 'write' && <StartButtons />}
      {lastDay === null && (
        <EmptyState icon="horseshoe" title="No sessions yet" />
      )}
      {!horse.share && <HorseLinks horse={horse} />}
    </Screen>
  );
};

export default HorseHome;
