import { useNavigation } from '@react-navigation/native';

import { useSnackbar } from '../components/Snackbar';
import { ALERT_KIND_DISPLAY } from '../constants/labels/alerts';
import { createAlertAction } from '../navigation/alertRoutes';
import { useMarkAlertsRead } from './useAlerts';
import { useSession } from './useSession';

/** Returns a function that opens an alert's record. An alert stays unread when it is opened offline. */
export function useOpenAlert() {
  const navigation = useNavigation();
  const { user } = useSession();
  const { mutate: markAlertsRead } = useMarkAlertsRead();
  const showSnackbar = useSnackbar();

  return function openAlert(alert) {
    if (alert.id && !alert.read) {
      markAlertsRead({ ids: [alert.id] });
    }
    const action = createAlertAction(alert, user.role);
    if (action) {
      navigation.dispatch(action);
    } else {
      const isKnownKind = alert.kind in ALERT_KIND_DISPLAY;
      showSnackbar(isKnownKind ? 'This is no longer available.' : 'Update Rosella to open this alert.');
    }
  };
}
