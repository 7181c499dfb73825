import { Notice } from '..';
import { parseSafetyAlerts } from '../../utils/safetyAlerts';

/** One red banner for each of `participant`'s safety alerts. */
export function SafetyAlertsNotice({ participant }) {
  return parseSafetyAlerts(participant.safetyAlerts).map((alert, index) => (
    <Notice key={index} tone="danger" icon="alert-outline" {...alert} />
  ));
}
