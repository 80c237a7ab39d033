import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetRegistryContext } from './sheetRegistryContext';

/** Renders each open `AppSheet` above `children`. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);
  return (
    <SheetRegistryContext value={registerSheet}>
      <BottomSheetModalProvider>
        {/* Android has no `accessibilityViewIsModal`, so TalkBack would reach the covered screen. */}
        <View
          collapsable={false}
          importantForAccessibility={openSheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetRegistryContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
