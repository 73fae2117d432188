import type {ImageSize} from '@/shared/services/imageProcessor';

export function getLongEdge({width, height}: ImageSize): number {
  return Math.max(width, height);
}

/** Scales `size` down, keeping its aspect ratio, until neither edge exceeds `maxLongEdge`. */
export function fitLongEdge(size: ImageSize, maxLongEdge: number): ImageSize {
  const scale = Math.min(1, maxLongEdge / getLongEdge(size));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}
