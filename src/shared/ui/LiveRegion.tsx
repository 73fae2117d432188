import {type ReactElement, useEffect} from 'react';
import {AccessibilityInfo, Platform, View, type ViewProps} from 'react-native';

interface LiveRegionProps extends ViewProps {
  /** The text that `children` show. */
  message: string;
}

/** A view that a screen reader announces as it changes. React Native implements `aria-live` only on Android's View. */
export function LiveRegion({message, ...props}: LiveRegionProps): ReactElement {
  useEffect(() => {
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    }
  }, [message]);

  return <View aria-live="polite" {...props} />;
}
