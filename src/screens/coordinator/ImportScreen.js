import { useState } from 'react';

import { ImportInstructions } from '../../components/imports/ImportInstructions';
import { ImportPreview } from '../../components/imports/ImportPreview';
import { ImportResult } from '../../components/imports/ImportResult';
import { useImportFile } from '../../hooks/useImports';

export function ImportScreen({ route }) {
  const { kind } = route.params;
  const { file, choice } = useImportFile();
  const [result, setResult] = useState(null);

  if (result) {
    return <ImportResult kind={kind} result={result} />;
  }
  if (file) {
    return (
      <ImportPreview
        key={file.path}
        kind={kind}
        file={file}
        choice={choice}
        onImported={(savedResult) => setResult(savedResult)}
      />
    );
  }
  return <ImportInstructions kind={kind} choice={choice} />;
}
