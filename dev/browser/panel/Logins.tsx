import type {ReactElement} from 'react';
import {LOGINS, TEST_PASSWORD} from '../../logins';

const Logins = (): ReactElement => (
  <section>
    <h2>Test logins</h2>
    {Object.values(LOGINS).map(({email, about}) => (
      <p key={email}>
        <code>{email}</code>
        <small>{about}</small>
      </p>
    ))}
    <p>
      Password: <code>{TEST_PASSWORD}</code>
    </p>
  </section>
);

export default Logins;
