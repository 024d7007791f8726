import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** Counts one open sheet until the returned function is called. */
export const SheetRegistryContext = createContext<(() => () => void) | null>(
  null,
);

/** Draws the sheets of `children` over them, and meanwhile hides them from screen readers. */
export function SheetHost({ children }: PropsWithChildren) {
  const [openCount, setOpenCount] = useState(0);
  const isCovered = openCount > 0;

  const registerSheet = useCallback(() => {
    setOpenCount(count => count + 1);
    return () => setOpenCount(count => count - 1);
  }, []);

  return (
    <SheetRegistryContext value={registerSheet}>
      <BottomSheetModalProvider>
        <View
          // A flattened view would be mounted again, with its children, when these props change.
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.content}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetRegistryContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
