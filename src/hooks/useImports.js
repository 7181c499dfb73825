import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { ApiError } from '../services/api/ApiError';
import { importPeople } from '../services/api/imports';
import { useApiMutation } from './useApiMutation';

// The server applies the same limit, but only after the whole file has crossed a mobile connection.
const MAX_FILE_MEGABYTES = 5;
const BYTES_PER_MEGABYTE = 1024 * 1024;

async function uploadFile({ httpClient, files }, { kind, file, dryRun }) {
  if (file.sizeBytes > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    const details = { maxMegabytes: MAX_FILE_MEGABYTES };
    throw new ApiError({ kind: 'refusal', status: 413, code: 'import_file_too_large', details });
  }
  return importPeople(httpClient, { kind, uploadPart: await files.createUploadPart(file), dryRun });
}

// Android's file providers disagree about the type of a .csv file.
const SPREADSHEET_MIME_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel',
  'application/csv',
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
];

/** Holds the chosen spreadsheet. Its copy is deleted when it is replaced or the screen closes. */
export function useImportFile() {
  const { documentPicker, files, crashReporter } = useServices();
  const [file, setFile] = useState(null);
  const choice = useMutation({
    mutationFn: () => documentPicker.chooseDocument({ mimeTypes: SPREADSHEET_MIME_TYPES }),
    onSuccess: (chosenFile) => chosenFile && setFile(chosenFile),
  });

  useEffect(() => {
    if (!file) {
      return undefined;
    }
    return () => {
      files.deleteLocalFile(file).catch((error) => crashReporter.recordError(error, 'deleteImportFile'));
    };
  }, [file, files, crashReporter]);

  return { file, choice };
}

export function useImportPreview(kind, file) {
  const services = useServices();
  return useQuery({
    queryKey: ['imports', kind, file.path],
    queryFn: () => uploadFile(services, { kind, file, dryRun: true }),
    staleTime: 'static',
    gcTime: 0,
    retry: false,
  });
}

export function useImport(kind) {
  const { files } = useServices();
  return useApiMutation(
    (httpClient, file) => uploadFile({ httpClient, files }, { kind, file, dryRun: false }),
    {
      changeType: kind === 'workers' ? 'user' : 'participant',
      waitsForRefetch: true,
    },
  );
}
