import {createHash} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readFile, rename, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import type {TileLayer} from '../../src/training/map/tileLayers';
import type {TileSet} from './TileSet';

export const tilesFolder = (assets: string): string =>
  join(assets, 'bundled', 'tiles');

const sharpness = (layer: TileLayer): number =>
  layer.tileSize * 2 ** layer.maxLevel;

/** Rewrites the index without one name, and with `added`. Sharper layers come later, to lie on top. */
const relist = async (
  assets: string,
  name: string,
  added: TileLayer[],
): Promise<void> => {
  const file = join(assets, 'tileLayers.json');
  const listed: TileLayer[] = existsSync(file)
    ? JSON.parse(await readFile(file, 'utf8'))
    : [];
  const layers = [...listed.filter(layer => layer.name !== name), ...added];
  layers.sort((a, b) => sharpness(a) - sharpness(b));
  await writeFile(file, `${JSON.stringify(layers, null, 2)}\n`);
};

const removeFolder = (folder: string): Promise<void> =>
  rm(folder, {recursive: true, force: true});

export const removeTiles = async (
  assets: string,
  name: string,
): Promise<void> => {
  await removeFolder(join(tilesFolder(assets), name));
  await relist(assets, name, []);
};

/** Writes a set among the app's assets. One of the same name is replaced once all is written. */
export const bundleTiles = async (
  assets: string,
  {layer, tiles}: TileSet,
): Promise<{files: number; bytes: number}> => {
  const folder = join(tilesFolder(assets), layer.name);
  const draft = `${folder}.draft`;
  const hash = createHash('sha256');
  const written = {files: 0, bytes: 0};
  try {
    for await (const {level, x, y, image} of tiles) {
      const column = join(draft, `${level}`, `${x}`);
      await mkdir(column, {recursive: true});
      await writeFile(join(column, `${y}.${layer.format}`), image);
      hash.update(`${level}/${x}/${y}`).update(image);
      written.files += 1;
      written.bytes += image.length;
    }
    await removeFolder(folder);
    await rename(draft, folder);
  } finally {
    await removeFolder(draft);
  }
  const stamp = hash.digest('hex').slice(0, 8);
  await relist(assets, layer.name, [{...layer, stamp}]);
  return written;
};
