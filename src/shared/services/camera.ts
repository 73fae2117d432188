import type {Ref} from 'react';

/** Sets the resolution. Every purpose but `photo` is a scan, which captures without a shutter sound. */
export type CameraPurpose = 'photo' | 'document' | 'windscreen' | 'receipt';

export interface CameraHandle {
  /** Resolves to the path of a temporary JPEG, which may carry an EXIF rotation. The caller removes it. */
  capturePhoto(): Promise<string>;
}

/** The view fills its parent, cropping like `resizeMode="cover"`, and focuses on a tap. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  purpose: CameraPurpose;
  isActive: boolean;
  isTorchOn: boolean;
  /** A factor, where 1 is the default lens. */
  zoom: number;
  onReady(): void;
  onError(error: Error): void;
}
