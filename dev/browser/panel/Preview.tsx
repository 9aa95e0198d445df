import {useRef, useState} from 'react';
import type {ReactElement} from 'react';
import type {Controls} from '../../standIns/standIns';
import {storeChanges, storedConditions} from '../controls';
import BillingControls from './BillingControls';
import Choice from './Choice';
import Logins from './Logins';
import PhoneEvents from './PhoneEvents';
import RideControls from './RideControls';
import Toggle from './Toggle';

const SCREENS = {'390×844': 'Usual, 390×844', '320×568': 'Small, 320×568'};

const Preview = (): ReactElement => {
  const frame = useRef<HTMLIFrameElement>(null);
  const [screen, setScreen] = useState<keyof typeof SCREENS>('390×844');
  const [conditions, setConditions] = useState(storedConditions);
  const [width, height] = screen.split('×');

  const phone = (): Window | null | undefined => frame.current?.contentWindow;
  const set: Controls['set'] = changes => {
    // A phone that is still starting will find them stored.
    setConditions(storeChanges(changes));
    phone()?.standIns?.set(changes);
  };

  return (
    <>
      <iframe
        ref={frame}
        title="Phone"
        src="phone.html"
        width={width}
        height={height}
      />
      <div className="panel">
        <h1>Canterline preview</h1>
        <Logins />
        <RideControls conditions={conditions} set={set} />
        <section>
          <h2>Phone</h2>
          <Toggle
            label="Airplane mode"
            on={conditions.airplaneMode}
            onChange={airplaneMode => set({airplaneMode})}
          />
          <Choice
            label="Screen"
            options={SCREENS}
            value={screen}
            onChange={setScreen}
          />
          <button onClick={() => phone()?.location.reload()}>
            Kill and restart the app
          </button>
        </section>
        <BillingControls
          conditions={conditions}
          set={set}
          renewPremium={() => phone()?.standIns?.renewPremium()}
          expirePremium={() => phone()?.standIns?.expirePremium()}
        />
        <PhoneEvents />
      </div>
    </>
  );
};

export default Preview;
