import Database from 'better-sqlite3';
import sharp from 'sharp';
import {PlainError} from '../../src/training/PlainError';
import type {Tile, TileSet} from './TileSet';

type Extent = Record<
  'minLevel' | 'maxLevel' | 'x0' | 'x1' | 'y0' | 'y1',
  number
>;

const EXTENSIONS: Record<string, string | undefined> = {
  png: 'png',
  jpeg: 'jpg',
  webp: 'webp',
};

// MBTiles counts rows from the south.
const TILES = `select cast(zoom_level as integer) level, cast(tile_column as integer) x,
  (1 << zoom_level) - 1 - tile_row y, tile_data image from tiles`;

const EXTENT = `select (select min(zoom_level) from tiles) minLevel, level maxLevel,
  min(x) x0, max(x) + 1 x1, min(y) y0, max(y) + 1 y1
  from (${TILES}) where level = (select max(zoom_level) from tiles)`;

const CREDIT = "select value from metadata where name = 'attribution'";

type Opened = {db: Database.Database; first?: Tile; attribution?: string};

const openMbtiles = (file: string): Opened => {
  try {
    const db = new Database(file, {readonly: true, fileMustExist: true});
    return {
      db,
      first: db.prepare<[], Tile>(TILES).get(),
      attribution: db.prepare<[], {value: string}>(CREDIT).get()?.value,
    };
  } catch (error) {
    throw new PlainError(`${file} cannot be read as an MBTiles file.`, error);
  }
};

const withoutMarkup = (html: string): string =>
  html
    .replace(/<[^>]*>/g, '')
    .replaceAll('&copy;', '©')
    .replaceAll('&amp;', '&')
    .trim();

function* readTiles(db: Database.Database): Generator<Tile> {
  yield* db.prepare<[], Tile>(TILES).iterate();
  db.close();
}

/** The tiles of a raster MBTiles file. Levels and extent come from the tiles, since metadata is often stale. */
export const regionTiles = async (
  file: string,
  {name, credit}: {name: string; credit?: string},
): Promise<TileSet> => {
  const {db, first, attribution = ''} = openMbtiles(file);
  if (!first) {
    throw new PlainError(`${file} holds no tiles.`);
  }
  const picture = await sharp(first.image)
    .metadata()
    .catch(() => null);
  const format = picture && EXTENSIONS[picture.format];
  if (!format) {
    throw new PlainError(
      `${file} does not hold PNG, JPEG or WebP tiles. Vector tiles must be rendered first.`,
    );
  }
  const shownCredit = credit ?? withoutMarkup(attribution);
  if (shownCredit === '') {
    throw new PlainError(`${file} names no source. Give one with --credit.`);
  }
  const [{x0, x1, y0, y1, ...levels}] = db.prepare<[], Extent>(EXTENT).all();
  const side = 2 ** -levels.maxLevel;
  return {
    layer: {
      name,
      format,
      tileSize: picture.width,
      ...levels,
      box: {
        left: x0 * side,
        top: y0 * side,
        right: x1 * side,
        bottom: y1 * side,
      },
      credit: shownCredit,
    },
    tiles: readTiles(db),
  };
};
