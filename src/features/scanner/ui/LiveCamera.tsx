import {type ReactElement, useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import {useIsScreenActive} from '@/shared/lib/useIsScreenActive';
import type {CameraHandle} from '@/shared/services/camera';
import {useServices} from '@/shared/services/services';
import {ZoomChip} from '@/shared/ui/camera/ZoomChip';
import type {Scanner} from '../model/useScanner';
import {Outlines} from './Outlines';

interface LiveCameraProps {
  scanner: Scanner;
  isTorchOn: boolean;
  /** Stops scanning, but not the preview. */
  isPaused: boolean;
}

/** Feeds the scanner's session with frames while the screen is active. */
export function LiveCamera({
  scanner: {session, mode, results, reportFailure},
  isTorchOn,
  isPaused,
}: LiveCameraProps): ReactElement {
  const {CameraView} = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const isActive = useIsScreenActive();
  const [isReady, setIsReady] = useState(false);
  const [zoom, setZoom] = useState(1);

  if (isReady && !isActive) {
    setIsReady(false);
  }

  useEffect(() => {
    const camera = cameraRef.current;
    if (!camera || !isReady || isPaused) {
      return undefined;
    }
    const controller = new AbortController();
    session.scanCamera(camera, controller.signal).catch(reportFailure);
    return () => controller.abort();
  }, [session, isReady, isPaused, reportFailure]);

  return (
    <>
      <CameraView
        ref={cameraRef}
        purpose={mode}
        isActive={isActive}
        isTorchOn={isTorchOn}
        zoom={zoom}
        onReady={() => setIsReady(true)}
        onError={reportFailure}
      />
      <Outlines frame={results.lastFrame} resizeMode="cover" />
      <View className="absolute bottom-7 right-3">
        <ZoomChip zoom={zoom} onChange={setZoom} />
      </View>
    </>
  );
}
