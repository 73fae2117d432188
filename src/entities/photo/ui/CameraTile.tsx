import Camera from 'lucide-react-native/icons/camera';
import type {ReactElement} from 'react';
import {Icon} from '@/components/ui/Icon';
import {Pressable} from '@/components/ui/Pressable';
import type {LabeledAction} from '@/shared/ui/labeledAction';

/** A square camera button that fills its parent's width. */
export function CameraTile({label, onPress}: LabeledAction): ReactElement {
  return (
    <Pressable
      aria-label={label}
      className="aspect-square w-full items-center justify-center rounded-lg bg-primary-tint"
      onPress={onPress}>
      <Icon as={Camera} color="primary" size={24} />
    </Pressable>
  );
}
