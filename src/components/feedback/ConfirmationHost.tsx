import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Column } from '@/components/layout';
import { AppText, Button, Heading } from '@/components/ui';
import { confirmationAtom } from '@/store/atoms/overlays';
import { createStylesHook, radius, spacing } from '@/theme';

export function ConfirmationHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const prompt = useAtomValue(confirmationAtom);
  if (!prompt) {
    return null;
  }
  const { request, resolve } = prompt;
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={request.title}
      onRequestClose={() => resolve(false)}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            style={styles.text}
            contentContainerStyle={styles.paragraphs}>
            <Heading maxFontSizeMultiplier={1.5}>{request.title}</Heading>
            <AppText color="quietText">{request.message}</AppText>
          </ScrollView>
          <Column gap="xs">
            <Button
              variant={request.isDestructive ? 'danger' : 'primary'}
              label={request.confirmLabel}
              onPress={() => resolve(true)}
            />
            <Button
              variant="plain"
              label={request.cancelLabel ?? t('common.cancel')}
              onPress={() => resolve(false)}
            />
          </Column>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    backdrop: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.lg,
      backgroundColor: colors.scrim,
    },
    dialog: {
      width: '100%',
      maxWidth: 340,
      maxHeight: '90%',
      gap: spacing.lg,
      padding: spacing.xl,
      paddingBottom: spacing.md,
      borderRadius: radius.sheet,
      borderWidth: 1,
      borderColor: colors.line,
      backgroundColor: colors.surface,
    },
    text: { flexGrow: 0 },
    paragraphs: { gap: spacing.md },
  }),
);
