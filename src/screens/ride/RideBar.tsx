import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import type {IconName} from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {useRide} from '../../contexts/RideContext';
import type {Navigation, RouteName} from '../../routes';
import type {OpenRide} from '../../tasks/recorder/OpenRide';
import {colors, radius, shadow, space, target} from '../../theme';
import {showStopwatch} from '../../training/readouts';
import type {RidePhase} from '../../training/ride/ride';
import {PHASE_WORDS} from './phaseWords';
import {useWhileFocused} from './useWhileFocused';

const RIDE_SCREENS: RouteName[] = [
  'RecordRide',
  'SessionReview',
  'TrimSession',
];

const ICONS: Record<RidePhase, IconName> = {
  riding: 'record-circle',
  paused: 'pause-circle',
  recovery: 'heart-pulse',
  review: 'content-save-alert',
};

/** The bar keeps to one line. */
const TEXT_GROWTH = 1.2;

const OpenRideBar = ({ride}: {ride: OpenRide}): ReactElement => {
  const navigation = useNavigation<Navigation>();
  const {phase} = useWhileFocused(ride.state);
  const {durationSec} = useWhileFocused(ride.live);
  const full = useWhileFocused(ride.storageFull);
  const words = full ? 'Storage is full' : PHASE_WORDS[phase];
  const screen = phase === 'review' ? 'SessionReview' : 'RecordRide';
  return (
    <Touchable
      aria-label={`${words}. Return to the ride`}
      onPress={() => navigation.navigate(screen, undefined, {pop: true})}
      style={[styles.bar, full && styles.alarmed]}>
      <Icon name={ICONS[phase]} color={colors.white} />
      <AppText
        variant="strong"
        color={colors.white}
        maxFontSizeMultiplier={TEXT_GROWTH}
        style={styles.words}>
        {words}
      </AppText>
      <AppText
        variant="heading"
        color={colors.white}
        maxFontSizeMultiplier={TEXT_GROWTH}
        style={styles.time}>
        {showStopwatch(durationSec)}
      </AppText>
      <Icon name="chevron-right" color={colors.white} />
    </Touchable>
  );
};

/** Leads back to an unsaved ride from every other screen. */
const RideBar = ({route}: {route: RouteName}): ReactNode => {
  const ride = useRide();
  return ride && !RIDE_SCREENS.includes(route) && <OpenRideBar ride={ride} />;
};

const styles = StyleSheet.create({
  bar: {
    ...shadow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: target.glove,
    marginHorizontal: 10,
    marginBottom: space.s,
    paddingHorizontal: space.m,
    borderRadius: radius.card,
    backgroundColor: colors.navy,
  },
  alarmed: {backgroundColor: colors.red},
  words: {flex: 1},
  time: {fontVariant: ['tabular-nums']},
});

export default RideBar;
