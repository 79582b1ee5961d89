import type { Camera, PhotoResult } from '@/adapters/camera';

import { createFakeState, type FakeEnvironment, type FakeState } from './fakeState';
import { drawHikerPicture } from './hikerPicture';

interface CameraState {
  nextStatus: PhotoResult['status'];
  /** Photos taken and not deleted. They are identical, so a count stands in for their files. */
  fileCount: number;
}

export type FakeCamera = Camera & FakeState<CameraState>;

const DATA_URI_PREFIX = 'data:image/png;base64,';

export function createFakeCamera(environment: FakeEnvironment): FakeCamera {
  const initialState: CameraState = { nextStatus: 'captured', fileCount: 0 };
  const fake = createFakeState(environment, 'camera', initialState, ['fileCount']);
  const { state, setState } = fake;
  return {
    ...fake,
    async takePhoto() {
      if (state.nextStatus !== 'captured') return { status: state.nextStatus };
      setState({ fileCount: state.fileCount + 1 });
      const characters = drawHikerPicture().map((byte) => String.fromCharCode(byte));
      return { status: 'captured', uri: DATA_URI_PREFIX + btoa(characters.join('')) };
    },
    async createUploadPart(uri) {
      if (state.fileCount === 0) return null;
      const characters = atob(uri.slice(DATA_URI_PREFIX.length));
      const bytes = Uint8Array.from(characters, (character) => character.charCodeAt(0));
      return new Blob([bytes], { type: 'image/png' });
    },
    deletePhoto: async () => setState({ fileCount: Math.max(0, state.fileCount - 1) }),
    deleteAllPhotos: async () => setState({ fileCount: 0 }),
  };
}
