import { useMutation } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';

const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Returns a mutation that downloads a CSV and opens it in the share sheet. Its variables are
 * `{ fileName, download }`, where `download(httpClient)` resolves to the CSV text.
 */
export function useCsvExport() {
  const { httpClient, files } = useServices();

  return useMutation({
    async mutationFn({ fileName, download }) {
      const csv = await download(httpClient);
      // Excel needs the mark to read UTF-8, and platforms differ in whether decoding a response drops it.
      const text = csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv;
      await files.shareTextFile({ fileName, mimeType: 'text/csv', text });
    },
  });
}
