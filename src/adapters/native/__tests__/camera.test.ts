import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { camera } from '../camera';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

let fileCount = 0;

function createCacheFile() {
  const file = new File(Paths.cache, `photo-${++fileCount}.jpg`);
  file.create();
  return file;
}

function prepareCamera(size = { width: 4000, height: 3000 }) {
  const original = createCacheFile();
  const resize = jest.fn();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ uri: original.uri }] });
  ImageManipulator.manipulate.mockReturnValue({
    resize,
    renderAsync: async () => ({ ...size, saveAsync: async () => ({ uri: createCacheFile().uri }) }),
  });
  return { original, resize };
}

it.each([
  [{ width: 4000, height: 3000 }, [[{ width: 1280 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 1280 }]]],
  [{ width: 640, height: 480 }, []],
])('limits the longest side of %j to 1280 px', async (size, expectedCalls) => {
  const { resize } = prepareCamera(size);
  await camera.takePhoto();
  expect(resize.mock.calls).toEqual(expectedCalls);
});

it('deletes the full-size original', async () => {
  const { original } = prepareCamera();
  await camera.takePhoto();
  expect(original.exists).toBe(false);
});

it('reports a refused permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await camera.takePhoto()).toEqual({ status: 'denied' });
});

it('reports a closed camera', async () => {
  prepareCamera();
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await camera.takePhoto()).toEqual({ status: 'cancelled' });
});

it('finds the photo after the document directory has moved', async () => {
  prepareCamera();
  const { uri } = await camera.takePhoto();
  const part = await camera.createUploadPart(`file:///previous/${Paths.basename(uri)}`);
  expect(part).toMatchObject({ uri, type: 'image/jpeg' });
});

it('has no upload part for a deleted photo', async () => {
  prepareCamera();
  const { uri } = await camera.takePhoto();
  await camera.deletePhoto(uri);
  expect(await camera.createUploadPart(uri)).toBeNull();
});

it('deletes every photo and no other document', async () => {
  prepareCamera();
  await camera.takePhoto();
  const otherFile = new File(Paths.document, 'other.json');
  otherFile.create();
  await camera.deleteAllPhotos();
  expect(Paths.document.list().map(({ uri }) => uri)).toEqual([otherFile.uri]);
});
