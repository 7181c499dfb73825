import { IconRow, useSnackbar } from '..';
import { useServices } from '../../contexts/ServicesContext';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatClockChange } from '../../utils/dateTimeFormat';

/** The last rows of a shift's card: a daylight-saving change, if any, and the address with Directions. */
export function ShiftFacts({ shift }) {
  const { links } = useServices();
  const showSnackbar = useSnackbar();
  const clockChangeText = formatClockChange(shift, useTimeZone());
  const { address, lat, lng } = shift;

  async function openDirections() {
    if (!(await links.openDirections({ address, lat, lng }))) {
      showSnackbar('Couldn’t open a maps app on this phone.');
    }
  }

  return (
    <>
      {clockChangeText && (
        <IconRow icon="clock-alert-outline" tone="warning">
          {clockChangeText}
        </IconRow>
      )}
      <IconRow icon="map-marker-outline" action={{ label: 'Directions', onPress: openDirections }}>
        {address}
      </IconRow>
    </>
  );
}
