import { Appearance } from 'react-native';

import { appearance } from '../appearance';

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('the %s preference sets the native colour scheme to %s', (preference, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearance.setPreference(preference);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
});
