import { IconRow, useSnackbar } from '..';
import { useServices } from '../../contexts/ServicesContext';

/** An address with Directions. `destination` is a participant or a shift. */
export function AddressRow({ destination: { address, lat, lng } }) {
  const { links } = useServices();
  const showSnackbar = useSnackbar();

  async function openDirections() {
    if (!(await links.openDirections({ address, lat, lng }))) {
      showSnackbar('Couldn’t open a maps app on this phone.');
    }
  }

  return (
    <IconRow icon="map-marker-outline" action={{ label: 'Directions', onPress: openDirections }}>
      {address}
    </IconRow>
  );
}
