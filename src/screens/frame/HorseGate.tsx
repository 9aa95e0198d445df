import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import type {PropsWithChildren, ReactNode} from 'react';
import EmptyState from '../../components/feedback/EmptyState';
import Loading from '../../components/feedback/Loading';
import Screen from '../../components/Screen';
import {useStable} from '../../contexts/StableContext';
import type {Navigation} from '../../routes';
import {startOver} from './moves';
import TabActions from './TabActions';

/** Shows a horse's screen only while the account can read that horse. */
const HorseGate = ({children}: PropsWithChildren): ReactNode => {
  const navigation = useNavigation<Navigation>();
  const {chosen} = useStable();
  const stranded = useIsFocused() && !chosen;

  useEffect(() => {
    if (stranded) {
      startOver(navigation, 'Horses');
    }
  }, [stranded, navigation]);

  if (!chosen) {
    return <Loading />;
  }
  return chosen.access === 'paused' ? (
    <Screen title={chosen.name} actions={<TabActions />}>
      <EmptyState
        icon="pause-circle-outline"
        title="Sharing paused"
        hint={`This log comes back when ${chosen.share?.ownerName} renews Premium.`}
      />
    </Screen>
  ) : (
    children
  );
};

export default HorseGate;
