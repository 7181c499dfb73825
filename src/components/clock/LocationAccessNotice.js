import { Notice } from '..';
import { useServices } from '../../contexts/ServicesContext';
import { useLocationAccess } from '../../hooks/useLocationAccess';

const LIMITED_ACCESS_MESSAGES = {
  denied: 'Location is off for Rosella. You can still clock in.',
  blocked: 'Location is off for Rosella. You can still clock in.',
  services_off: 'Location is turned off on this phone. You can still clock in.',
  approximate: 'Precise location is off, so your clock-in may show as off-site.',
};

/**
 * Explains location access before the system asks for it. Once the worker has answered, it mentions missing
 * access only while `canClockIn`.
 */
export function LocationAccessNotice({ canClockIn }) {
  const { links } = useServices();
  const { accessStatus, requestAccess } = useLocationAccess();
  const allowAction = { label: 'Allow', 'aria-label': 'Allow location', onPress: requestAccess };
  const settingsAction = {
    label: 'Settings',
    'aria-label': 'Open location settings',
    onPress: () => links.openSettings(),
  };

  if (accessStatus === 'undetermined') {
    return (
      <Notice
        icon="map-marker-check-outline"
        title="Show you were on site"
        message="Rosella uses your location only when you clock in or out."
        action={allowAction}
      />
    );
  }
  if (!canClockIn || !LIMITED_ACCESS_MESSAGES[accessStatus]) {
    return null;
  }
  return (
    <Notice
      tone="neutral"
      icon="map-marker-off-outline"
      message={LIMITED_ACCESS_MESSAGES[accessStatus]}
      action={{ denied: allowAction, blocked: settingsAction, approximate: settingsAction }[accessStatus]}
    />
  );
}
