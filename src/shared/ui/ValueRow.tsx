import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '@/components/ui/Text';

interface ValueRowProps {
  label: string;
  value: string;
}

/** Renders nothing when `value` is empty. */
export function ValueRow({label, value}: ValueRowProps): ReactElement | null {
  if (value === '') {
    return null;
  }
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-4">
      <Text color="muted" className="shrink">
        {label}
      </Text>
      <Text selectable variant="item" className="max-w-full shrink">
        {value}
      </Text>
    </View>
  );
}
