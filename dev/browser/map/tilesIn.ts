import type {Box} from '../../../src/training/map/camera';
import type {Spot} from '../../../src/training/map/mercator';
import {overlaps} from '../../../src/training/map/tileLayers';
import type {TileLayer} from '../../../src/training/map/tileLayers';

type Tile = {url: string; corner: Spot; side: number};

/** A layer's tiles in a box, from the first level that is sharp at this zoom. */
export const tilesIn = (layer: TileLayer, box: Box, zoom: number): Tile[] => {
  const level = Math.max(
    layer.minLevel,
    Math.min(layer.maxLevel, Math.round(zoom)),
  );
  const count = 2 ** level;
  const side = 1 / count;
  const tiles: Tile[] = [];
  for (let y = Math.floor(box.top * count); y < box.bottom * count; y++) {
    for (let x = Math.floor(box.left * count); x < box.right * count; x++) {
      const [left, top] = [x * side, y * side];
      const column = ((x % count) + count) % count;
      if (
        overlaps(layer, {left, top, right: left + side, bottom: top + side})
      ) {
        tiles.push({
          url: `/tiles/${layer.name}/${level}/${column}/${y}.${layer.format}`,
          corner: {x: left, y: top},
          side,
        });
      }
    }
  }
  return tiles;
};
