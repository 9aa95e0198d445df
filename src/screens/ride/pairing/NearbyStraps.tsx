import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import AppText from '../../../components/AppText';
import IconDisc from '../../../components/badges/IconDisc';
import Banner from '../../../components/feedback/Banner';
import type {IconName} from '../../../components/Icon';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import type {Strap} from '../../../device/HeartRateSensor';
import {colors} from '../../../theme';
import {useScan} from './useScan';

const signalOf = (rssi: number | null): {words: string; icon: IconName} => {
  if (rssi === null) {
    return {words: 'In reach', icon: 'bluetooth'};
  }
  if (rssi >= -65) {
    return {words: 'Strong signal', icon: 'signal-cellular-3'};
  }
  return rssi >= -80
    ? {words: 'Fair signal', icon: 'signal-cellular-2'}
    : {words: 'Weak signal', icon: 'signal-cellular-1'};
};

type Props = {chosenId?: string; onChoose: (strap: Strap) => Promise<void>};

const NearbyStraps = ({chosenId, onChoose}: Props): ReactElement => {
  const {found, failed, retry} = useScan();
  return (
    <Section
      title={chosenId ? 'Other sensors' : 'Sensors nearby'}
      action={
        !failed && (
          <ActivityIndicator color={colors.navy} aria-label="Searching" />
        )
      }>
      {failed && (
        <Banner
          message="The search for sensors stopped."
          action={{label: 'Try again', onPress: retry}}
        />
      )}
      {found
        .filter(({id}) => id !== chosenId)
        .map(strap => (
          <Row
            key={strap.id}
            title={strap.name}
            detail={signalOf(strap.rssi).words}
            leading={<IconDisc icon={signalOf(strap.rssi).icon} size={50} />}
            trailing={
              <AppText variant="label" color={colors.navy}>
                Connect
              </AppText>
            }
            onPress={() => onChoose(strap)}
          />
        ))}
      <AppText variant="small">
        A sensor shows here once it is on the horse. Wet the electrodes and the
        coat under them, and disconnect it from any watch or other app.
      </AppText>
    </Section>
  );
};

export default NearbyStraps;
