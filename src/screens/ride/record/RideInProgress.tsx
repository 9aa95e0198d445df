import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import LiveMap from '../../../components/map/LiveMap';
import Screen from '../../../components/Screen';
import {useStrap} from '../../../contexts/RideContext';
import {useStable} from '../../../contexts/StableContext';
import type {Navigation} from '../../../routes';
import type {OpenRide} from '../../../tasks/recorder/OpenRide';
import {zoneFloors, zoneOf} from '../../../training/zones';
import {PHASE_WORDS} from '../phaseWords';
import {useWhileFocused} from '../useWhileFocused';
import LargePulse from './LargePulse';
import LiveFigures from './LiveFigures';
import RideBanners from './RideBanners';
import RideControls from './RideControls';

/** Record Ride from Start until Review. */
const RideInProgress = ({ride}: {ride: OpenRide}): ReactElement => {
  const navigation = useNavigation<Navigation>();
  const {horses, profile} = useStable();
  const horse = horses.find(({id}) => id === ride.horseId);
  const {phase, indoor, pauses} = useWhileFocused(ride.state);
  const live = useWhileFocused(ride.live);
  const link = useStrap(ride.horseId);

  const over = useIsFocused() && phase === 'review' && !live.interrupted;
  useEffect(() => {
    // The ride is asked again, since coming back from Review resumes it after the first render.
    if (over && ride.state.get().phase === 'review') {
      navigation.replace('SessionReview');
    }
  }, [over, ride, navigation]);

  const riding = phase === 'riding';
  const atGate = phase === 'paused' && !live.interrupted;
  const pulseLeads =
    phase === 'recovery' || (link.strap !== null && (indoor || atGate));
  const awaited = link.strap !== null && link.status === 'awaited';
  const zone =
    riding && horse && live.bpm !== null
      ? ` · Z${zoneOf(live.bpm, zoneFloors(horse)) + 1}`
      : '';
  const pulseUnit = awaited ? 'No pulse yet' : `bpm${zone}`;

  return (
    <Screen
      title={PHASE_WORDS[phase]}
      subtitle={horse?.name}
      onBack={navigation.goBack}
      footer={<RideControls ride={ride} phase={phase} />}>
      <RideBanners ride={ride} live={live} link={link} phase={phase} />
      {pulseLeads && <LargePulse live={live} phase={phase} unit={pulseUnit} />}
      {!pulseLeads && !indoor && (
        <LiveMap
          track={live.track}
          pauses={pauses}
          units={profile.units}
          here={live.here}
          style={styles.map}
        />
      )}
      <LiveFigures
        live={live}
        units={profile.units}
        indoor={indoor}
        moving={riding && !indoor}
        alone={indoor && !pulseLeads}
        pulseUnit={pulseUnit}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({map: {flexGrow: 1, height: 100}});

export default RideInProgress;
