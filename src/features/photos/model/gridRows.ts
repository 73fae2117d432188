import {
  groupPhotosByCategory,
  type Photo,
  PHOTO_CATEGORY_LABELS,
} from '@/entities/photo/model/photo';
import {chunkArray} from '@/shared/lib/array';

export const GRID_COLUMN_COUNT = 3;

export interface GridRow {
  key: string;
  /** Null except on the first row of a category. */
  heading: {title: string; photoCount: number} | null;
  photos: Photo[];
}

export function listGridRows(photos: readonly Photo[]): GridRow[] {
  return groupPhotosByCategory(photos).flatMap(group => {
    const heading = {
      title: PHOTO_CATEGORY_LABELS[group.category],
      photoCount: group.photos.length,
    };
    return chunkArray(group.photos, GRID_COLUMN_COUNT).map(
      (rowPhotos, rowIndex) => ({
        key: `${group.category}-${rowIndex}`,
        heading: rowIndex === 0 ? heading : null,
        photos: rowPhotos,
      }),
    );
  });
}
