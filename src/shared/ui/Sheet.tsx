import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetFooter,
  type BottomSheetFooterProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {Portal} from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import {
  type ComponentProps,
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import {BackHandler, Keyboard, Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '@/components/ui/IconButton';
import {Text} from '@/components/ui/Text';
import {MAX_PINNED_TEXT_SCALE} from '@/components/ui/theme/tokens';
import {ActionBar} from './ActionBar';
import {HEADER_HEIGHT} from './ScreenHeader';
import {useSheetRegistration} from './SheetHost';

const ANIMATION_CONFIG = {duration: 220};

/** Passes the buttons to SheetFooter, which the library would remount if it were created per render. */
const FooterContext = createContext<ReactNode>(null);

interface SheetProps {
  title: string;
  /** Buttons that stay visible while `children` scroll. */
  footer?: ReactNode;
  children: ReactNode;
  /** Ignores a swipe and a tap outside, so that a stray touch cannot discard long work. */
  isPersistent?: boolean;
  /** Called when the user dismisses the sheet. The parent must then unmount it. */
  onClose(): void;
}

/** A modal bottom sheet that is open while it is mounted. Its children render outside the screen's route. */
export function Sheet({
  title,
  footer,
  children,
  isPersistent = false,
  onClose,
}: SheetProps): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const actionBar = (
    <ActionBar
      onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
      {footer}
    </ActionBar>
  );

  useSheetRegistration();
  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        sheetRef.current?.close();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <FooterContext value={actionBar}>
        <View
          role="dialog"
          aria-modal
          // React Native's View ignores `aria-modal`.
          accessibilityViewIsModal
          onAccessibilityEscape={() => sheetRef.current?.close()}
          aria-label={title}
          className="absolute inset-0">
          <BottomSheet
            ref={sheetRef}
            // By default the sheet is one accessibility element, which hides its controls on iOS.
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            enablePanDownToClose={!isPersistent}
            animationConfigs={ANIMATION_CONFIG}
            topInset={insets.top + HEADER_HEIGHT}
            backdropComponent={isPersistent ? InertBackdrop : SheetBackdrop}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            footerComponent={footer ? SheetFooter : undefined}
            onClose={onClose}>
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View
                className="gap-3 px-4 pb-4"
                style={{marginBottom: footerHeight + insets.bottom}}>
                <View className="-mb-2 -mr-3 flex-row items-center">
                  <Text
                    role="heading"
                    variant="title"
                    maxFontSizeMultiplier={MAX_PINNED_TEXT_SCALE}
                    className="flex-1">
                    {title}
                  </Text>
                  <IconButton
                    icon={X}
                    label="Dismiss"
                    color="muted"
                    onPress={() => sheetRef.current?.close()}
                  />
                </View>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </FooterContext>
    </Portal>
  );
}

function SheetBackdrop(
  props: ComponentProps<typeof BottomSheetBackdrop>,
): ReactElement {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

function InertBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <SheetBackdrop {...props} pressBehavior="none" />;
}

function SheetBackground({style}: BottomSheetBackgroundProps): ReactElement {
  return <View className="rounded-t-3xl bg-surface" style={style} />;
}

function SheetFooter(props: BottomSheetFooterProps): ReactElement {
  return (
    <BottomSheetFooter {...props}>
      {useContext(FooterContext)}
    </BottomSheetFooter>
  );
}

function SheetHandle(): ReactElement {
  return (
    <View className="items-center pb-1 pt-2.5">
      <View className="h-1 w-11 rounded-full bg-outline" />
    </View>
  );
}
