// Fails when a source map of the Android or iOS export lists development or test code.
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dist/phone';
const APP_SOURCE = '/src/App.js';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|jest|node_modules\/react-native-web)\/|^\/src\/.*__tests__\//;

async function readJson(fileName) {
  return JSON.parse(await readFile(path.join(EXPORT_DIRECTORY, fileName), 'utf8'));
}

const { fileMetadata } = await readJson('metadata.json');

for (const platform of ['android', 'ios']) {
  const { bundle } = fileMetadata[platform];
  const { sources } = await readJson(`${bundle}.map`);
  if (!sources.includes(APP_SOURCE)) {
    throw new Error(
      `The source map of platform=${platform} does not list ${APP_SOURCE}; its path format changed`,
    );
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The bundle of platform=${platform} holds ${developmentSources.join(', ')}`);
  }
  const { size } = await stat(path.join(EXPORT_DIRECTORY, bundle));
  console.log(`${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(2)} MB, no development code`);
}
