import {useNavigation} from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '@/components/ui/IconButton';
import {Pressable} from '@/components/ui/Pressable';
import {Text} from '@/components/ui/Text';
import {MAX_PINNED_TEXT_SCALE} from '@/components/ui/theme/tokens';
import type {Action} from '@/shared/ui/useAction';

interface ShutterBarProps {
  isCameraReady: boolean;
  capture: Action;
  onPickFromLibrary(): void;
}

export function ShutterBar({
  isCameraReady,
  capture,
  onPickFromLibrary,
}: ShutterBarProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View
      className="flex-row items-center pb-4 pt-3"
      style={{marginBottom: insets.bottom}}>
      <View className="flex-1 items-center">
        <IconButton
          icon={Images}
          label="Pick from library"
          color="on-overlay"
          className="bg-overlay-raised"
          onPress={onPickFromLibrary}
        />
      </View>
      <Pressable
        aria-label="Take photo"
        disabled={!isCameraReady || capture.isRunning}
        className="h-20 w-20 rounded-full border-4 border-on-overlay p-1"
        onPress={capture.run}>
        <View className="flex-1 rounded-full bg-on-overlay" />
      </Pressable>
      <Pressable
        // Closing the camera would abort the capture.
        disabled={capture.isRunning}
        className="min-h-14 flex-1 items-center justify-center"
        onPress={navigation.goBack}>
        <Text
          variant="value"
          color="on-overlay"
          maxFontSizeMultiplier={MAX_PINNED_TEXT_SCALE}>
          Done
        </Text>
      </Pressable>
    </View>
  );
}
