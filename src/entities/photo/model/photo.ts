import type {JobStatus} from '@/entities/job/model/status';
import {formatDateTime} from '@/shared/lib/londonTime';
import {getKeys} from '@/shared/lib/object';

export const MAX_PHOTOS_PER_JOB = 500;
export const MAX_CAPTION_LENGTH = 1000;

export const PHOTO_CATEGORY_LABELS = {
  vehicle: 'Vehicle',
  pickup: 'Pickup',
  dropoff: 'Drop-off',
  damage: 'Damage',
  other: 'Other',
};

export type PhotoCategory = keyof typeof PHOTO_CATEGORY_LABELS;

export interface Photo {
  id: string;
  jobId: string;
  category: PhotoCategory;
  caption: string;
  source: 'camera' | 'library';
  /** A FileStore path. */
  filePath: string;
  width: number;
  height: number;
  byteCount: number;
  /** Null for a library image without a capture time. */
  takenAt: number | null;
  createdAt: number;
  /** The walk-round shot or damage mark that the photo shows, if it is part of a handover record. */
  handoverSlot: string | null;
}

/** What the driver can change after a photo is stored. */
export type PhotoDetails = Pick<Photo, 'category' | 'caption'>;

interface PhotoGroup {
  category: PhotoCategory;
  photos: Photo[];
}

/** Once a job has started, the camera's next use is at the stop that the driver is heading for. */
export const DEFAULT_CATEGORY_BY_STATUS: Record<JobStatus, PhotoCategory> = {
  draft: 'vehicle',
  in_progress: 'pickup',
  collected: 'dropoff',
  delivered: 'dropoff',
  cancelled: 'other',
};

/** Returns the categories that have photos, in display order. */
export function groupPhotosByCategory(photos: readonly Photo[]): PhotoGroup[] {
  return getKeys(PHOTO_CATEGORY_LABELS)
    .map(category => ({
      category,
      photos: photos.filter(photo => photo.category === category),
    }))
    .filter(group => group.photos.length > 0);
}

/** A library image is always identified as one, because the app did not observe its capture time. */
export function describePhotoTime({source, takenAt, createdAt}: Photo): string {
  const time = formatDateTime(takenAt ?? createdAt);
  if (source === 'camera') {
    return time;
  }
  return `From library, ${takenAt === null ? 'added' : 'taken'} ${time}`;
}
