import {type ReactElement, type ReactNode, useState} from 'react';
import {View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ActionBar} from './ActionBar';

/** Keeps a focused field's error message or first suggestion visible above the footer. */
const FOCUSED_FIELD_MARGIN = 88;

interface ScrollBodyProps {
  /** The screen's main actions, in a row that stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ScrollBody({footer, children}: ScrollBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled">
        <View
          className="gap-3 p-4"
          style={{marginBottom: footer ? 0 : insets.bottom}}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{opened: insets.bottom}}>
          <ActionBar
            onLayout={event =>
              setFooterHeight(event.nativeEvent.layout.height)
            }>
            {footer}
          </ActionBar>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}
