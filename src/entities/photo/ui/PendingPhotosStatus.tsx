import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Spinner} from '@/components/ui/Spinner';
import {Text} from '@/components/ui/Text';
import {formatCount} from '@/shared/lib/text';
import {usePendingPhotos} from '../model/photoQueue';

interface PendingPhotosStatusProps {
  jobId: string;
  /** Shown instead once all of the job's photos are stored. Sharing a slot keeps the layout still. */
  children?: ReactNode;
}

export function PendingPhotosStatus({
  jobId,
  children,
}: PendingPhotosStatusProps): ReactNode {
  const pendingCount = usePendingPhotos(jobId).length;
  if (pendingCount === 0) {
    return children;
  }
  return (
    <View className="flex-row items-center gap-2 rounded-2xl bg-primary-tint px-3 py-1.5">
      <Spinner />
      <Text variant="label" color="primary">
        {`Saving ${formatCount(pendingCount, 'photo')}`}
      </Text>
    </View>
  );
}
