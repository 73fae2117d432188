import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Spinner} from '@/components/ui/Spinner';
import {Text} from '@/components/ui/Text';
import {formatCount} from '@/shared/lib/text';
import {usePendingPhotos} from '../model/photoQueue';

/** Renders nothing once all of the job's photos are stored. */
export function PendingPhotosStatus({
  jobId,
}: {
  jobId: string;
}): ReactElement | null {
  const pendingCount = usePendingPhotos(jobId).length;
  if (pendingCount === 0) {
    return null;
  }
  return (
    <View className="flex-row items-center gap-2 self-start rounded-2xl bg-primary-tint px-3 py-1.5">
      <Spinner />
      <Text variant="label" color="primary">
        {`Saving ${formatCount(pendingCount, 'photo')}`}
      </Text>
    </View>
  );
}
