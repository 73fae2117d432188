import type {Ref} from 'react';

export interface CameraHandle {
  /** Resolves to the path of a temporary JPEG, which may carry an EXIF rotation. The caller removes it. */
  capturePhoto(): Promise<string>;
}

/** The view fills its parent, cropping like `resizeMode="cover"`, and focuses on a tap. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  /** `scan` captures silently at a lower resolution. */
  purpose: 'scan' | 'photo';
  isActive: boolean;
  isTorchOn: boolean;
  /** A factor, where 1 is the default lens. */
  zoom: number;
  onReady(): void;
  onError(error: Error): void;
}
