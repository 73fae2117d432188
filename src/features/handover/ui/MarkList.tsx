import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Badge} from '@/components/ui/Badge';
import {Divider} from '@/components/ui/Divider';
import {Text} from '@/components/ui/Text';
import {
  describeMark,
  DROPOFF_MARK_LABELS,
  listVisibleMarks,
  type NumberedMark,
} from '@/entities/handover/model/damage';
import {filterBySlot} from '@/entities/handover/model/photoSlots';
import {PhotoGallery} from '@/entities/photo/ui/PhotoGallery';
import type {RecordProps} from '../model/useChangeHandover';

interface MarkListProps extends RecordProps {
  /** Called only for the marks that belong to `stop`. */
  renderActions?(mark: NumberedMark): ReactNode;
}

export function MarkList({
  evidence,
  stop,
  renderActions,
}: MarkListProps): ReactElement[] {
  return listVisibleMarks(evidence.handover, stop).map(mark => (
    <View key={mark.id} className="gap-2">
      <Divider />
      <View className="flex-row items-center gap-2">
        <View accessible className="flex-1 items-start gap-1">
          <Text variant="item">{`${mark.number}. ${describeMark(mark)}`}</Text>
          {stop === 'dropoff' && (
            <Badge
              label={DROPOFF_MARK_LABELS[mark.stop]}
              tone={mark.stop === 'pickup' ? 'info' : 'danger'}
            />
          )}
        </View>
        {mark.stop === stop && renderActions?.(mark)}
      </View>
      <PhotoGallery photos={filterBySlot(evidence.photos, stop, mark.id)} />
    </View>
  ));
}
