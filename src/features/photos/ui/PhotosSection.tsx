import {useNavigation} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import {Icon} from '@/components/ui/Icon';
import {Pressable} from '@/components/ui/Pressable';
import {Text} from '@/components/ui/Text';
import type {Job} from '@/entities/job/model/job';
import {
  groupPhotosByCategory,
  type Photo,
  PHOTO_CATEGORY_LABELS,
} from '@/entities/photo/model/photo';
import {usePhotos} from '@/entities/photo/model/usePhotos';
import {CameraTile} from '@/entities/photo/ui/CameraTile';
import {PendingPhotosStatus} from '@/entities/photo/ui/PendingPhotosStatus';
import {PhotoTile} from '@/entities/photo/ui/PhotoTile';
import {PhotoViewer, usePhotoViewer} from '@/entities/photo/ui/PhotoViewer';
import {TileGrid} from '@/entities/photo/ui/TileGrid';
import {formatCount} from '@/shared/lib/text';
import {QueryView} from '@/shared/ui/QueryView';
import {Section} from '@/shared/ui/Section';
import {useOpenCamera} from '../model/useOpenCamera';

const PREVIEW_COUNT = 3;
/** More category counts than this do not fit beside the title. */
const MAX_SUMMARY_CATEGORIES = 2;

/** The newest photos, a camera button, and a summary that opens all of them. */
export function PhotosSection({job}: {job: Job}): ReactElement {
  const photosQuery = usePhotos(job.id);
  const viewer = usePhotoViewer(photosQuery.data ?? []);
  const openCamera = useOpenCamera(job);

  return (
    <QueryView query={photosQuery}>
      {photos => (
        <Section
          title="Photos"
          accessory={
            <PendingPhotosStatus jobId={job.id}>
              {photos.length > 0 && (
                <AllPhotosButton job={job} photos={photos} />
              )}
            </PendingPhotosStatus>
          }>
          {photos.length === 0 ? (
            <Button
              variant="tinted"
              icon={Camera}
              label="Add photos"
              onPress={openCamera}
            />
          ) : (
            <TileGrid columnCount={PREVIEW_COUNT + 1}>
              {photos.slice(-PREVIEW_COUNT).map(photo => (
                <PhotoTile key={photo.id} photo={photo} onPress={viewer.open} />
              ))}
              <CameraTile label="Add photos" onPress={openCamera} />
            </TileGrid>
          )}
          <PhotoViewer viewer={viewer} />
        </Section>
      )}
    </QueryView>
  );
}

interface AllPhotosButtonProps {
  job: Job;
  photos: readonly Photo[];
}

function AllPhotosButton({job, photos}: AllPhotosButtonProps): ReactElement {
  const navigation = useNavigation();
  const summary = summarizePhotos(photos);
  return (
    <Pressable
      aria-label={`See all: ${summary}`}
      className="min-h-12 max-w-full flex-row items-center"
      onPress={() => navigation.navigate('PhotoGrid', {job})}>
      <Text variant="label" color="primary" className="shrink">
        {summary}
      </Text>
      <Icon as={ChevronRight} color="primary" size={18} />
    </Pressable>
  );
}

function summarizePhotos(photos: readonly Photo[]): string {
  const groups = groupPhotosByCategory(photos);
  if (groups.length > MAX_SUMMARY_CATEGORIES) {
    return formatCount(photos.length, 'photo');
  }
  return groups
    .map(
      group =>
        `${PHOTO_CATEGORY_LABELS[group.category]} ${group.photos.length}`,
    )
    .join(' · ');
}
