import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/ui/Button';
import {ProgressBar} from '@/components/ui/ProgressBar';
import {ValueRow} from '@/shared/ui/ValueRow';

interface TaskProgressProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  onCancel(): void;
}

export function TaskProgress({
  label,
  fraction,
  onCancel,
}: TaskProgressProps): ReactElement {
  return (
    <View className="w-full flex-row items-center gap-4">
      <View className="flex-1 gap-2">
        <ValueRow label={label} value={`${Math.round(fraction * 100)}%`} />
        <ProgressBar label={label} fraction={fraction} />
      </View>
      <Button variant="link" label="Cancel" onPress={onCancel} />
    </View>
  );
}
