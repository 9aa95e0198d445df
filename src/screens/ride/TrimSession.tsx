import type {ReactElement} from 'react';
import {useRide} from '../../contexts/RideContext';
import type {ScreenProps} from '../../routes';
import TrimSaved from './trim/TrimSaved';
import TrimUnsaved from './trim/TrimUnsaved';

const TrimSession = ({route}: ScreenProps<'TrimSession'>): ReactElement => {
  const {sessionId} = route.params;
  const ride = useRide();
  return ride?.state.get().id === sessionId ? (
    <TrimUnsaved ride={ride} />
  ) : (
    <TrimSaved sessionId={sessionId} />
  );
};

export default TrimSession;
