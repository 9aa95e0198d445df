import {join} from 'node:path';
import {hasAccounts, seedDemo} from '../demo/seed';
import {logFileOf, startEmulators} from '../emulators/launch';
import {LOGINS, TEST_PASSWORD} from '../logins';
import {interrupted, runCommand} from '../node/command';
import {CACHE} from '../node/folders';
import {DEV_PORTS} from '../node/ports';
import {previewUrlOf, serveSource} from '../node/preview';
import {adminOf} from '../server/admin';

const WELCOME = `
Canterline is running at ${previewUrlOf(DEV_PORTS)}

Test logins, all with the password ${TEST_PASSWORD}
${Object.values(LOGINS)
  .map(({email, about}) => `  ${email.padEnd(24)} ${about}`)
  .join('\n')}

Password reset links and the functions' output: ${logFileOf(DEV_PORTS)}
Ctrl-C stops everything and keeps the data.`;

runCommand(async () => {
  const stopEmulators = await startEmulators(DEV_PORTS, join(CACHE, 'data'));
  // From here Ctrl-C waits its turn, so that it cannot leave half a demo behind.
  const interruption = interrupted();
  const admin = adminOf(DEV_PORTS);
  if (!(await hasAccounts(admin))) {
    console.log('Simulating a season for the test logins…');
    await seedDemo(admin, Date.now());
  }
  const stopPreview = await serveSource();
  console.log(WELCOME);

  await interruption;
  console.log('\nSaving the data and stopping…');
  await Promise.all([stopPreview(), stopEmulators()]);
});
