import Database from 'better-sqlite3';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import sharp from 'sharp';
import {
  bundleTiles,
  removeTiles,
  tilesFolder,
} from '../../scripts/tiles/bundleTiles';
import {regionTiles} from '../../scripts/tiles/region';
import {spotOf} from '../../src/training/map/mercator';

const filesIn = folder =>
  readdirSync(folder, {recursive: true})
    .filter(path => statSync(join(folder, path)).isFile())
    .sort();

describe('the bundled world', () => {
  const world = join(tilesFolder(join(__dirname, '../../src/assets')), 'world');

  test('is whole, and under 5 MB', () => {
    const sizes = filesIn(world).map(path => statSync(join(world, path)).size);
    expect(sizes).toHaveLength(341);
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(5e6);
  });

  test.each([
    ['the New Forest', 50.88, -1.68, 'land'],
    ['the Channel', 50.2, -1.5, 'sea'],
    ['the Outback', -25, 133, 'land'],
    ['the Pacific', 0, -140, 'sea'],
  ])('shows %s at %d, %d as %s', async (_, lat, lon, ground) => {
    const {x, y} = spotOf({lat, lon});
    const [column, row] = [x * 16, y * 16];
    const pixel = {
      left: Math.floor((column % 1) * 1024),
      top: Math.floor((row % 1) * 1024),
      width: 1,
      height: 1,
    };
    const tile = join(world, `4/${Math.floor(column)}/${Math.floor(row)}.png`);
    const [red, , blue] = await sharp(tile).extract(pixel).raw().toBuffer();
    expect(blue > red ? 'sea' : 'land').toBe(ground);
  });
});

describe('a region', () => {
  let assets;
  beforeEach(() => {
    assets = mkdtempSync(join(tmpdir(), 'tiles-'));
  });
  afterEach(() => rmSync(assets, {recursive: true}));

  const picture = () =>
    sharp({create: {width: 512, height: 512, channels: 3, background: 'green'}})
      .jpeg()
      .toBuffer();
  const listed = () =>
    JSON.parse(readFileSync(join(assets, 'tileLayers.json')));
  const mbtiles = (places, image, attribution) => {
    const file = join(mkdtempSync(join(assets, 'source-')), 'heath.mbtiles');
    const db = new Database(file);
    db.exec(
      'create table metadata (name, value); create table tiles (zoom_level, tile_column, tile_row, tile_data)',
    );
    places.forEach(place =>
      db.prepare('insert into tiles values (?, ?, ?, ?)').run(...place, image),
    );
    if (attribution) {
      db.prepare("insert into metadata values ('attribution', ?)").run(
        attribution,
      );
    }
    db.close();
    return file;
  };
  const add = async (file, credit) =>
    bundleTiles(assets, await regionTiles(file, {name: 'heath', credit}));

  test('is added with rows counted from the north, replaced, and removed', async () => {
    const image = await picture();
    await add(
      mbtiles(
        [
          [2, 1, 2],
          [3, 2, 5],
          [3, 3, 5],
        ],
        image,
        '<a href="#">&copy; A survey</a>',
      ),
    );
    expect(filesIn(tilesFolder(assets))).toEqual([
      'heath/2/1/1.jpg',
      'heath/3/2/2.jpg',
      'heath/3/3/2.jpg',
    ]);
    expect(readFileSync(join(tilesFolder(assets), 'heath/3/2/2.jpg'))).toEqual(
      image,
    );
    const [{stamp, ...layer}] = listed();
    expect(layer).toEqual({
      name: 'heath',
      format: 'jpg',
      tileSize: 512,
      minLevel: 2,
      maxLevel: 3,
      box: {left: 0.25, top: 0.25, right: 0.5, bottom: 0.375},
      credit: '© A survey',
    });

    await add(mbtiles([[3, 2, 5]], image), 'Own survey');
    expect(filesIn(tilesFolder(assets))).toEqual(['heath/3/2/2.jpg']);
    expect(listed()).toMatchObject([{credit: 'Own survey'}]);
    expect(listed()[0].stamp).not.toBe(stamp);

    await removeTiles(assets, 'heath');
    expect([filesIn(tilesFolder(assets)), listed()]).toEqual([[], []]);
  });

  test('is refused with its cause', async () => {
    writeFileSync(join(assets, 'notes.txt'), 'Not a database at all');
    await expect(add(join(assets, 'notes.txt'))).rejects.toThrow(
      'cannot be read as an MBTiles file',
    );
    await expect(add(mbtiles([]))).rejects.toThrow('holds no tiles');
    await expect(add(mbtiles([[0, 0, 0]], gzipSync('vector')))).rejects.toThrow(
      'Vector tiles must be rendered first',
    );
    await expect(add(mbtiles([[0, 0, 0]], await picture()))).rejects.toThrow(
      'Give one with --credit',
    );
  });
});
