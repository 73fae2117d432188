import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {Icon} from '@/components/ui/Icon';
import {Pressable} from '@/components/ui/Pressable';
import {Text} from '@/components/ui/Text';
import {MAX_PINNED_TEXT_SCALE, SHADOWS} from '@/components/ui/theme/tokens';
import type {LabeledAction} from './labeledAction';

export function FloatingButton({label, onPress}: LabeledAction): ReactElement {
  return (
    <Pressable
      className="absolute bottom-4 right-4 min-h-14 flex-row items-center gap-2 rounded-full bg-primary py-2 pl-5 pr-6"
      style={SHADOWS.floating}
      onPress={onPress}>
      <Icon as={Plus} color="on-primary" />
      <Text
        variant="value"
        color="on-primary"
        maxFontSizeMultiplier={MAX_PINNED_TEXT_SCALE}>
        {label}
      </Text>
    </Pressable>
  );
}
