import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type {CameraViewProps} from '@/shared/services/camera';
import {getCameraImageUrl, useCameraSource} from '../cameraSource';
import type {BrowserFileSystem} from './browserFileSystem';

interface BrowserCameraViewProps extends CameraViewProps {
  fileSystem: BrowserFileSystem;
}

/** Shows the webcam or the image that the preview panel selects. */
export function BrowserCameraView({
  ref,
  fileSystem,
  purpose,
  isActive,
  isTorchOn,
  zoom,
  onReady,
  onError,
}: BrowserCameraViewProps): ReactElement | null {
  const source = useCameraSource();
  const imageRef = useRef<HTMLImageElement>(null);
  const videoRef = useRef<HTMLVideoElement>(null);
  const [imageUrl, setImageUrl] = useState<string>();
  const reportError = useEffectEvent(onError);
  const isWebcam = source.type === 'webcam';

  useEffect(() => {
    getCameraImageUrl(source, purpose).then(setImageUrl, reportError);
  }, [source, purpose]);

  useEffect(() => {
    const video = videoRef.current;
    return video ? startWebcam(video, reportError) : undefined;
  }, [isActive, isWebcam]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      await imageRef.current?.decode();
      const element = videoRef.current ?? imageRef.current;
      if (!element) {
        throw new Error('capturePhoto was called while isActive is false');
      }
      const jpeg = await captureJpeg(element, zoom);
      return fileSystem.writeTemporaryBlob(jpeg, 'capture.jpg');
    },
  }));

  if (!isActive) {
    return null;
  }
  const style: CSSProperties = {
    width: '100%',
    height: '100%',
    objectFit: 'cover',
    transform: `scale(${zoom})`,
    filter: isTorchOn ? 'brightness(1.2)' : undefined,
  };

  return (
    <div
      data-testid="camera"
      style={{position: 'absolute', inset: 0, overflow: 'hidden'}}>
      {isWebcam ? (
        <video
          ref={videoRef}
          style={style}
          autoPlay
          muted
          playsInline
          onPlaying={onReady}
        />
      ) : (
        <img
          ref={imageRef}
          style={style}
          src={imageUrl}
          alt=""
          onLoad={onReady}
        />
      )}
    </div>
  );
}

/** Returns a function that stops the webcam. */
function startWebcam(
  video: HTMLVideoElement,
  onError: (error: Error) => void,
): () => void {
  const streamPromise = navigator.mediaDevices
    .getUserMedia({video: {facingMode: 'environment', width: 1920}})
    .then(stream => {
      video.srcObject = stream;
      return stream;
    }, onError);
  return () => {
    streamPromise.then(stream =>
      stream?.getTracks().forEach(track => track.stop()),
    );
  };
}

async function captureJpeg(
  element: HTMLImageElement | HTMLVideoElement,
  zoom: number,
): Promise<Blob> {
  const bitmap = await createImageBitmap(element);
  const canvas = new OffscreenCanvas(bitmap.width / zoom, bitmap.height / zoom);
  canvas
    .getContext('2d')
    ?.drawImage(
      bitmap,
      (canvas.width - bitmap.width) / 2,
      (canvas.height - bitmap.height) / 2,
    );
  bitmap.close();
  return canvas.convertToBlob({type: 'image/jpeg', quality: 1});
}
