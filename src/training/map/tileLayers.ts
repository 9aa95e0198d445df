import type {Box} from './camera';

/** A folder of bundled `z/x/y` tiles, as the tile script lists it. */
export type TileLayer = {
  name: string;
  format: string;
  /** In pixels. Whatever its size, a tile of level z is 256 points wide at zoom z. */
  tileSize: number;
  minLevel: number;
  maxLevel: number;
  box: Box;
  credit: string;
  /** Changes whenever the tiles do. */
  stamp: string;
};

/** A pixel stretched over more points than this is only a blur. */
const MOST_STRETCH = 4;

/** Whether a layer reaches into a box, in any of the world's repeats. */
export const overlaps = ({box: covered}: TileLayer, box: Box): boolean =>
  Math.floor(box.left - covered.right) + 1 < box.right - covered.left &&
  covered.top < box.bottom &&
  covered.bottom > box.top;

/** The layers that have something sharp enough to show in a box. */
export const layersIn = (
  layers: readonly TileLayer[],
  box: Box,
  zoom: number,
): TileLayer[] =>
  layers.filter(
    layer =>
      zoom >= layer.minLevel &&
      256 * 2 ** (zoom - layer.maxLevel) <= layer.tileSize * MOST_STRETCH &&
      overlaps(layer, box),
  );
