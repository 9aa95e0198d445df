import {ensureTestEmulators} from '../../../dev/emulators/launch';
import {exitWith} from '../../../dev/node/command';

export default async () => {
  globalThis.stopEmulators = await ensureTestEmulators().catch(exitWith);
};
