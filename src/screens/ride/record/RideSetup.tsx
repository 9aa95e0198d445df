import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Segments from '../../../components/choices/Segments';
import Banner from '../../../components/feedback/Banner';
import EmptyState from '../../../components/feedback/EmptyState';
import Loading from '../../../components/feedback/Loading';
import LiveMap from '../../../components/map/LiveMap';
import Screen from '../../../components/Screen';
import {useRecorder, useStrap} from '../../../contexts/RideContext';
import {useChosenHorse, useStable} from '../../../contexts/StableContext';
import {usePreference} from '../../../contexts/usePreference';
import type {Navigation} from '../../../routes';
import LapsedBanner from '../../horses/LapsedBanner';
import {LOW_BATTERY_PERCENT} from '../strapWords';
import BluetoothBanner from './BluetoothBanner';
import ControlRow from './ControlRow';
import LocationNeeded from './LocationNeeded';
import Readiness from './Readiness';
import RoundControl from './RoundControl';
import {useWarmGps} from './useWarmGps';

const PLACES = [
  {value: 'outdoor', label: 'Outdoor'},
  {value: 'indoor', label: 'Indoor'},
];
const NOTHING_YET = [] as const;

/** Record Ride before Start. */
const RideSetup = (): ReactElement => {
  const navigation = useNavigation<Navigation>();
  const recorder = useRecorder();
  const horse = useChosenHorse();
  const {units} = useStable().profile;
  const link = useStrap(horse.id);
  const [place, setPlace] = usePreference(`ridePlace/${horse.id}`);
  const indoor = place === 'indoor';
  const {access, fix, ask} = useWarmGps(place !== undefined && !indoor);

  const header = {
    title: 'Record ride',
    subtitle: horse.name,
    onBack: navigation.goBack,
  };
  if (horse.access !== 'write') {
    return (
      <Screen {...header}>
        <LapsedBanner horse={horse} />
        <EmptyState icon="lock-outline" title="This log is read-only" />
      </Screen>
    );
  }
  if (place === undefined || access === null) {
    return (
      <Screen {...header}>
        <Loading />
      </Screen>
    );
  }

  const places = (
    <Segments
      label="Where you ride"
      options={PLACES}
      value={place ?? 'outdoor'}
      onChange={setPlace}
    />
  );
  if (!indoor && access !== 'granted') {
    return (
      <Screen {...header}>
        {places}
        <LocationNeeded access={access} onAsk={ask} />
      </Screen>
    );
  }

  const start = (
    <RoundControl
      label="Start"
      icon="play"
      tone="navy"
      main
      onPress={() => recorder.start(horse.id, indoor)}
    />
  );
  return (
    <Screen
      {...header}
      footer={<ControlRow horseId={horse.id} middle={start} />}>
      {places}
      <BluetoothBanner link={link} />
      {(link.batteryPercent ?? 100) <= LOW_BATTERY_PERCENT && (
        <Banner
          icon="battery-alert"
          message={`The sensor's battery is at ${link.batteryPercent}%.`}
        />
      )}
      {indoor ? (
        <EmptyState
          icon="warehouse"
          title="Time and heart rate"
          hint="GPS stays off."
        />
      ) : (
        <LiveMap
          track={NOTHING_YET}
          pauses={NOTHING_YET}
          units={units}
          here={fix}
          style={styles.map}
        />
      )}
      <Readiness indoor={indoor} fix={fix} link={link} />
    </Screen>
  );
};

const styles = StyleSheet.create({map: {flexGrow: 1, height: 100}});

export default RideSetup;
