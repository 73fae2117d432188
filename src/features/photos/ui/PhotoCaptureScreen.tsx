import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {Pressable} from '@/components/ui/Pressable';
import {Text} from '@/components/ui/Text';
import {type Photo, PHOTO_CATEGORY_LABELS} from '@/entities/photo/model/photo';
import {usePhotos} from '@/entities/photo/model/usePhotos';
import {PhotoCameraScreen} from '@/entities/photo/ui/PhotoCameraScreen';
import type {ScreenProps} from '@/shared/lib/navigation';
import {getKeys} from '@/shared/lib/object';
import {formatCount} from '@/shared/lib/text';
import {OverlayChip} from '@/shared/ui/camera/OverlayChip';
import {Thumbnail} from '@/shared/ui/Thumbnail';

const MAX_PICK_COUNT = 50;

export function PhotoCaptureScreen({
  route,
}: ScreenProps<'PhotoCapture'>): ReactElement {
  const {jobId} = route.params;
  const [category, setCategory] = useState(route.params.category);
  const {data: photos = []} = usePhotos(jobId);
  const latestPhoto = photos.at(-1);

  return (
    <PhotoCameraScreen
      title={latestPhoto ? formatCount(photos.length, 'Photo') : 'Add Photos'}
      target={{jobId, category, caption: '', handoverSlot: null}}
      maxPickCount={MAX_PICK_COUNT}
      accessory={latestPhoto && <CaptionButton photo={latestPhoto} />}
      onEnqueued={source => (source === 'library' ? 'close' : 'stay')}>
      <View
        role="radiogroup"
        aria-label="Category"
        className="-mx-1 flex-row flex-wrap justify-center gap-x-1">
        {getKeys(PHOTO_CATEGORY_LABELS).map(option => (
          <OverlayChip
            key={option}
            label={PHOTO_CATEGORY_LABELS[option]}
            isSelected={option === category}
            onPress={() => setCategory(option)}
          />
        ))}
      </View>
    </PhotoCameraScreen>
  );
}

function CaptionButton({photo}: {photo: Photo}): ReactElement {
  const navigation = useNavigation();
  return (
    <Pressable
      aria-label="Caption the latest photo"
      className="flex-row items-center gap-2 rounded-xl bg-overlay-raised p-1 pr-3"
      onPress={() => navigation.navigate('PhotoEditor', {photo})}>
      <Thumbnail filePath={photo.filePath} className="h-12 w-12" />
      <Text variant="label" color="on-overlay" maxFontSizeMultiplier={1.2}>
        Caption
      </Text>
    </Pressable>
  );
}
