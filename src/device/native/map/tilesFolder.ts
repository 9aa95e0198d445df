import type * as FileSystem from '@dr.pogodin/react-native-fs';
import type {TileLayer} from '../../../training/map/tileLayers';

/**
 * The path of the bundled tiles. On Android they are copied out of the package once for each
 * set of tiles, since the only tile view that can enlarge a level reads plain files.
 */
export const tilesFolder = async (
  fs: typeof FileSystem,
  layers: readonly TileLayer[],
): Promise<string> => {
  if (fs.MainBundlePath) {
    return `${fs.MainBundlePath}/tiles`;
  }
  const folder = `${fs.DocumentDirectoryPath}/tiles`;
  const receipt = `${folder}/copied`;
  const stamps = layers.map(({name, stamp}) => `${name} ${stamp}`).join('\n');
  if ((await fs.readFile(receipt).catch(() => null)) !== stamps) {
    if (await fs.exists(folder)) {
      await fs.unlink(folder);
    }
    await fs.copyFileAssets('tiles', folder);
    await fs.writeFile(receipt, stamps);
  }
  return folder;
};
