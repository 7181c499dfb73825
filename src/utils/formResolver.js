import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

/**
 * Creates a react-hook-form resolver from a generated request `schema`. Each text is trimmed first, and an
 * empty text becomes null where its field allows null. `fieldMessages` holds the error text of each field.
 */
export function createFormResolver(schema, fieldMessages) {
  function getFieldMessage({ code, maximum, path }) {
    return code === 'too_big'
      ? `Use ${maximum.toLocaleString('en-AU')} characters or fewer.`
      : fieldMessages[path[0]];
  }

  function normaliseValue([name, value]) {
    const trimmedValue = typeof value === 'string' ? value.trim() : value;
    const isCleared = trimmedValue === '' && schema.shape[name]?.safeParse(null).success;
    return [name, isCleared ? null : trimmedValue];
  }

  const normaliseValues = (values) => Object.fromEntries(Object.entries(values).map(normaliseValue));
  return zodResolver(z.preprocess(normaliseValues, schema), { error: getFieldMessage });
}
