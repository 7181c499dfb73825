import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from './src/App';
import { RedactionBoundary } from './src/components/errors/RedactionBoundary';
import { createPhoneServices } from './src/services/createPhoneServices';
import { createCrashReporter } from './src/services/device/crashReporter';
import { createPushGateway } from './src/services/device/pushGateway';
import { createReminders } from './src/services/device/reminders';

const crashReporter = createCrashReporter();
const phoneServices = createPhoneServices({ apiUrl: Constants.expoConfig.extra.apiUrl });
const services = {
  ...phoneServices,
  crashReporter,
  pushGateway: createPushGateway(phoneServices),
  reminders: createReminders(),
};

function ProductionApp() {
  return (
    <RedactionBoundary>
      <App services={services} />
    </RedactionBoundary>
  );
}

registerRootComponent(ProductionApp);
