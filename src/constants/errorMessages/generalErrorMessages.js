export const generalErrorMessages = {
  network: 'Can’t reach Rosella. Check your connection and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  unexpected_response:
    'Rosella isn’t answering properly. If this Wi-Fi has a sign-in page, open it and try again.',
  invalid_input: 'Some details aren’t right. Check them and try again.',
  unauthenticated: 'You’ve been signed out. Sign in again to continue.',
  forbidden: 'Your account isn’t allowed to do that.',
  not_found: 'This is no longer available.',
  stale_version: 'Someone else changed this while you had it open. Check it and try again.',
  payload_too_large: 'That’s too large to send.',
  rate_limited: ({ isDailyLimit }) =>
    isDailyLimit
      ? 'Too many wrong codes. Try again tomorrow.'
      : 'Too many tries. Wait 15 minutes and try again.',
};
