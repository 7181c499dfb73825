import { randomUUID } from 'expo-crypto';

// Cache Storage keeps blobs across reloads, as the phone's file system does across restarts.
const openCache = () => window.caches.open('rosella-files');
const getCacheKey = ({ directory, path }) => `/${directory}/${path}`;

/** Stores a browser `File` and returns its LocalFile record. */
export async function storeBlob(file, directory) {
  const localFile = {
    directory,
    path: randomUUID(),
    name: file.name,
    mimeType: file.type,
    sizeBytes: file.size,
  };
  const cache = await openCache();
  await cache.put(getCacheKey(localFile), new Response(file));
  return localFile;
}

export async function readBlob(localFile) {
  const cache = await openCache();
  const response = await cache.match(getCacheKey(localFile));
  if (!response) {
    throw new Error(`No stored file has key=${getCacheKey(localFile)}`);
  }
  return response.blob();
}

export async function deleteBlob(localFile) {
  const cache = await openCache();
  await cache.delete(getCacheKey(localFile));
}

export async function deleteDirectory(directory) {
  const cache = await openCache();
  const requests = await cache.keys();
  const matchingRequests = requests.filter(({ url }) => new URL(url).pathname.startsWith(`/${directory}/`));
  await Promise.all(matchingRequests.map((request) => cache.delete(request)));
}
