import {useNavigation} from '@react-navigation/native';
import {type RefObject, useRef} from 'react';
import {v4 as createUuid} from 'uuid';
import type {CameraHandle} from '@/shared/services/camera';
import {useServices} from '@/shared/services/services';
import {type Action, showFailureToast, useAction} from '@/shared/ui/useAction';
import type {PhotoTarget} from './addPhoto';
import type {Photo} from './photo';
import {usePhotoQueue} from './photoQueue';

export interface PhotoCameraOptions {
  target: PhotoTarget;
  /** The most images that one visit to the library can add. */
  maxPickCount: number;
  /** Called after each capture or pick, before anything is stored. Returns what the screen does next. */
  onEnqueued(source: Photo['source']): 'stay' | 'close';
  onStoreFailed?(): void;
}

interface PhotoCamera {
  cameraRef: RefObject<CameraHandle | null>;
  capture: Action;
  pickFromLibrary: Action;
}

/** Neither action waits for storage, so the shutter is ready as soon as the camera is. */
export function usePhotoCamera({
  target,
  maxPickCount,
  onEnqueued,
  onStoreFailed,
}: PhotoCameraOptions): PhotoCamera {
  const navigation = useNavigation();
  const {enqueuePhoto} = usePhotoQueue();
  const {clock, filePicker} = useServices();
  const cameraRef = useRef<CameraHandle>(null);

  function enqueueImages(
    source: Photo['source'],
    paths: readonly string[],
  ): void {
    const createdAt = clock.now();
    for (const sourcePath of paths) {
      enqueuePhoto({
        ...target,
        id: createUuid(),
        source,
        sourcePath,
        createdAt,
      }).catch(error => {
        showFailureToast(error, 'The photo was not saved.');
        onStoreFailed?.();
      });
    }
    if (onEnqueued(source) === 'close' && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const capture = useAction(async () => {
    if (cameraRef.current) {
      enqueueImages('camera', [await cameraRef.current.capturePhoto()]);
    }
  }, 'The photo was not taken.');

  const pickFromLibrary = useAction(async () => {
    const images = await filePicker.pickImages(maxPickCount);
    if (images.length > 0) {
      enqueueImages(
        'library',
        images.map(image => image.path),
      );
    }
  }, 'No photos were added.');

  return {cameraRef, capture, pickFromLibrary};
}
