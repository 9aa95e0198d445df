import {exitWith} from '../../../dev/node/command';
import {serveBuild} from '../../../dev/node/preview';

export default () => serveBuild().catch(exitWith);
