export const generalErrorMessages = {
  network: 'Can’t reach Rosella. Check your connection and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  unexpected_response:
    'Rosella isn’t answering properly. If this Wi-Fi has a sign-in page, open it and try again.',
  invalid_input: 'Some details aren’t right. Check them and try again.',
  not_authenticated: 'You’ve been signed out. Sign in again to continue.',
  forbidden: 'Your account isn’t allowed to do that.',
  not_found: 'This is no longer available.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
};
