import { parseCoordinates } from '../coordinates';

test.each(['-33.8688, 151.2093', '(-33.8688,151.2093)', '−33.8688 151.2093', '33.8688° S, 151.2093° E'])(
  'reads %s',
  (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: -33.8688, lng: 151.2093 });
  },
);

test.each(['151.2093, -33.8688', '-33.8688', '14 Banksia St'])('refuses %s', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});
