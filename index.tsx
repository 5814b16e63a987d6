import { registerRootComponent } from 'expo';
import { type ReactNode, useState } from 'react';

import { App } from './App';
import { createDeviceServices } from './src/services/createDeviceServices';

function Root(): ReactNode {
  // Android can mount a second root in one process, with a different file to open.
  const [services] = useState(createDeviceServices);
  return <App services={services} />;
}

registerRootComponent(Root);
