import type {ReactElement} from 'react';
import type {Conditions} from '../../standIns/conditions';
import type {Controls} from '../../standIns/standIns';
import Choice from './Choice';
import Toggle from './Toggle';

const OUTCOMES = {
  succeed: 'Succeeds',
  cancel: 'Is cancelled',
  pend: 'Awaits approval',
  fail: 'Fails',
  hang: 'Hangs',
};

const BillingControls = ({
  conditions,
  set,
  renewPremium,
  expirePremium,
}: Controls & {conditions: Conditions}): ReactElement => (
  <section>
    <h2>App store</h2>
    <Toggle
      label="Sells on this phone"
      on={conditions.storeSells}
      onChange={storeSells => set({storeSells})}
    />
    <Choice
      label="A purchase"
      options={OUTCOMES}
      value={conditions.billing}
      onChange={billing => set({billing})}
    />
    <div className="line">
      <button onClick={renewPremium}>Renew Premium</button>
      <button onClick={expirePremium}>Expire Premium</button>
    </div>
  </section>
);

export default BillingControls;
