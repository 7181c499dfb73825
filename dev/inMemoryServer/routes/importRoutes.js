// These routes read no file. A test arranges the response as the last record of 'importResults'.
export const importRoutes = ['workers', 'participants'].flatMap((kind) => [
  {
    method: 'POST',
    path: `/imports/${kind}`,
    handle: ({ getRecords }) => getRecords('importResults').at(-1),
  },
  { method: 'GET', path: `/imports/${kind}/template`, handle: () => 'Name\r\n' },
]);
