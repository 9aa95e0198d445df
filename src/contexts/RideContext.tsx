import {useEffect, useState} from 'react';
import type {PropsWithChildren, ReactElement} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import Loading from '../components/feedback/Loading';
import {requiredContext} from '../components/requiredContext';
import {lastingRecorder} from '../tasks/recorder/lastingRecorder';
import type {OpenRide} from '../tasks/recorder/OpenRide';
import type {Recorder} from '../tasks/recorder/recorder';
import type {LinkState} from '../tasks/sensor/sensorLink';
import {useServices} from './ServicesContext';
import {useStore} from './StoreContext';
import {useObserved} from './useObserved';

const [RideContext, useRecorder] = requiredContext<Recorder>('RideProvider');

const RideProvider = ({children}: PropsWithChildren): ReactElement => {
  const services = useServices();
  const store = useStore();
  const {showBoundary} = useErrorBoundary();
  const [recorder, setRecorder] = useState<Recorder>();

  useEffect(() => {
    lastingRecorder(store, services).then(setRecorder, showBoundary);
  }, [store, services, showBoundary]);

  return recorder ? (
    <RideContext value={recorder}>{children}</RideContext>
  ) : (
    <Loading />
  );
};

/** The ride that has started and is not yet saved or discarded. */
const useRide = (): OpenRide | null => useObserved(useRecorder().ride);

/** The state of a horse's strap, which stays connected while the caller is mounted. */
const useStrap = (horseId: string): LinkState => {
  const link = useRecorder().linkOf(horseId);
  useEffect(() => link.hold(), [link]);
  return useObserved(link.state);
};

export {RideProvider, useRecorder, useRide, useStrap};
