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
}
