import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { createDevServices } from './createDevServices';
import { AppWithDevMenu } from './devMenu/AppWithDevMenu';
import { readLaunchOptions } from './launchOptions';

const { apiUrl, isDevMenuVisible } = readLaunchOptions();
const services = createDevServices({ apiUrl });

// Playwright and the debugger console read and drive the stand-ins through this global.
globalThis.rosellaServices = services;

function DevApp() {
  return isDevMenuVisible ? <AppWithDevMenu services={services} /> : <App services={services} />;
}

registerRootComponent(DevApp);
