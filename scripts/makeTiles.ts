import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {parseArgs} from 'node:util';
import {runCommand} from '../dev/node/command';
import {PlainError} from '../src/training/PlainError';
import {bundleTiles, removeTiles, tilesFolder} from './tiles/bundleTiles';
import {regionTiles} from './tiles/region';
import type {TileSet} from './tiles/TileSet';
import {groundTile, worldTiles} from './tiles/world';

const ASSETS = join(__dirname, '..', 'src', 'assets');
const USAGE = `Usage: npm run tiles -- world
       npm run tiles -- add NAME FILE.mbtiles [--credit TEXT]
       npm run tiles -- remove NAME
NAME is made of small letters, digits and dashes, and is not "world".`;

const bundle = async (set: TileSet): Promise<void> => {
  const {files, bytes} = await bundleTiles(ASSETS, set);
  console.log(
    `${set.layer.name}: ${files} tiles, ${(bytes / 1e6).toFixed(2)} MB`,
  );
};

const main = async (): Promise<void> => {
  const {positionals, values} = parseArgs({
    allowPositionals: true,
    options: {credit: {type: 'string'}},
  });
  const [action, name = '', file] = positionals;
  const named = /^[a-z0-9-]+$/.test(name) && name !== 'world';
  if (action === 'world') {
    await bundle(worldTiles());
    await writeFile(
      join(tilesFolder(ASSETS), 'ground.png'),
      await groundTile(),
    );
  } else if (action === 'add' && named && file) {
    await bundle(await regionTiles(file, {name, credit: values.credit}));
  } else if (action === 'remove' && named) {
    await removeTiles(ASSETS, name);
  } else {
    throw new PlainError(USAGE);
  }
};

runCommand(main);
