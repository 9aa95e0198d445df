import type {ReactElement} from 'react';
import Banner from '../../../components/feedback/Banner';
import {useServices} from '../../../contexts/ServicesContext';
import type {Live, OpenRide} from '../../../tasks/recorder/OpenRide';
import type {LinkState} from '../../../tasks/sensor/sensorLink';
import type {RidePhase} from '../../../training/ride/ride';
import StorageBanner from '../StorageBanner';
import {SENSOR_LOST} from '../strapWords';
import BluetoothBanner from './BluetoothBanner';

type Props = {ride: OpenRide; live: Live; link: LinkState; phase: RidePhase};

/** What has gone wrong during a ride, if anything. */
const RideBanners = ({ride, live, link, phase}: Props): ReactElement => {
  const {phone, location} = useServices();
  const allowed = live.location === 'granted';
  return (
    <>
      <StorageBanner ride={ride} />
      {live.interrupted && (
        <Banner
          tone="green"
          icon="shield-check"
          message="Canterline was closed, and your ride is safe. Resume it or finish it."
        />
      )}
      {phase === 'paused' && live.strayed && (
        <Banner
          icon="horse-human"
          message="You are on the move, and the ride is still paused."
        />
      )}
      {live.overCeiling && (
        <Banner
          tone="red"
          icon="heart-flash"
          message="Over the heart rate ceiling"
        />
      )}
      {!allowed && (
        <Banner
          icon="map-marker-off-outline"
          message="No access to location. The ride goes on."
          action={
            live.location === 'askable'
              ? {label: 'Allow', onPress: () => location.askAccess()}
              : {label: 'Settings', onPress: () => phone.openSettings()}
          }
        />
      )}
      {allowed && phase === 'riding' && live.signalLost && (
        <Banner
          icon="satellite-variant"
          message="No GPS signal – still recording"
        />
      )}
      <BluetoothBanner link={link} />
      {link.bluetooth === 'ready' && link.status === 'lost' && (
        <Banner icon="heart-off-outline" message={SENSOR_LOST} />
      )}
    </>
  );
};

export default RideBanners;
