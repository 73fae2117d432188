import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Chip} from '@/components/ui/Chip';
import type {LabeledAction} from './labeledAction';

/** One-tap suggestions. Renders nothing when `actions` is empty. */
export function ChipRow({
  actions,
}: {
  actions: readonly LabeledAction[];
}): ReactElement | null {
  if (actions.length === 0) {
    return null;
  }
  return (
    <View className="-my-1 flex-row flex-wrap gap-x-2">
      {actions.map((action, index) => (
        <Chip key={index} {...action} />
      ))}
    </View>
  );
}
