import {logFileOf, startEmulators} from '../emulators/launch';
import {interrupted, runCommand} from '../node/command';
import {TEST_PORTS} from '../node/ports';

runCommand(async () => {
  const stopEmulators = await startEmulators(TEST_PORTS);
  console.log(`Tests now reuse them. Their log: ${logFileOf(TEST_PORTS)}`);
  await interrupted();
  await stopEmulators();
});
