import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {dirname, join, relative} from 'node:path';
import {runCommand} from '../dev/node/command';
import {CACHE, ROOT} from '../dev/node/folders';
import {PlainError} from '../src/training/PlainError';

const HERMESC: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const inPackage = (name: string, path: string): string =>
  join(dirname(require.resolve(`${name}/package.json`)), path);

const run = (program: string, args: string[]): void => {
  execFileSync(program, args, {
    cwd: ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
};

const megabytes = (file: string): string =>
  `${(statSync(file).size / 1e6).toFixed(2)} MB`;

const refuseDevFiles = (sourceMap: string): void => {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMap, 'utf8'),
  );
  const strays = sources
    .map(source => relative(ROOT, source))
    .filter(source => /^(dev|scripts|functions|__tests__)[/\\]/.test(source));
  if (strays.length > 0) {
    throw new PlainError(`A release must not hold ${strays.join(', ')}.`);
  }
};

/** The same two steps, with the same flags, as a release build in Gradle or Xcode. */
const bundleFor = (platform: string): void => {
  const folder = join(CACHE, 'bundles', platform);
  const [script, sourceMap, bytecode] = ['js', 'js.map', 'hbc'].map(ending =>
    join(folder, `main.${ending}`),
  );
  mkdirSync(folder, {recursive: true});
  run(process.execPath, [
    inPackage('react-native', 'cli.js'),
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${script}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${folder}`,
  ]);
  refuseDevFiles(sourceMap);
  const hermesc = inPackage(
    'hermes-compiler',
    `hermesc/${HERMESC[process.platform]}`,
  );
  run(hermesc, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecode}`,
    script,
  ]);
  console.log(
    `${platform}: ${megabytes(bytecode)} of Hermes bytecode, from ${megabytes(script)} of JavaScript`,
  );
};

runCommand(async () => ['android', 'ios'].forEach(bundleFor));
