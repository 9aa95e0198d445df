import type {TileLayer} from '../../src/training/map/tileLayers';

/** `y` counts from the north. */
export type Tile = {level: number; x: number; y: number; image: Buffer};

export type TileSet = {
  layer: Omit<TileLayer, 'stamp'>;
  tiles: Iterable<Tile> | AsyncIterable<Tile>;
};
