import { screen } from '@testing-library/react-native';

import { ORGANISATION, WORKER } from '../../jest/fixtures';
import { enterText } from '../../jest/formActions';
import { getTab, pressButton, renderApp } from '../../jest/renderApp';

const NOT_LINKED = { status: 403, code: 'account_not_linked', details: { status: 'not_invited' } };
const INVALID_CODE = { status: 401, code: 'invalid_code' };

function listRequestBodies({ server }, path) {
  return server.requests.filter((request) => request.path === path).map(({ body }) => body);
}

async function renderCodeEntry() {
  const app = await renderApp();
  await enterText('Email', WORKER.email);
  await pressButton('Email me a code');
  return app;
}

async function renderRefusedCode(refusal) {
  const app = await renderCodeEntry();
  app.server.refuse('POST /auth/verify', refusal);
  await enterText('Sign-in code', '004217');
  return app;
}

describe('Sign in', () => {
  test('marks an incomplete address', async () => {
    await renderApp();

    await enterText('Email', 'mia@');
    await pressButton('Email me a code');

    expect(screen.getByText('Enter a complete email address.')).toBeOnTheScreen();
  });

  test('ignores spaces around the address', async () => {
    const app = await renderApp();

    await enterText('Email', ' mia@example.org ');
    await pressButton('Email me a code');

    expect(listRequestBodies(app, '/auth/request-code')).toEqual([{ email: 'mia@example.org' }]);
  });

  test('shows a busy button during a slow request', async () => {
    await renderApp({ arrange: ({ server }) => server.setDelay(5000) });

    await enterText('Email', WORKER.email);
    await pressButton('Email me a code');

    expect(screen.getByRole('button', { name: 'Email me a code' })).toBeBusy();
  });

  test('retries with the same address after a timeout', async () => {
    const app = await renderApp({ arrange: ({ server }) => server.setDelay(60_000) });
    await enterText('Email', WORKER.email);
    await pressButton('Email me a code');
    await app.advanceTime(15_000);
    app.server.setDelay(0);

    await pressButton('Retry');

    expect(screen.getByText('Enter the six-digit code we sent to mia@example.org')).toBeOnTheScreen();
  });
});

describe('Code entry', () => {
  test('signs in on the sixth digit', async () => {
    await renderCodeEntry();

    await enterText('Sign-in code', '004217');

    expect(getTab('Home')).toBeSelected();
  });

  test.each(['004 217', 'For 10 minutes, your code is 004217.'])(
    'reads the code from pasted "%s"',
    async (text) => {
      const app = await renderCodeEntry();

      await enterText('Sign-in code', text);

      expect(listRequestBodies(app, '/auth/verify')).toEqual([{ email: 'mia@example.org', code: '004217' }]);
    },
  );

  test('says that a refused code is wrong', async () => {
    await renderRefusedCode(INVALID_CODE);

    expect(screen.getByText(/^That code is wrong or has expired/)).toBeOnTheScreen();
  });

  test('disables resending at first', async () => {
    await renderCodeEntry();

    expect(screen.getByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();
  });

  test('resends after 30 seconds', async () => {
    const app = await renderCodeEntry();
    await app.setTime('2027-03-08 08:01');

    await pressButton('Send a new code');

    expect(listRequestBodies(app, '/auth/request-code')).toHaveLength(2);
  });

  test('signs in to the chosen one of several organisations', async () => {
    const organisations = [{ id: 'other', name: 'Wattle Care' }, ORGANISATION];
    const app = await renderRefusedCode({ code: 'organisation_required', details: { organisations } });
    app.server.stopRefusing();

    await pressButton('Banksia Support');

    expect(listRequestBodies(app, '/auth/verify')[1].orgId).toBe(ORGANISATION.id);
  });
});

describe('Waiting', () => {
  test('is shown to a user who is not activated', async () => {
    await renderRefusedCode(NOT_LINKED);

    expect(screen.getByText('Waiting for your provider to activate you.')).toBeOnTheScreen();
  });

  test('signs in with the same code after activation', async () => {
    const app = await renderRefusedCode(NOT_LINKED);
    app.server.stopRefusing();

    await pressButton('Check again');

    expect(getTab('Home')).toBeSelected();
  });

  test('returns to code entry when the code has expired', async () => {
    const app = await renderRefusedCode(NOT_LINKED);
    app.server.refuse('POST /auth/verify', INVALID_CODE);
    await pressButton('Check again');

    await pressButton('Email me a new code');

    expect(screen.getByLabelText('Sign-in code')).toBeOnTheScreen();
  });
});

describe('Create organisation', () => {
  async function submitOrganisation() {
    await pressButton('Create organisation');
    await enterText('Organisation name', 'Wattle Care');
    await enterText('Your name', 'Mia Rossi');
    await pressButton('Continue');
  }

  test('marks a missing name', async () => {
    await renderApp();
    await pressButton('Create organisation');

    await pressButton('Continue');

    expect(screen.getByText('Enter your organisation’s name.')).toBeOnTheScreen();
  });

  test('reuses the code that led to Waiting', async () => {
    const app = await renderRefusedCode(NOT_LINKED);

    await submitOrganisation();

    expect(listRequestBodies(app, '/organisations')).toMatchObject([{ name: 'Wattle Care', code: '004217' }]);
  });

  test('asks for a new code when that code has expired', async () => {
    const app = await renderRefusedCode(NOT_LINKED);
    app.server.refuse('POST /organisations', INVALID_CODE);

    await submitOrganisation();

    expect(screen.getByLabelText('Sign-in code')).toBeOnTheScreen();
  });
});
