import { expect } from '@playwright/test';

import { createApiClient } from './apiClient';

const CODE_PATTERN = /\b\d{6}\b/;

/**
 * Wraps the dev server's public and /dev routes.
 * An account is a user's fields with their `session` and an `api` client that acts as them.
 */
export function createServerClient(url) {
  const api = createApiClient({ url });

  async function listEmails(email) {
    const { items } = await api.get(`/dev/emails?to=${encodeURIComponent(email.toLowerCase())}`);
    return items;
  }

  async function listCodes(email) {
    const emails = await listEmails(email);
    return emails.flatMap(({ text }) => text.match(CODE_PATTERN) ?? []);
  }

  /** Runs `requestCode` and returns the new sign-in code that `email` then receives. */
  async function captureCode(email, requestCode) {
    const previousCodes = await listCodes(email);
    await requestCode();
    await expect.poll(() => listCodes(email)).toHaveLength(previousCodes.length + 1);
    const [code] = await listCodes(email);
    return code;
  }

  async function createAccount(path, body) {
    const code = await captureCode(body.email, () => api.post('/auth/request-code', { email: body.email }));
    const session = await api.post(path, { ...body, code });
    return { ...session.user, session, api: createApiClient({ url, token: session.token }) };
  }

  return {
    url,
    api,
    listEmails,
    captureCode,
    signIn: (email) => createAccount('/auth/verify', { email }),
    createOrganisation: (fields) => createAccount('/organisations', fields),
    runPeriodicTasks: () => api.post('/dev/periodic-tasks'),
  };
}
