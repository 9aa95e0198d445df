import {readFileSync} from 'node:fs';
import {geoArea, geoMercator, geoPath} from 'd3-geo';
import type {GeoPermissibleObjects} from 'd3-geo';
import sharp from 'sharp';
import {feature, mesh} from 'topojson-client';
import type {
  GeometryCollection,
  MultiPolygon,
  Topology,
} from 'topojson-specification';
import {mapColors} from '../../src/theme';
import type {Tile, TileSet} from './TileSet';

type Atlas = Topology<Record<'countries' | 'land', GeometryCollection>>;
type Shapes = Record<'land' | 'borders', GeoPermissibleObjects>;

/** Large tiles give the detail of level 6 in a sixteenth of the files. */
const TILE_SIZE = 1024;
const MAX_LEVEL = 4;
const BLEED = 8;
const HEMISPHERE = 2 * Math.PI;

const readShapes = (): Shapes => {
  const file = require.resolve('world-atlas/countries-10m.json');
  const atlas: Atlas = JSON.parse(readFileSync(file, 'utf8'));
  const land = atlas.objects.land.geometries[0] as MultiPolygon;
  // A few islets are wound the wrong way round, and would each cover the whole globe.
  const coordinates = feature(atlas, land).geometry.coordinates.filter(
    rings => geoArea({type: 'Polygon', coordinates: rings}) < HEMISPHERE,
  );
  return {
    land: {type: 'MultiPolygon', coordinates},
    borders: mesh(atlas, atlas.objects.countries, (a, b) => a !== b),
  };
};

/** Projecting the shapes is the slow part, so a whole column of tiles is drawn at once. */
const drawColumn = (
  {land, borders}: Shapes,
  level: number,
  x: number,
): Promise<Buffer> => {
  const world = TILE_SIZE * 2 ** level;
  const path = geoPath(
    geoMercator()
      .precision(0)
      .scale(world / (2 * Math.PI))
      .translate([world / 2 - x * TILE_SIZE, world / 2])
      .clipExtent([
        [-BLEED, -BLEED],
        [TILE_SIZE + BLEED, world + BLEED],
      ]),
  ).digits(1);
  const pen = level < MAX_LEVEL ? 3 : 1;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE}" height="${world}">
    <rect width="100%" height="100%" fill="${mapColors.sea}"/>
    <path d="${path(land)}" fill="${mapColors.land}"/>
    <path d="${path(borders) ?? ''}" fill="none" stroke="${mapColors.border}" stroke-width="${pen}" stroke-linejoin="round"/>
  </svg>`;
  return sharp(Buffer.from(svg), {unlimited: true}).png().toBuffer();
};

async function* drawTiles(): AsyncGenerator<Tile> {
  const shapes = readShapes();
  for (let level = 0; level <= MAX_LEVEL; level++) {
    for (let x = 0; x < 2 ** level; x++) {
      const column = await drawColumn(shapes, level, x);
      for (let y = 0; y < 2 ** level; y++) {
        const image = await sharp(column)
          .extract({
            left: 0,
            top: y * TILE_SIZE,
            width: TILE_SIZE,
            height: TILE_SIZE,
          })
          .png({colours: 16, dither: 0, compressionLevel: 9})
          .toBuffer();
        yield {level, x, y, image};
      }
    }
  }
}

/** Land, sea and borders from Natural Earth's 1:10 million data, which is in the public domain. */
export const worldTiles = (): TileSet => ({
  layer: {
    name: 'world',
    format: 'png',
    tileSize: TILE_SIZE,
    minLevel: 0,
    maxLevel: MAX_LEVEL,
    box: {left: 0, top: 0, right: 1, bottom: 1},
    credit: 'Made with Natural Earth',
  },
  tiles: drawTiles(),
});

/** The one plain tile that a phone's map repeats under all others, in place of its maker's map. */
export const groundTile = (): Promise<Buffer> =>
  sharp({
    create: {width: 256, height: 256, channels: 3, background: mapColors.land},
  })
    .png({palette: true})
    .toBuffer();
