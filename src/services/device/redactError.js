const STACK_FRAME_PATTERN = /^\s+at .*(:\d+:\d+\)?|\(native\))$/;

/**
 * Returns an error with only the type and stack frames of `thrownValue`. Messages and properties are
 * dropped: axios errors carry the request body, and zod and JSON errors quote their input.
 * @param {unknown} thrownValue
 * @returns {Error}
 */
export function redactError(thrownValue) {
  if (!(thrownValue instanceof Error)) {
    return new Error(`Thrown value of type ${typeof thrownValue}`);
  }
  const { name, message, stack = '' } = thrownValue;
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  const redactedError = new Error(name);
  redactedError.stack = [`Error: ${name}`, ...frames].join('\n');
  return redactedError;
}
