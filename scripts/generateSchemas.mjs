// Writes the app's zod schemas from server/openapi.json.
import { rename } from 'node:fs/promises';

import { createClient } from '@hey-api/openapi-ts';

const OUTPUT_DIRECTORY = 'src/services/api/generated';

await createClient({
  input: './server/openapi.json',
  output: { path: OUTPUT_DIRECTORY, entryFile: false, tsConfigPath: null },
  logs: { level: 'silent', file: false },
  plugins: [{ name: 'zod', dates: { offset: true }, requests: false, responses: false }],
});

// The generator names its output .ts, but the zod plugin writes no TypeScript syntax.
await rename(`${OUTPUT_DIRECTORY}/zod.gen.ts`, `${OUTPUT_DIRECTORY}/schemas.js`);
