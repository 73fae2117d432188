import {type ReactElement, useImperativeHandle, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type {CameraPurpose, CameraViewProps} from '@/shared/services/camera';

const RESOLUTION_NAMES: Record<CameraPurpose, keyof typeof CommonResolutions> =
  {
    photo: 'UHD_4_3',
    document: 'QHD_4_3',
    receipt: 'QHD_4_3',
    windscreen: 'FHD_4_3',
  };

export function DeviceCameraView({
  ref,
  purpose,
  isActive,
  isTorchOn,
  zoom,
  onReady,
  onError,
}: CameraViewProps): ReactElement {
  const device = useCameraDevice('back');
  const photoOutput = usePhotoOutput({
    // The default on iOS is HEIC.
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions[RESOLUTION_NAMES[purpose]],
  });
  const [isRunning, setIsRunning] = useState(false);
  const isPhoto = purpose === 'photo';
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
      onError={onError}
    />
  );
}
