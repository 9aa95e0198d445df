import {useMemo, useReducer} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {cameraOn} from '../../training/map/camera';
import {spotOf} from '../../training/map/mercator';
import type {ColorRun} from '../../training/map/strokes';
import {outlineOf} from '../../training/map/outline';
import {isPlaced, spotReaching} from '../../training/map/trail';
import type {Units} from '../../training/records/profile';
import type {Pause, TrackPoint} from '../../training/samples';
import FullMap from './FullMap';
import MapButton from './MapButton';
import MapGround from './MapGround';
import MapSheet from './MapSheet';

type Props = {
  track: readonly TrackPoint[];
  pauses: readonly Pause[];
  units: Units;
  runs?: readonly ColorRun[];
  /** Marks where the horse was at this second. Changing it moves only that mark. */
  cursorT?: number | null;
  style?: StyleProp<ViewStyle>;
};

/** A saved ride, whole. It takes no drags, so the page around it scrolls. */
const TrackMap = ({
  track,
  pauses,
  units,
  runs,
  cursorT = null,
  style,
}: Props): ReactElement | null => {
  const [full, toggleFull] = useReducer(was => !was, false);
  const outline = useMemo(() => {
    const first = track.find(isPlaced);
    return (
      first &&
      outlineOf({track, pauses, origin: spotOf(first)}, 0, track.length)
    );
  }, [track, pauses]);
  if (!outline) {
    return null;
  }
  const horseAt = cursorT === null ? null : spotReaching(outline, 't', cursorT);
  const content = {outline, runs, units, horseAt};
  return (
    <MapGround style={[styles.map, style]}>
      {size => (
        <>
          <MapSheet
            {...content}
            camera={cameraOn(outline.box, size)}
            size={size}
          />
          <MapButton
            icon="arrow-expand"
            label="Enlarge map"
            onPress={toggleFull}
          />
          {full && <FullMap content={content} onClose={toggleFull} />}
        </>
      )}
    </MapGround>
  );
};

const styles = StyleSheet.create({map: {height: 260}});

export default TrackMap;
