// Fails when a source map of the Android or iOS export lists development or test code.
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dist/phone';
const APP_SOURCE = '/src/App.js';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|jest|node_modules\/react-native-web)\/|^\/src\/.*__tests__\//;

async function readJson(fileName) {
  return JSON.parse(await readFile(path.join(EXPORT_DIRECTORY, fileName), 'utf8'));
}

async function sumMegabytes(fileNames) {
  const fileStats = await Promise.all(
    [...new Set(fileNames)].map((fileName) => stat(path.join(EXPORT_DIRECTORY, fileName))),
  );
  return fileStats.reduce((byteCount, { size }) => byteCount + size, 0) / 1e6;
}

const { fileMetadata } = await readJson('metadata.json');

for (const platform of ['android', 'ios']) {
  const { bundle, assets } = fileMetadata[platform];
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
  const megabytes = await sumMegabytes([bundle, ...assets.map((asset) => asset.path)]);
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of bytecode and assets, with no development code`);
}
