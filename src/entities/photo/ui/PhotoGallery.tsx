import type {ReactElement} from 'react';
import type {Photo} from '../model/photo';
import {PhotoTile} from './PhotoTile';
import {PhotoViewer, usePhotoViewer} from './PhotoViewer';
import {TileGrid} from './TileGrid';

const COLUMN_COUNT = 4;

/** A few thumbnails that open the viewer. Renders nothing when `photos` is empty. */
export function PhotoGallery({
  photos,
}: {
  photos: readonly Photo[];
}): ReactElement | null {
  const viewer = usePhotoViewer(photos);
  if (photos.length === 0) {
    return null;
  }
  return (
    <>
      <TileGrid columnCount={COLUMN_COUNT}>
        {photos.map(photo => (
          <PhotoTile key={photo.id} photo={photo} onPress={viewer.open} />
        ))}
      </TileGrid>
      <PhotoViewer viewer={viewer} />
    </>
  );
}
