import { Linking, Platform } from 'react-native';

import { links } from '../links';

test('dials a number without its punctuation', async () => {
  await links.callPhone('+61 (2) 5550-1234');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+61255501234');
});

test('reports that no app can make the call', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  expect(await links.callPhone('000')).toBe(false);
});

test("opens an address in the platform's maps app", async () => {
  await links.openDirections({ address: '2/14 King & Queen St', lat: null, lng: null });

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=2%2F14%20King%20%26%20Queen%20St',
      android: 'geo:0,0?q=2%2F14%20King%20%26%20Queen%20St',
    }),
  );
});

test('prefers coordinates to the address', async () => {
  await links.openDirections({ address: '14 Banksia St', lat: -33.8688, lng: 151.2093 });

  expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringMatching(/=-33\.8688,151\.2093$/));
});
