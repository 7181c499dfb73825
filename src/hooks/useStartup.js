import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONT_ASSETS } from '../constants/fonts';
import { useServices } from '../contexts/ServicesContext';
import { useStores } from '../contexts/StoresContext';

/** Returns whether fonts, session and preferences have loaded. A failed step is reported and skipped. */
export function useStartup() {
  const { crashReporter, files } = useServices();
  const { sessionStore, preferencesStore } = useStores();
  const [hasStarted, setHasStarted] = useState(false);

  useEffect(() => {
    function reportError(error) {
      crashReporter.recordError(error, 'startup');
    }

    async function startApp() {
      await Promise.all([
        loadFonts(FONT_ASSETS).catch(reportError),
        sessionStore.getState().loadSession().catch(reportError),
        preferencesStore.getState().loadPreferences().catch(reportError),
      ]);
      setHasStarted(true);
      await files.deleteTemporaryFiles();
    }

    startApp().catch(reportError);
  }, [crashReporter, files, sessionStore, preferencesStore]);

  return hasStarted;
}
