import type {ReactElement} from 'react';
import {Pressable} from '@/components/ui/Pressable';
import {joinNonEmpty} from '@/shared/lib/text';
import {Thumbnail} from '@/shared/ui/Thumbnail';
import {
  describePhotoTime,
  type Photo,
  PHOTO_CATEGORY_LABELS,
} from '../model/photo';

interface PhotoTileProps {
  photo: Photo;
  onPress(photo: Photo): void;
}

/** A square thumbnail that fills its parent's width. */
export function PhotoTile({photo, onPress}: PhotoTileProps): ReactElement {
  const label = joinNonEmpty(
    [
      `${PHOTO_CATEGORY_LABELS[photo.category]} photo`,
      photo.caption,
      describePhotoTime(photo),
    ],
    ', ',
  );
  return (
    <Pressable aria-label={label} onPress={() => onPress(photo)}>
      <Thumbnail filePath={photo.filePath} className="aspect-square w-full" />
    </Pressable>
  );
}
