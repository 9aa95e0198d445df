import type {RouteName} from '../../routes';

const RideBar = (_: {route: RouteName}): null => null;

export default RideBar;
