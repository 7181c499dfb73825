import { zVerifyRequest } from '../services/api/generated/schemas';

export const CODE_LENGTH = zVerifyRequest.shape.code.maxLength;

const WHOLE_CODE_PATTERN = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/** Returns the digits of a typed code, or the code inside pasted `text` such as a line of the email. */
export function extractCode(text) {
  return text.match(WHOLE_CODE_PATTERN)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
