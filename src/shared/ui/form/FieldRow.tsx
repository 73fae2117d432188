import {Children, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {useScaledSize} from '@/components/ui/theme/useScaledSize';

const MIN_COLUMN_WIDTH = 136;

/** Lays fields side by side, and stacks them on a narrow screen or at a large text size. */
export function FieldRow({children}: {children: ReactNode}): ReactElement {
  const flexBasis = useScaledSize(MIN_COLUMN_WIDTH);
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-3">
      {Children.map(children, child => (
        <View className="shrink grow" style={{flexBasis}}>
          {child}
        </View>
      ))}
    </View>
  );
}
