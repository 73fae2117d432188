import {describeLegRoute, LEG_MODE_LABELS} from '@/entities/leg/model/leg';
import {
  describePhotoTime,
  groupPhotosByCategory,
  type Photo,
  PHOTO_CATEGORY_LABELS,
} from '@/entities/photo/model/photo';
import type {FileStore} from '@/shared/files/fileStore';
import {formatPence} from '@/shared/lib/money';
import {formatDate} from '@/shared/lib/plainDate';
import {formatCount} from '@/shared/lib/text';
import {
  buildImageGrid,
  type GridItem,
  type GridLayoutName,
} from '@/shared/pdf/blocks/imageGrid';
import type {Section} from '@/shared/pdf/blocks/sections';
import {buildParagraph} from '@/shared/pdf/blocks/text';
import type {Block} from '@/shared/pdf/document';
import type {JobRecord} from './jobRecord';

/** The receipts, then the photos by category. A null `photoLayout` prints captions without images. */
export function buildImageSections(
  record: JobRecord,
  fileStore: FileStore,
  photoLayout: GridLayoutName | null,
): Section[] {
  const receipts = listReceiptItems(record, fileStore);
  const photoSections = groupPhotosByCategory(record.photos).map(
    ({category, photos}) => {
      const label = PHOTO_CATEGORY_LABELS[category];
      const items = photos.map((photo, index) => ({
        image: {
          path: fileStore.getAbsolutePath(photo.filePath),
          name: `${label} photo ${index + 1} of job ${record.job.jobNumber}`,
        },
        caption: photo.caption,
        detail: `${getPhotoReference(photos, photo)} · ${describePhotoTime(photo)}`,
      }));
      return {
        title: `${label} photos`,
        blocks: buildItemBlocks(items, photoLayout),
      };
    },
  );

  return [
    {
      title: 'Receipts',
      blocks: buildItemBlocks(receipts, photoLayout && 'receipts'),
    },
    ...photoSections,
  ];
}

/** Formats as `Damage 2`: the photo's position among the `photos` of its category. */
export function getPhotoReference(
  photos: readonly Photo[],
  photo: Photo,
): string {
  const index = photos
    .filter(({category}) => category === photo.category)
    .indexOf(photo);
  return `${PHOTO_CATEGORY_LABELS[photo.category]} ${index + 1}`;
}

function listReceiptItems(
  {job, legs}: JobRecord,
  fileStore: FileStore,
): GridItem[] {
  return legs.flatMap((leg, index) =>
    leg.receiptPath === null
      ? []
      : {
          image: {
            path: fileStore.getAbsolutePath(leg.receiptPath),
            name: `Receipt for leg ${index + 1} of job ${job.jobNumber}`,
          },
          caption: describeLegRoute(leg),
          detail: `${formatPence(leg.costPence)} · ${LEG_MODE_LABELS[leg.mode]} · ${formatDate(leg.date)}`,
        },
  );
}

function buildItemBlocks(
  items: readonly GridItem[],
  layoutName: GridLayoutName | null,
): Block[] {
  if (items.length === 0) {
    return [];
  }
  if (layoutName) {
    return buildImageGrid(items, layoutName);
  }
  const captions = items.map(item => item.caption).filter(Boolean);
  return [
    ...buildParagraph(
      `${formatCount(items.length, 'photo')} not included in this PDF`,
      'label',
    ),
    ...buildParagraph(captions.join('\n')),
  ];
}
