import type {ReactElement} from 'react';
import {Text} from '@/components/ui/Text';
import {describeMark} from '@/entities/handover/model/damage';
import {getPhotoSlot} from '@/entities/handover/model/photoSlots';
import {STOP_LABELS} from '@/entities/job/model/job';
import {PhotoCameraScreen} from '@/entities/photo/ui/PhotoCameraScreen';
import type {ScreenProps} from '@/shared/lib/navigation';

export function DamagePhotoScreen({
  route,
}: ScreenProps<'DamagePhoto'>): ReactElement {
  const {jobId, mark} = route.params;

  return (
    <PhotoCameraScreen
      title="Damage Photo"
      target={{
        jobId,
        category: 'damage',
        caption: `${describeMark(mark)}, at ${STOP_LABELS[mark.stop].toLowerCase()}`,
        handoverSlot: getPhotoSlot(mark.stop, mark.id),
      }}
      maxPickCount={1}
      onEnqueued={() => 'close'}>
      <Text variant="title" color="on-overlay" className="py-2 text-center">
        {describeMark(mark)}
      </Text>
    </PhotoCameraScreen>
  );
}
