import type {GridLayoutName} from '@/shared/pdf/blocks/imageGrid';
import type {ImageSettings} from '@/shared/pdf/document';
import {COMPACT_IMAGE_SETTINGS} from '@/shared/pdf/limits';

const SMALL_IMAGE_SETTINGS: ImageSettings = {maxLongEdge: 640, quality: 60};

export type PhotoOptionName = 'large' | 'small' | 'none';

interface PhotoOption {
  label: string;
  description: string;
  /** Null prints no images. */
  layout: GridLayoutName | null;
  imageSettings: ImageSettings;
}

/** Largest first. */
export const PHOTO_OPTIONS: Record<PhotoOptionName, PhotoOption> = {
  large: {
    label: 'Large photos',
    description: `${COMPACT_IMAGE_SETTINGS.maxLongEdge} px, good for zooming in`,
    layout: 'largePhotos',
    imageSettings: COMPACT_IMAGE_SETTINGS,
  },
  small: {
    label: 'Small photos',
    description: `${SMALL_IMAGE_SETTINGS.maxLongEdge} px, on fewer pages`,
    layout: 'smallPhotos',
    imageSettings: SMALL_IMAGE_SETTINGS,
  },
  none: {
    label: 'No photos',
    description: 'Details, totals and captions only',
    layout: null,
    imageSettings: SMALL_IMAGE_SETTINGS,
  },
};
