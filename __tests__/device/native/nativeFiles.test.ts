import {existsSync, mkdtempSync} from 'node:fs';
import * as disk from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {tilesFolder} from '../../../src/device/native/map/tilesFolder';
import {nativeFiles} from '../../../src/device/native/nativeFiles';

const home = mkdtempSync(join(tmpdir(), 'phone files '));
afterAll(() => disk.rm(home, {recursive: true}));

/** react-native-fs over a real folder. */
const fs = {
  ...disk,
  CachesDirectoryPath: home,
  DocumentDirectoryPath: home,
  mkdir: path => disk.mkdir(path, {recursive: true}),
  unlink: path => disk.rm(path, {recursive: true}),
  exists: async path => existsSync(path),
  readFile: (path, encoding = 'utf8') =>
    disk.readFile(path.replace('file://', ''), encoding),
};

const picking = documents =>
  nativeFiles({
    fs,
    documents: {
      isErrorWithCode: error => 'code' in error,
      errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
      pick: async () => [
        {uri: join(home, 'inbox'), name: 'Sunday hack.fit', size: 3},
      ],
      ...documents,
    },
  }).pickFiles();

test('a picked file can be read twice, though iOS moves it to copy it', async () => {
  await disk.writeFile(join(home, 'inbox'), Buffer.of(0, 200, 255));
  const [file] = await picking({
    keepLocalCopy: async ({files: [{uri, fileName}]}) => {
      await disk.rename(uri, join(home, fileName));
      return [
        {status: 'success', localUri: pathToFileURL(join(home, fileName)).href},
      ];
    },
  });
  expect(file).toMatchObject({name: 'Sunday hack.fit', size: 3});
  expect([...(await file.read()), ...(await file.read())]).toEqual([
    0, 200, 255, 0, 200, 255,
  ]);
});

test('cancelling picks nothing, and a file that cannot be fetched says so', async () => {
  expect(
    await picking({
      pick: jest.fn().mockRejectedValue({code: 'OPERATION_CANCELED'}),
    }),
  ).toEqual([]);
  const [file] = await picking({
    keepLocalCopy: async () => [{status: 'error', copyError: 'offline'}],
  });
  await expect(file.read()).rejects.toThrow('download it first');
});

test('a photo is at most 300 kB', async () => {
  const pickPhoto = answer =>
    nativeFiles({pickImage: async () => answer}).pickPhoto();
  const photoOf = bytes => ({
    assets: [{base64: Buffer.alloc(bytes).toString('base64')}],
  });
  expect(await pickPhoto(photoOf(300_000))).toHaveLength(400_000);
  expect(await pickPhoto({didCancel: true})).toBeNull();
  await expect(pickPhoto(photoOf(300_001))).rejects.toThrow(
    'cannot be made small enough',
  );
  await expect(pickPhoto({errorCode: 'others'})).rejects.toThrow(
    'could not be opened',
  );
});

test('an export is written in pieces over any older one, and stays in its folder whatever its name', async () => {
  const share = {open: jest.fn()};
  const start = () =>
    nativeFiles({fs, share}).startFile('../Åska #1 50%.csv', 'text/csv');
  await (await start()).append(Buffer.from('older'));
  const file = await start();
  await file.append(Buffer.from('a'));
  await file.append(Buffer.from('bc'));
  await file.share();

  const [{url, ...options}] = share.open.mock.calls[0];
  expect(options).toEqual({type: 'text/csv', failOnCancel: false});
  expect(fileURLToPath(url)).toBe(join(home, 'outgoing', '..-Åska -1 50-.csv'));
  expect(await disk.readFile(fileURLToPath(url), 'utf8')).toBe('abc');
  await file.discard();
  expect(existsSync(fileURLToPath(url))).toBe(false);
});

test('Android copies the tiles again only after a change, or a copy cut short', async () => {
  const copyFileAssets = jest.fn((_, folder) => fs.mkdir(folder));
  const launch = stamp =>
    tilesFolder({...fs, copyFileAssets}, [{name: 'world', stamp}]);
  copyFileAssets.mockImplementationOnce(async (_, folder) => {
    await fs.mkdir(folder);
    throw new Error('No space left');
  });
  await expect(launch('a')).rejects.toThrow('No space left');
  const copies = [];
  for (const stamp of ['a', 'a', 'b']) {
    expect(await launch(stamp)).toBe(`${home}/tiles`);
    copies.push(copyFileAssets.mock.calls.length);
  }
  expect(copies).toEqual([2, 2, 3]);
  expect(await tilesFolder({MainBundlePath: '/Canterline.app'}, [])).toBe(
    '/Canterline.app/tiles',
  );
});
