import type {LaunchOptions} from '@playwright/test';
import {HOST} from '../emulators/addresses';
import {exitWith} from './command';
import {findChromium} from './prerequisites';

/** The installed Chromium, unable to reach any host but this one. */
export const chromiumOptions = (): LaunchOptions => {
  try {
    return {
      executablePath: findChromium(),
      args: [
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
      ],
    };
  } catch (error) {
    return exitWith(error);
  }
};
