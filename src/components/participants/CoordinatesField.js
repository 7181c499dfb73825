import { useMutation } from '@tanstack/react-query';
import { useController } from 'react-hook-form';

import { Button, Notice, TextField } from '..';
import { useServices } from '../../contexts/ServicesContext';
import { formatCoordinates } from '../../utils/coordinates';

const FAILURE_MESSAGES = {
  denied: 'Rosella needs your permission to use this phone’s location.',
  blocked: 'Location is turned off for Rosella.',
  approximate: 'Turn on precise location for Rosella. An approximate one can be kilometres out.',
  services_off: 'Turn on this phone’s location services, then try again.',
  unavailable: 'Couldn’t find your location. Try again outside, or paste the coordinates.',
};
const FAILURES_FIXED_IN_SETTINGS = ['blocked', 'approximate'];

async function findPosition(location) {
  const accessStatus = await location.requestAccess();
  if (accessStatus !== 'granted') {
    return { failure: accessStatus === 'undetermined' ? 'denied' : accessStatus };
  }
  const position = await location.getCurrentPosition();
  return position ? { position } : { failure: 'unavailable' };
}

/**
 * A react-hook-form text field for pasted coordinates, with "Use my current location".
 * Initialise it with `formatCoordinates` and validate it with `coordinatesTextSchema`.
 */
export function CoordinatesField({
  control,
  name,
  hint = 'Paste them from a maps app. They’re used to flag clock-ins made away from this address.',
}) {
  const { location, links } = useServices();
  const { field } = useController({ control, name });
  const positionRequest = useMutation({
    mutationFn: () => findPosition(location),
    onSuccess: ({ position }) => position && field.onChange(formatCoordinates(position)),
  });
  const failure = positionRequest.isError ? 'unavailable' : positionRequest.data?.failure;

  return (
    <>
      <TextField
        control={control}
        name={name}
        label="Coordinates"
        icon="crosshairs"
        placeholder="Latitude, longitude"
        hint={hint}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      {failure && (
        <Notice
          announce
          tone="warning"
          icon="map-marker-off-outline"
          message={FAILURE_MESSAGES[failure]}
          action={
            FAILURES_FIXED_IN_SETTINGS.includes(failure) && {
              label: 'Open Settings',
              onPress: () => links.openSettings(),
            }
          }
        />
      )}
      <Button
        variant="outlined"
        icon="crosshairs-gps"
        label="Use my current location"
        loading={positionRequest.isPending}
        onPress={() => positionRequest.mutate()}
      />
    </>
  );
}
