import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {Keyboard, View} from 'react-native';
import {useCameraPermission} from '@/shared/lib/useCameraPermission';
import {useIsScreenActive} from '@/shared/lib/useIsScreenActive';
import {useServices} from '@/shared/services/services';
import {CameraDenied} from '@/shared/ui/camera/CameraDenied';
import {TorchButton} from '@/shared/ui/camera/TorchButton';
import {ZoomChip} from '@/shared/ui/camera/ZoomChip';
import {Notice} from '@/shared/ui/Notice';
import {Screen} from '@/shared/ui/Screen';
import {type PhotoCameraOptions, usePhotoCamera} from '../model/usePhotoCamera';
import {PendingPhotosStatus} from './PendingPhotosStatus';
import {ShutterBar} from './ShutterBar';

interface PhotoCameraScreenProps extends PhotoCameraOptions {
  title: string;
  /** Rendered over the bottom left of the camera's image. */
  accessory?: ReactNode;
  /** Rendered above the shutter. */
  children: ReactNode;
}

/** A camera that files every photo under `target`. */
export function PhotoCameraScreen({
  title,
  accessory,
  children,
  ...options
}: PhotoCameraScreenProps): ReactElement {
  const {CameraView} = useServices();
  const permission = useCameraPermission();
  const isActive = useIsScreenActive();
  const {cameraRef, capture, pickFromLibrary} = usePhotoCamera(options);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>(
    'starting',
  );
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoom, setZoom] = useState(1);

  useEffect(() => Keyboard.dismiss(), []);

  // The camera stops while the screen is covered, and reports when it is ready again.
  if (status === 'ready' && !isActive) {
    setStatus('starting');
  }

  if (permission.status === 'denied') {
    return (
      <Screen title={title} dismissButton="close" isOverlay>
        <View className="px-2 pb-2">{children}</View>
        <CameraDenied
          message="Allow the camera in Settings to take photos, or pick them from your library."
          onOpenSettings={permission.openSettings}
          onPickImage={pickFromLibrary.run}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      dismissButton="close"
      isOverlay
      headerActions={<TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}>
      <View className="flex-1 justify-center overflow-hidden">
        {permission.status === 'granted' && status !== 'failed' && (
          <CameraView
            ref={cameraRef}
            purpose="photo"
            isActive={isActive}
            isTorchOn={isTorchOn}
            zoom={zoom}
            onReady={() => setStatus('ready')}
            onError={() => setStatus('failed')}
          />
        )}
        {status === 'failed' && (
          <View className="p-4">
            <Notice
              tone="danger"
              title="The camera is not working"
              message="Close any other app that is using it."
              action={{
                label: 'Try again',
                onPress: () => setStatus('starting'),
              }}
            />
          </View>
        )}
        <View className="absolute left-3 top-3">
          <PendingPhotosStatus jobId={options.target.jobId} />
        </View>
        <View className="absolute bottom-3 left-3">{accessory}</View>
        <View className="absolute bottom-2 right-3">
          <ZoomChip zoom={zoom} onChange={setZoom} />
        </View>
      </View>
      <View className="px-2 pt-2">{children}</View>
      <ShutterBar
        isCameraReady={status === 'ready'}
        capture={capture}
        onPickFromLibrary={pickFromLibrary.run}
      />
    </Screen>
  );
}
