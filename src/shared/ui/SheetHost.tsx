import {PortalProvider} from '@gorhom/portal';
import {type ReactElement, type ReactNode, useEffect} from 'react';
import {View} from 'react-native';
import {create} from 'zustand';

const useOpenSheetCount = create<number>(() => 0);

/** Counts the calling sheet as open while it is mounted. */
export function useSheetRegistration(): void {
  useEffect(() => {
    useOpenSheetCount.setState(count => count + 1);
    return () => useOpenSheetCount.setState(count => count - 1);
  }, []);
}

/** Renders sheets above `children`, and hides `children` from TalkBack, which ignores `aria-modal`. */
export function SheetHost({children}: {children: ReactNode}): ReactElement {
  const isCovered = useOpenSheetCount(count => count > 0);
  return (
    <PortalProvider>
      <View
        collapsable={false}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        className="flex-1">
        {children}
      </View>
    </PortalProvider>
  );
}
