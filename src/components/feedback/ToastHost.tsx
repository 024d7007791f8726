import { useAtom } from 'jotai';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Cell, StackingRow } from '@/components/layout';
import { AppText, TextLink } from '@/components/ui';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { toastAtom } from '@/store/atoms/overlays';
import { createStylesHook, elevation, radius, spacing } from '@/theme';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
// Clears the tab bar and action bars.
const BOTTOM_OFFSET = 84;

export function ToastHost() {
  const styles = useStyles();
  const [toast, setToast] = useAtom(toastAtom);
  const bottom =
    useSafeAreaInsets().bottom + useKeyboardHeight() + BOTTOM_OFFSET;

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  if (!toast) {
    return null;
  }
  const { message, action } = toast;
  return (
    <StackingRow role="status" style={[styles.toast, { bottom }]}>
      <Cell>
        <AppText variant="secondary" color="surface" style={styles.message}>
          {message}
        </AppText>
      </Cell>
      {action && (
        <TextLink
          label={action.label}
          color="brandTint"
          onPress={() => {
            setToast(null);
            action.onPress();
          }}
        />
      )}
    </StackingRow>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    toast: {
      ...elevation.floating,
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      rowGap: 0,
      paddingHorizontal: spacing.lg,
      borderRadius: radius.control,
      backgroundColor: colors.text,
    },
    message: { paddingVertical: spacing.md },
  }),
);
