import {type ReactElement, type ReactNode, useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import Animated, {FadeInUp} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon} from '@/components/ui/Icon';
import {Pressable} from '@/components/ui/Pressable';
import {Text} from '@/components/ui/Text';
import {MAX_PINNED_TEXT_SCALE, SHADOWS} from '@/components/ui/theme/tokens';
import {SECOND_MS} from '@/shared/lib/duration';
import {HEADER_HEIGHT} from './ScreenHeader';
import {hideToast, type Toast, useToastStore} from './toast';
import {TONE_ICONS} from './toneIcons';

const DEFAULT_TONE = 'success';

function getDurationMs({action, tone}: Toast): number {
  return (action || tone === 'danger' ? 7 : 3) * SECOND_MS;
}

/** Renders the current toast above `children`. */
export function ToastHost({children}: {children: ReactNode}): ReactElement {
  return (
    <>
      <View
        className="flex-1"
        onStartShouldSetResponderCapture={handleTouchStart}>
        {children}
      </View>
      <CurrentToast />
    </>
  );
}

/** Hides a success toast, so that it never covers the next task. Returns false to let the touch through. */
function handleTouchStart(): boolean {
  const {toast} = useToastStore.getState();
  if (toast && (toast.tone ?? DEFAULT_TONE) === 'success') {
    hideToast();
  }
  return false;
}

/** Sits below the header, so that the header's buttons stay usable. */
function CurrentToast(): ReactElement | null {
  const toast = useToastStore(state => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, getDurationMs(toast));
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const {message, tone = DEFAULT_TONE, action} = toast;

  return (
    <Animated.View
      entering={FadeInUp.duration(180)}
      style={[styles.container, {top: insets.top + HEADER_HEIGHT + 8}]}>
      <View
        role="alert"
        className={`flex-row rounded-2xl ${tone === 'danger' ? 'bg-danger-solid' : 'border border-overlay-raised bg-overlay'}`}
        style={SHADOWS.floating}>
        <Pressable
          accessibilityHint="Dismisses this message"
          className="min-h-14 flex-1 flex-row items-center gap-3 px-4 py-3"
          onPress={hideToast}>
          <Icon as={TONE_ICONS[tone]} color="on-overlay" />
          <Text
            variant="item"
            maxFontSizeMultiplier={MAX_PINNED_TEXT_SCALE}
            color="on-overlay"
            className="flex-1">
            {message}
          </Text>
        </Pressable>
        {action && (
          <Pressable
            className="justify-center px-4"
            onPress={() => {
              hideToast();
              action.onPress();
            }}>
            <Text
              variant="heading"
              maxFontSizeMultiplier={MAX_PINNED_TEXT_SCALE}
              color={tone === 'danger' ? 'on-solid' : 'overlay-accent'}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {position: 'absolute', left: 12, right: 12},
});
