import { z } from 'zod';

// Five decimal places are about one metre.
const DECIMAL_PLACE_COUNT = 5;
// Matches Google Maps' "-33.8688, 151.2093" and Apple Maps' "33.8688° S, 151.2093° E".
const COORDINATES_PATTERN =
  /^\(?([+-]?\d+(?:\.\d+)?)°? ?([NS])?(?:\s*,\s*|\s+)([+-]?\d+(?:\.\d+)?)°? ?([EW])?\)?$/;

function parseDegrees(number, hemisphere) {
  return hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(Number(number)) : Number(number);
}

/** Returns `{ lat, lng }`, or null unless `text` is a latitude and a longitude in decimal degrees. */
export function parseCoordinates(text) {
  const match = COORDINATES_PATTERN.exec(
    text
      .trim()
      .toUpperCase()
      .replace(/\u2212/g, '-'),
  );
  if (!match) {
    return null;
  }
  const lat = parseDegrees(match[1], match[2]);
  const lng = parseDegrees(match[3], match[4]);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** Returns '' when `lat` is null or undefined. */
export function formatCoordinates({ lat, lng }) {
  if (typeof lat !== 'number') {
    return '';
  }
  return [lat, lng].map((degrees) => Number(degrees.toFixed(DECIMAL_PLACE_COUNT))).join(', ');
}

/** Validates a CoordinatesField's text and outputs `{ lat, lng }`, both null for empty text. */
export const coordinatesTextSchema = z
  .string()
  .trim()
  .refine(
    (text) => text === '' || parseCoordinates(text),
    'Enter latitude then longitude, like -33.8688, 151.2093.',
  )
  .transform((text) => parseCoordinates(text) ?? { lat: null, lng: null });
