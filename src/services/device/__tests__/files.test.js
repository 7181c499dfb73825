import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import * as Sharing from 'expo-sharing';

import { documentPicker } from '../documentPicker';
import { files } from '../files';
import { imagePicker } from '../imagePicker';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-sharing');

const EXPORT_FILE = { fileName: 'timesheets.csv', mimeType: 'text/csv', text: '\uFEFFZoë' };

const getSharedFile = () => new File(Sharing.shareAsync.mock.lastCall[0]);

async function resolveUploadedFile(localFile) {
  const { uri } = await files.createUploadPart(localFile);
  return new File(uri);
}

function buildPickerResult(fileName, assetFields) {
  const file = new File(Paths.cache, fileName);
  file.write('content');
  return { canceled: false, assets: [{ uri: file.uri, ...assetFields }] };
}

async function choosePhoto() {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(buildPickerResult('picked.jpg'));
  const { photos } = await imagePicker.choosePhotos({ limit: 3 });
  return photos[0];
}

beforeEach(() => {
  jest.useFakeTimers();
  Sharing.shareAsync.mockResolvedValue();
});

describe('shareTextFile', () => {
  test('shares a file with the given name', async () => {
    await files.shareTextFile(EXPORT_FILE);

    expect(getSharedFile().name).toBe('timesheets.csv');
  });

  test('writes UTF-8 with the one BOM that the text has', async () => {
    await files.shareTextFile(EXPORT_FILE);

    expect([...(await getSharedFile().bytes())]).toEqual([0xef, 0xbb, 0xbf, 0x5a, 0x6f, 0xc3, 0xab]);
  });

  test('keeps the file for the receiving app after the share sheet closes', async () => {
    await files.shareTextFile(EXPORT_FILE);
    jest.advanceTimersByTime(9 * 60_000);

    expect(getSharedFile().exists).toBe(true);
  });

  test('deletes the file after 10 minutes', async () => {
    await files.shareTextFile(EXPORT_FILE);
    jest.advanceTimersByTime(10 * 60_000);

    expect(getSharedFile().exists).toBe(false);
  });

  test('does not delete a later export with the same name early', async () => {
    await files.shareTextFile(EXPORT_FILE);
    jest.advanceTimersByTime(9 * 60_000);
    await files.shareTextFile(EXPORT_FILE);
    jest.advanceTimersByTime(2 * 60_000);

    expect(getSharedFile().exists).toBe(true);
  });

  test('deletes the file after sharing fails', async () => {
    Sharing.shareAsync.mockRejectedValue(new Error('Another share request is being processed'));

    await expect(files.shareTextFile(EXPORT_FILE)).rejects.toThrow('Another share request');
    jest.advanceTimersByTime(10 * 60_000);

    expect(getSharedFile().exists).toBe(false);
  });
});

describe('deleteTemporaryFiles', () => {
  test('deletes a shared export', async () => {
    await files.shareTextFile(EXPORT_FILE);

    await files.deleteTemporaryFiles();

    expect(getSharedFile().exists).toBe(false);
  });

  test('keeps a draft photo', async () => {
    const photo = await choosePhoto();

    await files.deleteTemporaryFiles();

    expect((await resolveUploadedFile(photo)).textSync()).toBe('content');
  });
});

describe('getRemoteImageSource', () => {
  const REQUEST = { uri: 'https://rosella.test/photos/1', headers: { Authorization: 'Bearer token-1' } };

  test('downloads the image with the given headers', async () => {
    const downloadFile = jest.spyOn(File, 'downloadFileAsync');

    await files.getRemoteImageSource(REQUEST);

    expect(downloadFile).toHaveBeenLastCalledWith(REQUEST.uri, expect.any(File), {
      headers: REQUEST.headers,
    });
  });

  test('returns a file that deleteTemporaryFiles removes', async () => {
    const { uri } = await files.getRemoteImageSource(REQUEST);
    expect(new File(uri).exists).toBe(true);

    await files.deleteTemporaryFiles();

    expect(new File(uri).exists).toBe(false);
  });
});

describe('imagePicker', () => {
  test('stores a photo where the system does not clear it', async () => {
    const persistedPhoto = JSON.parse(JSON.stringify(await choosePhoto()));

    const { uri } = await files.getLocalImageSource(persistedPhoto);

    expect(uri).toMatch(/^file:\/\/\/mock\/document\/drafts\/[\w-]+\.jpg$/);
  });

  test("leaves no copy in the picker's cache", async () => {
    await choosePhoto();

    expect(new File(Paths.cache, 'picked.jpg').exists).toBe(false);
  });

  test('stores a photo that deleteLocalFile removes', async () => {
    const photo = await choosePhoto();

    await files.deleteLocalFile(photo);

    expect((await resolveUploadedFile(photo)).exists).toBe(false);
  });

  test('asks for HEIC photos to be converted', async () => {
    await choosePhoto();

    expect(ImagePicker.launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
      preferredAssetRepresentationMode: 'compatible',
      quality: 0.7,
    });
  });

  test('reports a cancelled choice', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await imagePicker.choosePhotos({ limit: 3 })).toEqual({ status: 'cancelled', photos: [] });
  });

  test('returns a photo from the camera', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
    ImagePicker.launchCameraAsync.mockResolvedValue(buildPickerResult('camera.jpg'));

    expect(await imagePicker.takePhoto()).toMatchObject({
      status: 'picked',
      photos: [{ name: 'camera.jpg', sizeBytes: 7 }],
    });
  });

  test.each([
    ['denied', true],
    ['blocked', false],
  ])('reports %s camera permission', async (expectedStatus, canAskAgain) => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
      status: 'denied',
      granted: false,
      canAskAgain,
    });

    expect(await imagePicker.takePhoto()).toEqual({ status: expectedStatus, photos: [] });
  });
});

describe('documentPicker', () => {
  test('gives a document of unknown type a complete upload part', async () => {
    DocumentPicker.getDocumentAsync.mockResolvedValue(
      buildPickerResult('3f2a.csv', { name: 'Staff #2.csv' }),
    );

    const document = await documentPicker.chooseDocument({ mimeTypes: ['text/csv'] });

    expect(await files.createUploadPart(document)).toEqual({
      uri: expect.stringMatching(/^file:\/\/\/mock\/cache\/temporary\/[\w-]+\.csv$/),
      name: 'Staff #2.csv',
      type: 'application/octet-stream',
    });
  });

  test('returns null when cancelled', async () => {
    DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await documentPicker.chooseDocument({ mimeTypes: ['text/csv'] })).toBeNull();
  });
});
