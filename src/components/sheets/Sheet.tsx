import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InputComponentContext } from '@/components/forms';
import { Row, ScrollContent } from '@/components/layout';
import { Heading, IconButton } from '@/components/ui';
import { useBackButton } from '@/hooks/useBackButton';
import { useRuntime } from '@/hooks/useRuntime';
import { toastAtom } from '@/store/atoms/overlays';
import { createStylesHook, radius, spacing } from '@/theme';
import { SheetRegistryContext } from './SheetHost';

const FULL_HEIGHT = ['100%'];
const ANIMATION = { duration: 220 };

interface SheetProps {
  title: string;
  onClose: () => void;
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  const label = t('common.dismiss');
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={label}
      accessibilityHint={label}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

/** Opens when it mounts, and closes when it unmounts. */
function SheetFrame({
  isTall,
  onClose,
  children,
}: PropsWithChildren<{ isTall: boolean; onClose: () => void }>) {
  const { device, store } = useRuntime();
  const { top } = useSafeAreaInsets();
  const registerSheet = useContext(SheetRegistryContext);
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    // A toast would cover the sheet's last rows.
    store.set(toastAtom, null);
    modalRef.current?.present();
  }, [store]);
  useEffect(() => registerSheet?.(), [registerSheet]);
  useBackButton(onClose, useIsFocused());

  return (
    <BottomSheetModal
      ref={modalRef}
      // The default merges the whole sheet into one element for screen readers.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={top + spacing.xl}
      snapPoints={isTall ? FULL_HEIGHT : undefined}
      enableDynamicSizing={!isTall}
      // Sliders and picker wheels in a tall sheet need their own drags.
      enableContentPanningGesture={!isTall}
      animationConfigs={ANIMATION}
      keyboardBehavior={isTall ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      // The closing animation also reports a dismissal, after unmounting.
      onDismiss={() => modalRef.current && onClose()}>
      <InputComponentContext value={device.SheetTextInput}>
        {children}
      </InputComponentContext>
    </BottomSheetModal>
  );
}

export function SheetHeader({
  title,
  onClose,
  children,
}: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.header}>
      <Heading
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        style={styles.fill}>
        {title}
      </Heading>
      {children}
      <IconButton
        icon="x"
        color="quietText"
        label={t('common.close')}
        onPress={onClose}
      />
    </Row>
  );
}

/** A sheet that is as high as its content. */
export function Sheet({
  title,
  onClose,
  children,
}: PropsWithChildren<SheetProps>) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <SheetFrame isTall={false} onClose={onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={{ paddingBottom: bottom }}>
          <SheetHeader title={title} onClose={onClose} />
          <View style={styles.body}>{children}</View>
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

/** A full-height sheet. `children` supply `SheetHeader`, `SheetBody` and a footer. */
export function TallSheet({
  title,
  onClose,
  children,
}: PropsWithChildren<SheetProps>) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <SheetFrame isTall onClose={onClose}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.fill, { paddingBottom: bottom }]}>
        {children}
      </View>
    </SheetFrame>
  );
}

export function SheetBody({ children }: PropsWithChildren) {
  const styles = useStyles();
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  return (
    <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
      <ScrollContent scrollRef={scrollRef} style={styles.body}>
        {children}
      </ScrollContent>
    </BottomSheetScrollView>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    fill: { flex: 1, minWidth: 0 },
    background: {
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.surface,
    },
    handleArea: { alignItems: 'center', paddingVertical: spacing.sm + 2 },
    handle: {
      width: 40,
      height: 4,
      borderRadius: radius.round,
      backgroundColor: colors.line,
    },
    header: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
    body: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  }),
);
