export function buildToken(userId) {
  return `token-of-${userId}`;
}
