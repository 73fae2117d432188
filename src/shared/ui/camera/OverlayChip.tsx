import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Pressable} from '@/components/ui/Pressable';
import {Text} from '@/components/ui/Text';

interface OverlayChipProps {
  label: string;
  accessibilityLabel?: string;
  /** Makes the chip a radio button. */
  isSelected?: boolean;
  onPress(): void;
}

/** A chip over the camera's image. It is dark in both themes. */
export function OverlayChip({
  label,
  accessibilityLabel = label,
  isSelected,
  onPress,
}: OverlayChipProps): ReactElement {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      className="py-1"
      onPress={onPress}>
      <View
        className={`min-h-10 min-w-12 items-center justify-center rounded-full px-3 ${isSelected ? 'bg-on-overlay' : 'bg-overlay-raised'}`}>
        <Text
          variant="label"
          color={isSelected ? 'overlay' : 'on-overlay'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
