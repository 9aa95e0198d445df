import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import tileLayers from '../../assets/tileLayers.json';
import type {MapMark} from '../../device/MapCanvas';
import {
  boxAround,
  boxSeenBy,
  steadied,
  surroundingsOf,
} from '../../training/map/camera';
import type {Camera, Size} from '../../training/map/camera';
import {landmarksOf} from '../../training/map/landmarks';
import {worldMetres, worldPoints} from '../../training/map/mercator';
import type {Spot} from '../../training/map/mercator';
import type {Outline} from '../../training/map/outline';
import {scaleOf} from '../../training/map/scale';
import type {ColorRun} from '../../training/map/strokes';
import {mapSummary} from '../../training/map/summary';
import {layersIn} from '../../training/map/tileLayers';
import {distanceAtEnd} from '../../training/map/trail';
import type {Units} from '../../training/records/profile';
import {fromMetres} from '../../training/units';
import {useViews} from '../ViewsContext';
import MapLegend from './MapLegend';
import {gridLines, trackLines} from './mapLines';
import MapSign from './MapSign';

export type MapContent = {
  /** Drawn again only when it is another object, or the camera has moved far. */
  outline: Outline;
  /** The newest points of a ride that is still going on. */
  tip?: Outline;
  runs?: readonly ColorRun[];
  horseAt: Spot | null;
  units: Units;
};

type Props = MapContent & {
  camera: Camera;
  size: Size;
  onMove?: (camera: Camera) => void;
};

const HORSE = <MapSign sign="horse" />;

/** Works out what one camera sees of a ride, and hands it to the platform's canvas. */
const MapSheet = ({
  outline,
  tip,
  runs,
  horseAt,
  units,
  camera,
  size,
  onMove,
}: Props): ReactElement => {
  const {MapCanvas} = useViews();
  const {x, y, zoom} = steadied(camera);
  const view = useMemo(
    () => ({box: surroundingsOf({x, y, zoom}, size), zoom, units}),
    [x, y, zoom, size, units],
  );

  const layers = layersIn(tileLayers, boxSeenBy(camera, size), zoom);
  const bare = layersIn(layers, boxAround([camera]), zoom).length === 0;
  const scale = scaleOf(worldMetres(camera) / worldPoints(camera.zoom), units);
  const grid = useMemo(
    () => (bare ? gridLines(view.box, outline.origin, scale.metres) : []),
    [bare, view, outline.origin, scale.metres],
  );
  const track = useMemo(
    () => trackLines(outline, view, runs),
    [outline, view, runs],
  );

  const finished = !tip;
  const ridden = Math.floor(fromMetres(distanceAtEnd(outline), units));
  const landmarks = useMemo(
    () =>
      landmarksOf(outline, {ridden, finished}, view).map<MapMark>(
        ({sign, at}) => ({id: String(sign), at, view: <MapSign sign={sign} />}),
      ),
    [outline, ridden, finished, view],
  );
  const marks = [
    ...(outline.track.length > 0 ? landmarks : []),
    ...(horseAt ? [{id: 'horse', at: horseAt, view: HORSE}] : []),
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={mapSummary(outline, units, finished)}
      style={[StyleSheet.absoluteFill, !onMove && styles.still]}>
      <MapCanvas
        camera={camera}
        size={size}
        layers={layers}
        lineGroups={[grid, track, tip ? trackLines(tip, view) : []]}
        marks={marks}
        onMove={onMove}
      />
      <MapLegend
        scaleLabel={scale.label}
        scaleWidth={Math.round(scale.points)}
        credit={layers.map(layer => layer.credit).join(', ')}
      />
    </View>
  );
};

const styles = StyleSheet.create({still: {pointerEvents: 'box-only'}});

export default MapSheet;
