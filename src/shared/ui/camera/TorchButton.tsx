import Flashlight from 'lucide-react-native/icons/flashlight';
import type {ReactElement} from 'react';
import {IconButton} from '@/components/ui/IconButton';

interface TorchButtonProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function TorchButton({isOn, onChange}: TorchButtonProps): ReactElement {
  return (
    <IconButton
      icon={Flashlight}
      label={isOn ? 'Turn torch off' : 'Turn torch on'}
      color={isOn ? 'overlay' : 'on-overlay'}
      className={isOn ? 'bg-on-overlay' : 'bg-overlay'}
      onPress={() => onChange(!isOn)}
    />
  );
}
