import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '@/components/ui/IconButton';
import {Text} from '@/components/ui/Text';

export const HEADER_HEIGHT = 56;

const DISMISS_BUTTONS = {
  back: {icon: ArrowLeft, label: 'Back'},
  close: {icon: X, label: 'Close'},
};

export interface ScreenHeaderProps {
  title: string;
  /** Omitted on a tab's root screen. */
  dismissButton?: keyof typeof DISMISS_BUTTONS;
  /** Rendered at the trailing edge, in the `on-header` colour. */
  headerActions?: ReactNode;
  /** Uses the dark background of camera screens. */
  isOverlay?: boolean;
}

export function ScreenHeader({
  title,
  dismissButton,
  headerActions,
  isOverlay,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View
      className={isOverlay ? 'bg-overlay' : 'bg-header'}
      style={{paddingTop: insets.top}}>
      <View
        className="flex-row items-center px-1"
        style={{minHeight: HEADER_HEIGHT}}>
        {dismissButton && (
          <IconButton
            {...DISMISS_BUTTONS[dismissButton]}
            color="on-header"
            onPress={navigation.goBack}
          />
        )}
        <Text
          role="heading"
          variant="title"
          color="on-header"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.75}
          maxFontSizeMultiplier={1.2}
          className={dismissButton ? 'flex-1 px-1' : 'shrink-0 grow px-3'}>
          {title}
        </Text>
        {headerActions}
      </View>
    </View>
  );
}
