import type {ReactElement} from 'react';
import Button from '../../components/Button';
import Loading from '../../components/feedback/Loading';
import Screen from '../../components/Screen';
import {useRecorder, useStrap} from '../../contexts/RideContext';
import {useStable} from '../../contexts/StableContext';
import type {ScreenProps} from '../../routes';
import BluetoothNeeded from './pairing/BluetoothNeeded';
import ChosenStrap from './pairing/ChosenStrap';
import NearbyStraps from './pairing/NearbyStraps';

const SensorPairing = ({
  navigation,
  route,
}: ScreenProps<'SensorPairing'>): ReactElement => {
  const {horseId} = route.params;
  const horse = useStable().horses.find(({id}) => id === horseId);
  const {choose} = useRecorder().linkOf(horseId);
  const link = useStrap(horseId);
  const {strap, bluetooth} = link;
  return (
    <Screen
      title="Heart rate sensor"
      subtitle={horse?.name}
      onBack={navigation.goBack}
      footer={strap && <Button label="Done" onPress={navigation.goBack} />}>
      {strap && (
        <ChosenStrap strap={strap} link={link} onForget={() => choose(null)} />
      )}
      {bluetooth === null && <Loading />}
      {bluetooth === 'ready' ? (
        <NearbyStraps chosenId={strap?.id} onChoose={choose} />
      ) : (
        bluetooth && <BluetoothNeeded state={bluetooth} />
      )}
    </Screen>
  );
};

export default SensorPairing;
