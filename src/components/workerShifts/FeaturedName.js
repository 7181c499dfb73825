import { Text } from '..';

const MAX_FEATURED_NAME_LENGTH = 28;

/** The participant's name on a shift's card. A long one is smaller, so the clock button stays on screen. */
export function FeaturedName({ name }) {
  return (
    <Text variant={name.length > MAX_FEATURED_NAME_LENGTH ? 'cardTitle' : 'featured'} tone="primary">
      {name}
    </Text>
  );
}
