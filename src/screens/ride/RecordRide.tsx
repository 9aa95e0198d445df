import {useLayoutEffect} from 'react';
import type {ReactElement} from 'react';
import {useRide} from '../../contexts/RideContext';
import type {ScreenProps} from '../../routes';
import HorseGate from '../frame/HorseGate';
import RideInProgress from './record/RideInProgress';
import RideSetup from './record/RideSetup';

const RecordRide = ({route}: ScreenProps<'RecordRide'>): ReactElement => {
  const ride = useRide();
  const toResume = route.params?.resume ? ride : null;
  useLayoutEffect(() => toResume?.resume(), [toResume]);
  return ride ? (
    <RideInProgress ride={ride} />
  ) : (
    <HorseGate>
      <RideSetup />
    </HorseGate>
  );
};

export default RecordRide;
