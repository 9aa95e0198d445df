import type {ReactNode} from 'react';
import Banner from '../../components/feedback/Banner';
import {useObserved} from '../../contexts/useObserved';
import type {OpenRide} from '../../tasks/recorder/OpenRide';

const StorageBanner = ({ride}: {ride: OpenRide}): ReactNode =>
  useObserved(ride.storageFull) && (
    <Banner
      tone="red"
      icon="database-alert"
      message="The phone cannot store the ride. Free some storage without closing Canterline, and nothing is lost."
    />
  );

export default StorageBanner;
