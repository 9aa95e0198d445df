import {pointAtEmulators} from '../../../dev/emulators/environment';
import {TEST_PORTS} from '../../../dev/node/ports';

pointAtEmulators(TEST_PORTS);
