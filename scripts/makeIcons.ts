import {mkdir, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import sharp from 'sharp';
import {runCommand} from '../dev/node/command';
import {ROOT} from '../dev/node/folders';
import {colors} from '../src/theme';
import {markDrawable, markSvg} from './icon/mark';

type Made = [path: string, content: string | Promise<Buffer>];

const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const LAUNCH_SCALES = [2, 3];

const discPng = (pixels: number): Promise<Buffer> =>
  sharp(markSvg(pixels, 'disc')).png().toBuffer();

const catalogue = (images: object[]): string =>
  `${JSON.stringify({images, info: {author: 'xcode', version: 1}}, null, 2)}\n`;

const androidFiles = (): Made[] => [
  [
    'values/colors.xml',
    `<resources>\n    <color name="navy">${colors.navy}</color>\n</resources>\n`,
  ],
  // A launcher shows the middle two thirds of an adaptive icon.
  ['drawable/ic_launcher_foreground.xml', markDrawable(108, 0.55)],
  ['drawable/ic_ride.xml', markDrawable(24, 1.12)],
  ...Object.entries(DENSITIES).map<Made>(([name, scale]) => [
    `mipmap-${name}/ic_launcher.png`,
    discPng(48 * scale),
  ]),
];

const iosFiles = (): Made[] => [
  // The App Store refuses an icon with an alpha channel.
  [
    'AppIcon.appiconset/icon.png',
    sharp(markSvg(1024, 'square')).removeAlpha().png().toBuffer(),
  ],
  [
    'AppIcon.appiconset/Contents.json',
    catalogue([
      {
        filename: 'icon.png',
        idiom: 'universal',
        platform: 'ios',
        size: '1024x1024',
      },
    ]),
  ],
  ...LAUNCH_SCALES.map<Made>(scale => [
    `LaunchMark.imageset/mark@${scale}x.png`,
    discPng(160 * scale),
  ]),
  [
    'LaunchMark.imageset/Contents.json',
    catalogue(
      LAUNCH_SCALES.map(scale => ({
        filename: `mark@${scale}x.png`,
        idiom: 'universal',
        scale: `${scale}x`,
      })),
    ),
  ],
];

const writeAll = async (folder: string, files: Made[]): Promise<void> => {
  for (const [path, content] of files) {
    const file = join(ROOT, folder, path);
    await mkdir(dirname(file), {recursive: true});
    await writeFile(file, await content);
  }
};

runCommand(async () => {
  await writeAll('android/app/src/main/res', androidFiles());
  await writeAll('ios/Canterline/Images.xcassets', iosFiles());
});
