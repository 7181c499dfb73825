import { defineScreenshots } from '../support/catalogue';
import { openTab } from '../support/fixtures';

async function openOffers({ page }) {
  await openTab(page, 'Offers');
  await page.getByText('The first to accept gets the shift.').waitFor();
}

async function addOverlappingOffers({ organisation }) {
  const participant = await organisation.addParticipant({ suburb: 'Marrickville' });
  for (const start of ['2027-03-10 14:00', '2027-03-10 15:00']) {
    const shift = await organisation.addShift({ participant, start, end: '2027-03-10 19:00' });
    await organisation.coordinator.api.post(`/shifts/${shift.id}/offers`);
  }
}

async function acceptFirstOffer(page) {
  await openOffers({ page });
  await page.getByRole('button', { name: 'Accept' }).first().click();
}

async function openCantAttend({ page }) {
  await page.getByRole('button', { name: 'Oliver Tran' }).first().click();
  await page.getByRole('button', { name: 'Can’t attend' }).click();
  await page.getByRole('radio', { name: 'Illness' }).click();
}

defineScreenshots(
  [
    { name: 'offers', user: 'Mia Rossi', open: openOffers },
    { name: 'offers-offline', user: 'Mia Rossi', isOffline: true, open: openOffers },
    {
      name: 'offers-accepted-and-clashing',
      isEmpty: true,
      arrange: addOverlappingOffers,
      async open({ page }) {
        await acceptFirstOffer(page);
        await page.getByText('You already have a shift').waitFor();
      },
    },
    {
      name: 'offers-already-covered',
      isEmpty: true,
      async arrange({ organisation }) {
        const otherWorker = await organisation.addWorker({ name: 'Noah Patel' });
        await addOverlappingOffers({ organisation });
        return otherWorker;
      },
      async open({ page, arranged: otherWorker }) {
        await openOffers({ page });
        const { items: offers } = await otherWorker.api.get('/offers');
        await otherWorker.api.post(`/offers/${offers[0].id}/accept`);
        await page.getByText('Already covered.').waitFor();
      },
    },
    {
      name: 'offers-accept-failed',
      user: 'Mia Rossi',
      failing: '/offers/',
      async open({ page }) {
        await acceptFirstOffer(page);
        await page.getByRole('button', { name: 'Retry' }).waitFor();
      },
    },
    {
      name: 'offers-earlier-only',
      user: 'Daniel Kim',
      async open({ page }) {
        await openTab(page, 'Offers');
        await page.getByText('No open offers').waitFor();
      },
    },
    {
      name: 'offers-empty',
      isEmpty: true,
      async open({ page }) {
        await openTab(page, 'Offers');
        await page.getByText('No open offers').waitFor();
      },
    },
    { name: 'offers-loading', loading: '/offers', open: ({ page }) => openTab(page, 'Offers') },
    { name: 'cant-attend', user: 'Mia Rossi', open: openCantAttend },
    { name: 'cant-attend-offline', user: 'Mia Rossi', isOffline: true, open: openCantAttend },
  ].map((entry) => ({ user: 'worker', ...entry })),
);
