import { useRef, type PropsWithChildren, type RefObject } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '@/hooks/useBottomInset';
import { createStylesHook, spacing } from '@/theme';
import { ScrollContent } from './ScrollContent';

interface ScreenProps {
  /** Lets a picture extend beneath the status bar. */
  isFullBleed?: boolean;
}

/** Keeps its content clear of the status bar, the home bar and the keyboard. */
export function Screen({
  isFullBleed,
  children,
}: PropsWithChildren<ScreenProps>) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const padding = {
    paddingTop: isFullBleed ? 0 : top,
    paddingBottom: useBottomInset(),
  };
  // Edge-to-edge Android does not resize for the keyboard, so both platforms pad.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.screen, padding]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

export function ScrollBody({
  ref,
  contentContainerStyle,
  children,
  ...scrollProps
}: ScrollViewProps & { ref?: RefObject<ScrollView | null> }) {
  const styles = useStyles();
  const ownRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? ownRef;
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      {...scrollProps}>
      <ScrollContent
        scrollRef={scrollRef}
        style={[styles.body, contentContainerStyle]}>
        {children}
      </ScrollContent>
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.surface },
    container: { flexGrow: 1 },
    body: {
      flexGrow: 1,
      gap: spacing.lg,
      padding: spacing.lg,
      paddingTop: spacing.sm,
    },
  }),
);
