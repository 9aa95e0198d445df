import {useMemo, useReducer} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {colors, space, target} from '../../theme';
import {
  boxAround,
  cameraOn,
  following,
  joinedBoxes,
} from '../../training/map/camera';
import type {Size} from '../../training/map/camera';
import {spotOf} from '../../training/map/mercator';
import type {Position} from '../../training/map/mercator';
import {outlineOf} from '../../training/map/outline';
import {isPlaced, spotReaching} from '../../training/map/trail';
import type {Units} from '../../training/records/profile';
import type {Pause, TrackPoint} from '../../training/samples';
import AppText from '../AppText';
import Icon from '../Icon';
import MapButton from './MapButton';
import MapGround from './MapGround';
import MapSheet from './MapSheet';

type Ride = {
  /** Points are appended to this same array. Another array is drawn from its start. */
  track: readonly TrackPoint[];
  pauses: readonly Pause[];
  units: Units;
  /** The newest position, when it is not the track's last point. */
  here?: Position | null;
};

/** A fix redraws only the tip of the track, which joins the rest on reaching this many points. */
const TIP_POINTS = 64;

const Following = ({
  track,
  pauses,
  units,
  here,
  start: {lat, lon},
  size,
}: Ride & {start: Position; size: Size}): ReactElement => {
  const [whole, toggleWhole] = useReducer(was => !was, false);
  const origin = useMemo(() => spotOf({lat, lon}), [lat, lon]);
  const settled = track.length - (track.length % TIP_POINTS);
  const outline = useMemo(
    () => outlineOf({track, pauses, origin}, 0, settled),
    [track, pauses, origin, settled],
  );
  const tip = outlineOf(outline, Math.max(0, settled - 1), track.length);
  const horseAt = here
    ? spotOf(here, origin.x)
    : spotReaching(outline, 't', Infinity);
  const overview = cameraOn(
    joinedBoxes([outline.box, tip.box, boxAround([horseAt])]),
    size,
  );
  const camera = whole ? overview : following(horseAt, overview);
  return (
    <>
      <MapSheet {...{outline, tip, horseAt, units, camera, size}} />
      {track.length > 0 && (
        <MapButton
          icon={whole ? 'crosshairs-gps' : 'map-outline'}
          label={whole ? 'Follow the horse' : 'Show the whole ride'}
          size={target.glove}
          onPress={toggleWhole}
        />
      )}
    </>
  );
};

/** The ride in progress. It follows the horse, or shows all that has been ridden. */
const LiveMap = ({
  style,
  ...ride
}: Ride & {style?: StyleProp<ViewStyle>}): ReactElement => {
  const start = ride.track.find(isPlaced) ?? ride.here;
  return (
    <MapGround style={style}>
      {size =>
        start ? (
          <Following {...ride} start={start} size={size} />
        ) : (
          <View style={styles.waiting}>
            <Icon name="satellite-variant" size={40} color={colors.edge} />
            <AppText color={colors.muted}>Waiting for GPS</AppText>
          </View>
        )
      }
    </MapGround>
  );
};

const styles = StyleSheet.create({
  waiting: {
    flex: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
});

export default LiveMap;
