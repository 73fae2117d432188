import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {StoredImageViewer} from '@/shared/ui/StoredImageViewer';
import {
  describePhotoTime,
  type Photo,
  PHOTO_CATEGORY_LABELS,
} from '../model/photo';

const MAX_CAPTION_LINES = 4;

/** A snapshot, so that a photo stored in the background does not move the pager. */
interface ViewedPhotos {
  photos: readonly Photo[];
  initialIndex: number;
}

interface PhotoViewerState {
  viewed: ViewedPhotos | null;
  open(photo: Photo): void;
  close(): void;
}

export function usePhotoViewer(photos: readonly Photo[]): PhotoViewerState {
  const [viewed, setViewed] = useState<ViewedPhotos | null>(null);
  return {
    viewed,
    open: photo =>
      setViewed({
        photos,
        initialIndex: photos.findIndex(({id}) => id === photo.id),
      }),
    close: () => setViewed(null),
  };
}

export function PhotoViewer({
  viewer: {viewed, close},
}: {
  viewer: PhotoViewerState;
}): ReactElement | null {
  const navigation = useNavigation();
  if (!viewed) {
    return null;
  }

  function openEditor(photo: Photo): void {
    close();
    navigation.navigate('PhotoEditor', {photo});
  }

  return (
    <StoredImageViewer
      images={viewed.photos.map((photo, index) => ({
        filePath: photo.filePath,
        title: `${PHOTO_CATEGORY_LABELS[photo.category]} · ${index + 1} of ${viewed.photos.length}`,
        footer: <PhotoFooter photo={photo} onEdit={() => openEditor(photo)} />,
      }))}
      initialIndex={viewed.initialIndex}
      onClose={close}
    />
  );
}

interface PhotoFooterProps {
  photo: Photo;
  onEdit(): void;
}

function PhotoFooter({photo, onEdit}: PhotoFooterProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 p-4">
      <View className="flex-1 gap-0.5">
        {photo.caption !== '' && (
          <Text
            variant="item"
            color="on-overlay"
            numberOfLines={MAX_CAPTION_LINES}>
            {photo.caption}
          </Text>
        )}
        <Text variant="caption" color="on-overlay">
          {describePhotoTime(photo)}
        </Text>
      </View>
      <Button
        variant="tinted"
        icon={Pencil}
        label="Edit"
        accessibilityLabel="Edit photo"
        onPress={onEdit}
      />
    </View>
  );
}
