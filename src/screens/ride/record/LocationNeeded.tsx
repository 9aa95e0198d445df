import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import Button from '../../../components/Button';
import Columns from '../../../components/Columns';
import EmptyState from '../../../components/feedback/EmptyState';
import {useServices} from '../../../contexts/ServicesContext';
import type {LocationAccess} from '../../../device/Location';
import type {Navigation} from '../../../routes';

type Lacking = Exclude<LocationAccess, 'granted'>;

const WORDS: Record<Lacking, {title: string; hint: string}> = {
  askable: {
    title: 'Measure this ride with GPS',
    hint: 'Canterline uses your location for the track, distance and speed, also with the screen locked. It stops when you finish.',
  },
  blocked: {
    title: 'Location is not allowed',
    hint: 'Allow it for Canterline in Settings to record the track, distance and speed.',
  },
  approximate: {
    title: 'Precise location is off',
    hint: 'An approximate position cannot measure a ride. Turn on precise location for Canterline in Settings.',
  },
  off: {
    title: 'Location is switched off',
    hint: 'Switch on location for this phone in Settings to record the track, distance and speed.',
  },
};

type Props = {access: Lacking; onAsk: () => Promise<void>};

const LocationNeeded = ({access, onAsk}: Props): ReactElement => {
  const navigation = useNavigation<Navigation>();
  const {phone} = useServices();
  const askable = access === 'askable';
  return (
    <EmptyState
      icon={askable ? 'map-marker-path' : 'map-marker-off-outline'}
      {...WORDS[access]}>
      {askable && <Button label="Continue" onPress={onAsk} />}
      <Columns>
        <Button
          label="Log manually"
          look="outlined"
          onPress={() => navigation.replace('ManualLog')}
        />
        <Button
          label="Settings"
          look={askable ? 'outlined' : 'filled'}
          onPress={() => phone.openSettings()}
        />
      </Columns>
    </EmptyState>
  );
};

export default LocationNeeded;
