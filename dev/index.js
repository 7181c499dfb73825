import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { App } from '../src/App';
import './browserPreview.css';
import { createDevServices } from './createDevServices';
import { AppWithDevMenu } from './devMenu/AppWithDevMenu';
import { readLaunchOptions } from './launchOptions';

// The default on a phone. Without it, a browser keeps the controls of inactive tabs focusable.
enableScreens();

const { apiUrl, isDevMenuVisible } = readLaunchOptions();
const services = createDevServices({ apiUrl });

// Playwright and the debugger console read and drive the stand-ins through this global.
globalThis.rosellaServices = services;

function DevApp() {
  return isDevMenuVisible ? <AppWithDevMenu services={services} /> : <App services={services} />;
}

registerRootComponent(DevApp);
