import { z } from 'zod';

import { requestCode, verifyCode } from '../../src/services/api/auth';
import { sendRequest } from '../../src/services/api/httpClient';

const EMAIL_POLL_INTERVAL_MS = 200;
const MAX_EMAIL_POLL_COUNT = 50;

// The dev server's own routes are not in openapi.json.
const DEMO_USERS_SCHEMA = z.object({
  items: z.array(z.object({ name: z.string(), email: z.string(), role: z.string() })),
});
const EMAILS_SCHEMA = z.object({
  items: z.array(z.object({ to: z.string(), subject: z.string(), text: z.string() })),
});

export async function listDemoUsers(httpClient) {
  const { items } = await sendRequest(httpClient, { url: '/dev/demo-users', schema: DEMO_USERS_SCHEMA });
  return items;
}

/** Lists the emails sent to `to`, or to anyone, newest first. A sign-in email has a `code`. */
export async function listEmails(httpClient, to) {
  const { items } = await sendRequest(httpClient, {
    url: '/dev/emails',
    params: { to },
    schema: EMAILS_SCHEMA,
  });
  return items.map((email) => ({ ...email, code: email.text.match(/\b\d{6}\b/)?.[0] }));
}

async function findNewestCode(httpClient, email) {
  const emails = await listEmails(httpClient, email);
  return emails.find(({ code }) => code)?.code;
}

/** Signs in as a user would: requests a code, reads it from the email, and returns the verified session. */
export async function signInWithEmailedCode(httpClient, email) {
  const previousCode = await findNewestCode(httpClient, email);
  await requestCode(httpClient, { email });
  for (let pollCount = 0; pollCount < MAX_EMAIL_POLL_COUNT; pollCount += 1) {
    await new Promise((resolve) => setTimeout(resolve, EMAIL_POLL_INTERVAL_MS));
    const code = await findNewestCode(httpClient, email);
    if (code !== previousCode) {
      return verifyCode(httpClient, { email, code });
    }
  }
  throw new Error(`No sign-in code arrived for email=${email}`);
}
