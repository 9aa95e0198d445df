import type {ReactElement} from 'react';
import {ROUTES} from '../../routes/routes';
import type {Conditions} from '../../standIns/conditions';
import Choice from './Choice';

type Route = Conditions['route'];
type Props = {route: Route; onChange: (route: Route) => void};

const NAMED = Object.fromEntries(
  Object.entries(ROUTES).map(([name, {label}]) => [name, label]),
);

const RouteChoice = ({route, onChange}: Props): ReactElement => {
  const named = typeof route === 'string';
  return (
    <Choice<string>
      label="Route"
      options={named ? NAMED : {...NAMED, file: 'The loaded file'}}
      value={named ? route : 'file'}
      onChange={name => onChange(name as Route)}
    />
  );
};

export default RouteChoice;
