import type {ReactNode} from 'react';
import Banner from '../../../components/feedback/Banner';
import {useServices} from '../../../contexts/ServicesContext';
import type {LinkState} from '../../../tasks/sensor/sensorLink';

/** Says why the ride has no heart rate, when Bluetooth is the cause. */
const BluetoothBanner = ({link}: {link: LinkState}): ReactNode => {
  const {phone, sensor} = useServices();
  const {bluetooth, strap} = link;
  if (bluetooth === 'off') {
    return (
      <Banner
        icon="bluetooth-off"
        message="Bluetooth is off. The ride records without heart rate."
      />
    );
  }
  return (
    (bluetooth === 'blocked' || (bluetooth === 'askable' && strap)) && (
      <Banner
        icon="bluetooth-off"
        message="Bluetooth is not allowed. The ride records without heart rate."
        action={
          bluetooth === 'blocked'
            ? {label: 'Settings', onPress: () => phone.openSettings()}
            : {label: 'Allow', onPress: () => sensor.askAccess()}
        }
      />
    )
  );
};

export default BluetoothBanner;
