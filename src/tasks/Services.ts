import type {Cloud} from '../cloud/Cloud';
import type {Device} from '../device/Device';
import type {OpenSqlFile} from '../store/sqlite/SqlFile';

/** All that the app needs from outside itself. An entry point hands it to `<App>`. */
export type Services = Device & {openSqlFile: OpenSqlFile; cloud: Cloud};
