import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageIcon from 'lucide-react-native/icons/image';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {useAction} from '@/shared/ui/useAction';

interface CameraDeniedProps {
  message: string;
  onOpenSettings(): Promise<void>;
  onPickImage(): void;
}

export function CameraDenied({
  message,
  onOpenSettings,
  onPickImage,
}: CameraDeniedProps): ReactElement {
  const openSettings = useAction(onOpenSettings, 'Settings did not open.');
  return (
    <View className="flex-1 bg-page">
      <EmptyState
        icon={CameraOff}
        title="Camera permission needed"
        message={message}>
        <Button label="Open Settings" onPress={openSettings.run} />
        <Button
          variant="tinted"
          icon={ImageIcon}
          label="Pick from library"
          onPress={onPickImage}
        />
      </EmptyState>
    </View>
  );
}
