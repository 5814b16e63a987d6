import { registerRootComponent } from 'expo';
import { type ReactNode, useEffect, useState } from 'react';
import { DevSettings, Platform } from 'react-native';

import { App } from '../App';
import { createDeviceServices } from '../src/services/createDeviceServices';
import type { AppServices } from '../src/services/types';
import { applyBrowserStubs, pinRootToViewport } from './browserStubs';
import { createDemoServices } from './demoServices';

const isBrowser = Platform.OS === 'web';
const baseServices = isBrowser ? applyBrowserStubs(createDeviceServices()) : createDeviceServices();
const requestedDemoName = isBrowser ? new URLSearchParams(location.search).get('demo') : null;

function DevApp(): ReactNode {
  const [demoServices, setDemoServices] = useState<AppServices>();

  useEffect(() => {
    function openDemo(demoName: string): void {
      void createDemoServices(baseServices, demoName).then(setDemoServices);
    }

    if (requestedDemoName !== null) openDemo(requestedDemoName);
    if (!isBrowser) DevSettings.addMenuItem('Open the demo family', () => openDemo(''));
  }, []);

  // The key gives the demo its own store.
  if (demoServices) return <App key="demo" services={demoServices} />;
  return requestedDemoName === null && <App services={baseServices} />;
}

if (isBrowser) pinRootToViewport();
registerRootComponent(DevApp);
