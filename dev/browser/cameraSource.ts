import {create} from 'zustand';
import type {CameraPurpose} from '@/shared/services/camera';
import {prefetchAsset} from './services/prefetchAsset';

/** What the preview's camera sees. `automatic` is a sample that suits the camera's purpose. */
export type CameraSource =
  {type: 'automatic'} | {type: 'webcam'} | {type: 'image'; fileName: string};

const AUTOMATIC_SAMPLES: Record<CameraPurpose, string> = {
  photo: 'plate-dealer-print.jpg',
  document: 'job-sheet-J1001.jpg',
  windscreen: 'windscreen-auction-label.jpg',
  receipt: 'receipt-total-12-40.jpg',
};

const sampleUrlsByPath = import.meta.glob<string>(
  '../sampleData/images/*.jpg',
  {eager: true, query: '?url', import: 'default'},
);

const imageUrlsByFileName = new Map(
  Object.entries(sampleUrlsByPath).map(([path, url]) => [
    path.replace(/.*\//, ''),
    prefetchAsset(url),
  ]),
);

export const useCameraSource = create<CameraSource>(() => ({
  type: 'automatic',
}));

export function setCameraSource(source: CameraSource): void {
  useCameraSource.setState(source, true);
}

export function addCameraImage(file: File): void {
  imageUrlsByFileName.set(
    file.name,
    Promise.resolve(URL.createObjectURL(file)),
  );
}

export function listCameraImages(): string[] {
  return [...imageUrlsByFileName.keys()];
}

export async function getCameraImageUrl(
  source: CameraSource,
  purpose: CameraPurpose,
): Promise<string> {
  const fileName =
    source.type === 'image' ? source.fileName : AUTOMATIC_SAMPLES[purpose];
  const url = imageUrlsByFileName.get(fileName);
  if (!url) {
    throw new Error(`Unknown camera image: ${fileName}`);
  }
  return url;
}
