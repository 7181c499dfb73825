import { Text } from '..';

const MAX_FEATURED_NAME_LENGTH = 28;

/** The name on a featured Card. A long one is smaller, so the card's main action stays on screen. */
export function FeaturedName({ name }) {
  return (
    <Text variant={name.length > MAX_FEATURED_NAME_LENGTH ? 'cardTitle' : 'featured'} tone="primary">
      {name}
    </Text>
  );
}
