import { Image } from 'react-native';

const CORNER_RADIUS_RATIO = 0.28;

/** The app icon as a rounded square of `size`. */
export function Logo({ size = 80 }) {
  return (
    <Image
      alt="Rosella"
      source={require('../../assets/logo.png')}
      style={{ width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO }}
    />
  );
}
