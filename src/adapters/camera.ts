export type PhotoResult =
  { status: 'captured'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface Camera {
  /**
   * Asks for permission, opens the camera, and saves a JPEG (longest side 1280 px, quality 0.7)
   * in a directory that the system does not purge. `uri` can be displayed as an image.
   */
  takePhoto(): Promise<PhotoResult>;
  /** The value to append to a `FormData`, or null if the file no longer exists. */
  createUploadPart(uri: string): Promise<Blob | null>;
  /** Succeeds if the file no longer exists. */
  deletePhoto(uri: string): Promise<void>;
  /** Includes the photo of a form that was open when the process ended. */
  deleteAllPhotos(): Promise<void>;
}
