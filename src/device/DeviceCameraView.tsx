import {type ReactElement, useImperativeHandle, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type {CameraViewProps} from '@/shared/services/camera';

/** CameraX cancels a zoom or torch change that is superseded or interrupted. The camera still works. */
function isCancellation(error: Error): boolean {
  return error.message.includes('OperationCanceledException');
}

export function DeviceCameraView({
  ref,
  purpose,
  isActive,
  isTorchOn,
  zoom,
  onReady,
  onError,
}: CameraViewProps): ReactElement {
  const isPhoto = purpose === 'photo';
  const device = useCameraDevice('back');
  const photoOutput = usePhotoOutput({
    // The default on iOS is HEIC.
    containerFormat: 'jpeg',
    // All scan modes share one resolution, because a change reconfigures the session under the scan.
    targetResolution: isPhoto
      ? CommonResolutions.UHD_4_3
      : CommonResolutions.QHD_4_3,
  });
  const [isRunning, setIsRunning] = useState(false);
  // CameraX rejects zoom and torch changes while the session is stopped.
  const runningDevice = isActive && isRunning ? device : undefined;
  const torchMode = isTorchOn ? 'on' : 'off';

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const {filePath} = await photoOutput.capturePhotoToFile(
          {flashMode: 'off', enableShutterSound: isPhoto},
          {},
        );
        return filePath;
      },
    }),
    [photoOutput, isPhoto],
  );

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      // A position and not `device`, so that a phone without a back camera reports to `onError`.
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      resizeMode="cover"
      // The device orientation is arbitrary while the phone is held flat above a page.
      orientationSource={isPhoto ? 'device' : 'interface'}
      enableNativeTapToFocusGesture
      zoom={runningDevice && Math.min(zoom, runningDevice.maxZoom)}
      torchMode={runningDevice?.hasTorch ? torchMode : undefined}
      onStarted={() => {
        setIsRunning(true);
        onReady();
      }}
      onStopped={() => setIsRunning(false)}
      onError={error => {
        if (!isCancellation(error)) {
          onError(error);
        }
      }}
    />
  );
}
