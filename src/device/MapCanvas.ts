import type {ReactElement} from 'react';
import type {Camera, Size} from '../training/map/camera';
import type {Spot} from '../training/map/mercator';
import type {TileLayer} from '../training/map/tileLayers';

export type MapLine = {
  spots: Spot[];
  color: string;
  /** In points, at every zoom. */
  width: number;
  cap: 'round' | 'butt';
};

/** A view centred on a spot. The view of one `id` never changes. */
export type MapMark = {id: string; at: Spot; view: ReactElement};

/** A canvas draws the ground, then each list in order, and decides nothing. */
export type MapCanvasProps = {
  camera: Camera;
  size: Size;
  layers: TileLayer[];
  /** A group that is the same array as before is not drawn again. */
  lineGroups: MapLine[][];
  marks: MapMark[];
  /** Lets the rider drag and pinch. The canvas reports where that leaves the camera. */
  onMove?: (camera: Camera) => void;
};
