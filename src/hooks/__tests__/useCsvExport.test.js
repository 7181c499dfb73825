import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { createFakeFiles } from '../../../dev/standIns/fakes/fakeFiles';
import { ServicesContext } from '../../contexts/ServicesContext';
import { createQueryClient } from '../../services/cache/queryClient';
import { useCsvExport } from '../useCsvExport';

test.each([
  ['kept', '\uFEFFWorker\r\n'],
  ['dropped', 'Worker\r\n'],
])('shares one byte order mark when the download %s it', async (_outcome, csv) => {
  jest.useFakeTimers();
  const services = { files: createFakeFiles() };
  const queryClient = createQueryClient();
  const { result } = renderHook(useCsvExport, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    ),
  });

  await act(() => result.current.mutateAsync({ fileName: 'timesheet.csv', download: async () => csv }));

  expect(services.files.sharedFiles).toMatchObject([{ text: '\uFEFFWorker\r\n' }]);
});
