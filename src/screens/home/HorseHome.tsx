import type {ReactElement} from 'react';
import Screen from '../../components/Screen';
import {useChosenHorse} from '../../contexts/StableContext';
import TabActions from '../frame/TabActions';
import StartButtons from '../session/StartButtons';

const HorseHome = (): ReactElement => (
  <Screen title={useChosenHorse().name} actions={<TabActions />}>
    <StartButtons />
  </Screen>
);

export default HorseHome;
