import type {PropsWithChildren, ReactElement} from 'react';
import {requiredContext} from '../components/requiredContext';
import {ViewsContext} from '../components/ViewsContext';
import type {Services} from '../tasks/Services';

const [ServicesContext, useServices] =
  requiredContext<Services>('ServicesProvider');

const ServicesProvider = ({
  services,
  children,
}: PropsWithChildren<{services: Services}>): ReactElement => (
  <ServicesContext value={services}>
    <ViewsContext value={services.views}>{children}</ViewsContext>
  </ServicesContext>
);

export {ServicesProvider, useServices};
