import type {ReactElement} from 'react';
import type {Conditions} from '../../standIns/conditions';
import type {Controls} from '../../standIns/standIns';
import Choice from './Choice';
import RouteChoice from './RouteChoice';

type Props = {conditions: Conditions; set: Controls['set']};

const SPEEDS: Record<string, string> = {
  1: 'Real time',
  10: '10×',
  60: '60×',
  300: '300×',
};

const ACCESS = {
  granted: 'Allowed',
  askable: 'Not decided',
  blocked: 'Denied',
  approximate: 'Approximate only',
  off: 'Location off',
};

const PULSES = {steady: '120 bpm', route: 'Follows the route'};

const STRAPS = {working: 'Working', silent: 'Silent', dropped: 'Dropped'};

const BLUETOOTH = {
  ready: 'On',
  off: 'Off',
  askable: 'Not decided',
  blocked: 'Denied',
  unsupported: 'None on this phone',
};

const RideControls = ({conditions, set}: Props): ReactElement => (
  <>
    <section>
      <h2>GPS</h2>
      <RouteChoice route={conditions.route} set={set} />
      <Choice
        label="Replay speed"
        options={SPEEDS}
        value={String(conditions.speed)}
        onChange={speed => set({speed: Number(speed)})}
      />
      <Choice
        label="Permission"
        options={ACCESS}
        value={conditions.location}
        onChange={location => set({location})}
      />
      {conditions.location === 'askable' && (
        <Choice
          label="Answer when asked"
          options={ACCESS}
          value={conditions.locationAnswer}
          onChange={locationAnswer => set({locationAnswer})}
        />
      )}
    </section>
    <section>
      <h2>Heart rate</h2>
      <Choice
        label="Pulse"
        options={PULSES}
        value={conditions.pulse}
        onChange={pulse => set({pulse})}
      />
      <Choice
        label="Sensor"
        options={STRAPS}
        value={conditions.strap}
        onChange={strap => set({strap})}
      />
      <Choice
        label="Bluetooth"
        options={BLUETOOTH}
        value={conditions.bluetooth}
        onChange={bluetooth => set({bluetooth})}
      />
    </section>
  </>
);

export default RideControls;
