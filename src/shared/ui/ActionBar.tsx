import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** The buttons at the bottom of a screen or sheet, the main one last. `onLayout` excludes the safe area. */
export function ActionBar(
  props: Pick<ViewProps, 'children' | 'onLayout'>,
): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="border-t border-divider bg-surface"
      style={{paddingBottom: insets.bottom}}>
      <View className="flex-row flex-wrap gap-2.5 px-4 py-3" {...props} />
    </View>
  );
}
