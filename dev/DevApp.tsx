import type { ReactElement } from 'react';

import { App } from '@/app/App';

import { createDevServices } from './createDevServices';

const services = createDevServices();

export function DevApp(): ReactElement {
  return <App services={services} />;
}
