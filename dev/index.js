import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { createDevServices } from './createDevServices';
import { readLaunchOptions } from './launchOptions';

const { apiUrl } = readLaunchOptions();
const services = createDevServices({ apiUrl });

// Playwright and the debugger console read and drive the stand-ins through this global.
globalThis.rosellaServices = services;

function DevApp() {
  return <App services={services} />;
}

registerRootComponent(DevApp);
