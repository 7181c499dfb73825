import * as Location from 'expo-location';

import { location } from '../location';

jest.mock('expo-location');

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: true };
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };

const buildLocation = (latitude, accuracy = 8) => ({ coords: { latitude, longitude: 151.2093, accuracy } });
const createPendingPromise = () => new Promise(() => {});

async function getPositionAfter(elapsedMs) {
  let result = 'pending';
  location.getCurrentPosition().then((position) => {
    result = position;
  });
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getCurrentPositionAsync.mockResolvedValue(buildLocation(-33.8688));
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
});

describe('getCurrentPosition', () => {
  test('returns the coordinates and their accuracy', async () => {
    expect(await location.getCurrentPosition()).toEqual({ lat: -33.8688, lng: 151.2093, accuracyMetres: 8 });
  });

  test('keeps a position whose accuracy is unknown', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(buildLocation(-33.8688, null));

    expect(await location.getCurrentPosition()).toEqual({
      lat: -33.8688,
      lng: 151.2093,
      accuracyMetres: null,
    });
  });

  test('uses the last known position when no fresh one arrives', async () => {
    Location.getCurrentPositionAsync.mockImplementation(createPendingPromise);
    Location.getLastKnownPositionAsync.mockResolvedValue(buildLocation(-33.87));

    expect(await getPositionAfter(5000)).toMatchObject({ lat: -33.87 });
  });

  test('accepts no last known position older than a minute', async () => {
    Location.getCurrentPositionAsync.mockImplementation(createPendingPromise);

    await getPositionAfter(5000);

    expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 60_000 });
  });

  test('returns null after 5 s when no native call resolves', async () => {
    Location.getCurrentPositionAsync.mockImplementation(createPendingPromise);
    Location.getLastKnownPositionAsync.mockImplementation(createPendingPromise);

    expect(await getPositionAfter(5000)).toBeNull();
  });

  test('returns null at once when location services are off', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

    expect(await getPositionAfter(0)).toBeNull();
  });

  test('returns null when permission is denied', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(DENIED);

    expect(await location.getCurrentPosition()).toBeNull();
  });

  test('shows no permission prompt', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(UNDETERMINED);

    await location.getCurrentPosition();

    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test("does not show Android's location settings dialog", async () => {
    await location.getCurrentPosition();

    expect(Location.getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
  });
});

describe('getAccessStatus', () => {
  test.each([
    ['granted', GRANTED],
    ['undetermined', UNDETERMINED],
    ['denied', DENIED],
    ['blocked', { ...DENIED, canAskAgain: false }],
    ['approximate', { ...GRANTED, android: { accuracy: 'coarse' } }],
    ['approximate', { ...GRANTED, ios: { accuracy: 'reduced' } }],
  ])('is %s for %j', async (expectedStatus, permission) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await location.getAccessStatus()).toBe(expectedStatus);
  });

  test.each([
    ['Android', GRANTED],
    ['iOS', { ...DENIED, canAskAgain: false }],
  ])('is services_off for the permission that %s reports while services are off', async (_, permission) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await location.getAccessStatus()).toBe('services_off');
  });
});

test("requestAccess returns the user's answer", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue(DENIED);

  expect(await location.requestAccess()).toBe('denied');
});
