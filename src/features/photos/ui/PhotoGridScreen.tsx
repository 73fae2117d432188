import {FlashList} from '@shopify/flash-list';
import Camera from 'lucide-react-native/icons/camera';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Text} from '@/components/ui/Text';
import type {Photo} from '@/entities/photo/model/photo';
import {usePhotos} from '@/entities/photo/model/usePhotos';
import {PhotoTile} from '@/entities/photo/ui/PhotoTile';
import {PhotoViewer, usePhotoViewer} from '@/entities/photo/ui/PhotoViewer';
import {TileGrid} from '@/entities/photo/ui/TileGrid';
import type {ScreenProps} from '@/shared/lib/navigation';
import {CARD_LIST_PROPS} from '@/shared/ui/cardListProps';
import {EmptyState} from '@/shared/ui/EmptyState';
import {FloatingButton} from '@/shared/ui/FloatingButton';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {GRID_COLUMN_COUNT, type GridRow, listGridRows} from '../model/gridRows';
import {useOpenCamera} from '../model/useOpenCamera';

export function PhotoGridScreen({
  route,
}: ScreenProps<'PhotoGrid'>): ReactElement {
  const {job} = route.params;
  const photosQuery = usePhotos(job.id);
  const openCamera = useOpenCamera(job);
  const insets = useSafeAreaInsets();

  return (
    <Screen title={`${job.jobNumber} Photos`} dismissButton="back">
      <View className="flex-1" style={{marginBottom: insets.bottom}}>
        <QueryView query={photosQuery}>
          {photos => <PhotoGrid rows={listGridRows(photos)} />}
        </QueryView>
        <FloatingButton label="Add photos" onPress={openCamera} />
      </View>
    </Screen>
  );
}

function PhotoGrid({rows}: {rows: readonly GridRow[]}): ReactElement {
  const viewer = usePhotoViewer(rows.flatMap(row => row.photos));
  if (rows.length === 0) {
    return (
      <EmptyState
        icon={Camera}
        title="No photos yet"
        message="Take some, or pick them from your library."
      />
    );
  }
  return (
    <>
      <FlashList
        {...CARD_LIST_PROPS}
        data={rows}
        keyExtractor={row => row.key}
        renderItem={({item}) => <PhotoRow row={item} onOpen={viewer.open} />}
      />
      <PhotoViewer viewer={viewer} />
    </>
  );
}

interface PhotoRowProps {
  row: GridRow;
  onOpen(photo: Photo): void;
}

function PhotoRow({
  row: {heading, photos},
  onOpen,
}: PhotoRowProps): ReactElement {
  return (
    <View className="pb-2">
      {heading && (
        <View className="flex-row items-center gap-2 pb-2 pt-3">
          <Text role="heading" variant="heading">
            {heading.title}
          </Text>
          <Text color="muted">{heading.photoCount}</Text>
        </View>
      )}
      <TileGrid columnCount={GRID_COLUMN_COUNT}>
        {photos.map(photo => (
          <View key={photo.id} className="gap-1">
            <PhotoTile photo={photo} onPress={onOpen} />
            {photo.caption !== '' && (
              <Text
                aria-hidden
                variant="caption"
                color="muted"
                numberOfLines={1}>
                {photo.caption}
              </Text>
            )}
          </View>
        ))}
      </TileGrid>
    </View>
  );
}
