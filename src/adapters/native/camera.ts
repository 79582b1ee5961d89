import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import type { Camera } from '../camera';

const MAX_SIDE_PIXELS = 1280;
const JPEG_QUALITY = 0.7;

// iOS changes the document directory's path on an app update, so only the file name is reused.
function getStoredFile(uri: string): File {
  return new File(Paths.document, Paths.basename(uri));
}

/** Writes a downscaled JPEG to the cache directory and returns its URI. */
async function resizePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // These dimensions include the EXIF rotation.
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

export const camera: Camera = {
  async takePhoto() {
    if (!(await requestCameraPermissionsAsync()).granted) return { status: 'denied' };
    const original = (await launchCameraAsync({ mediaTypes: 'images' })).assets?.[0];
    if (!original) return { status: 'cancelled' };

    const resizedUri = await resizePhoto(original.uri);
    const storedFile = getStoredFile(resizedUri);
    await new File(resizedUri).move(storedFile);
    new File(original.uri).delete();
    return { status: 'captured', uri: storedFile.uri };
  },
  async createUploadPart(uri) {
    const file = getStoredFile(uri);
    if (!file.exists) return null;
    // React Native's XMLHttpRequest streams a file part from `uri` and does not accept a Blob.
    return { uri: file.uri, name: file.name, type: 'image/jpeg' } as unknown as Blob;
  },
  async deletePhoto(uri) {
    const file = getStoredFile(uri);
    if (file.exists) file.delete();
  },
  async deleteAllPhotos() {
    const photos = Paths.document.list().filter(({ uri }) => uri.endsWith('.jpg'));
    photos.forEach((photo) => photo.delete());
  },
};
