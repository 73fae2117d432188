import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Badge} from '@/components/ui/Badge';
import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {useScaledSize} from '@/components/ui/theme/useScaledSize';
import {
  filterBySlot,
  listMissingShots,
  listRecordPhotos,
  type Shot,
  SHOT_LABELS,
  SHOTS,
} from '@/entities/handover/model/photoSlots';
import {CameraTile} from '@/entities/photo/ui/CameraTile';
import {PendingPhotosStatus} from '@/entities/photo/ui/PendingPhotosStatus';
import {PhotoTile} from '@/entities/photo/ui/PhotoTile';
import {PhotoViewer, usePhotoViewer} from '@/entities/photo/ui/PhotoViewer';
import {TileGrid} from '@/entities/photo/ui/TileGrid';
import {Section} from '@/shared/ui/Section';
import type {RecordProps} from '../model/useChangeHandover';

export function WalkRoundSection({evidence, stop}: RecordProps): ReactElement {
  const navigation = useNavigation();
  const viewer = usePhotoViewer(listRecordPhotos(evidence, stop));
  const isTextEnlarged = useScaledSize(1) > 1;
  const missingCount = listMissingShots(evidence.photos, stop).length;
  const jobId = evidence.job.id;

  function openCamera(shot?: Shot): void {
    navigation.navigate('WalkRound', {jobId, stop, shot});
  }

  return (
    <Section
      title="Walk-round"
      accessory={
        <PendingPhotosStatus jobId={jobId}>
          {missingCount === 0 ? (
            <Badge tone="success" icon={Check} label="Complete" />
          ) : (
            <Button
              variant="link"
              label={
                missingCount === SHOTS.length
                  ? `Take all ${missingCount}`
                  : `Take ${missingCount} more`
              }
              onPress={openCamera}
            />
          )}
        </PendingPhotosStatus>
      }>
      <TileGrid columnCount={isTextEnlarged ? 3 : 4}>
        {SHOTS.map(shot => {
          const photo = filterBySlot(evidence.photos, stop, shot).at(-1);
          return (
            <View key={shot} className="gap-1">
              {photo ? (
                <PhotoTile photo={photo} onPress={viewer.open} />
              ) : (
                <CameraTile
                  label={`Take photo: ${SHOT_LABELS[shot]}`}
                  onPress={() => openCamera(shot)}
                />
              )}
              <Text
                aria-hidden
                variant="tab"
                color="muted"
                maxFontSizeMultiplier={1.3}
                className="text-center">
                {SHOT_LABELS[shot]}
              </Text>
            </View>
          );
        })}
      </TileGrid>
      <PhotoViewer viewer={viewer} />
    </Section>
  );
}
