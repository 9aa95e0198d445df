import {join} from 'node:path';
import {logFileOf, startEmulators} from '../emulators/launch';
import {interrupted, runCommand} from '../node/command';
import {CACHE} from '../node/folders';
import {DEV_PORTS} from '../node/ports';
import {previewUrlOf, serveSource} from '../node/preview';

runCommand(async () => {
  console.log('Starting the Firebase emulators…');
  const stopEmulators = await startEmulators(DEV_PORTS, join(CACHE, 'data'));
  const stopPreview = await serveSource();
  console.log(`
Canterline is running at ${previewUrlOf(DEV_PORTS)}

Password reset links and the functions' output: ${logFileOf(DEV_PORTS)}
Ctrl-C stops everything.`);
  await interrupted();
  console.log('\nSaving the data and stopping…');
  await Promise.all([stopPreview(), stopEmulators()]);
});
